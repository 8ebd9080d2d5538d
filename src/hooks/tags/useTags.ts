import { useMemo } from 'react';
import { listActivePlantsFirst, type Plant } from '../../utils/domain/plants/plant';
import { sortPlantsByName } from '../../utils/domain/plants/plantSort';
import {
  groupPlantsByTag,
  listPlantsWithTag,
  listTagsInUse,
  type TagGroup,
} from '../../utils/domain/tags/tagGroups';
import { usePlantProjection, usePlants } from '../plants/usePlants';
import { useFormatters } from '../useFormatters';

export function useHasTags(): boolean {
  return usePlants().some(({ tags }) => tags.length > 0);
}

/** Returns each distinct tag, the most used first. */
export function useTagsInUse(): string[] {
  return usePlantProjection(listTagsInUse);
}

/** Returns each tag with its plants, ordered by name. */
export function useTagGroups(): TagGroup[] {
  const plants = usePlants();
  const { collator } = useFormatters();
  return useMemo(
    () => groupPlantsByTag(plants).sort((first, second) => collator.compare(first.tag, second.tag)),
    [plants, collator],
  );
}

/** Returns the plants that have `tag` by name, the former ones last. */
export function useTaggedPlants(tag: string): Plant[] {
  const plants = usePlants();
  const { collator } = useFormatters();
  return useMemo(
    () => listActivePlantsFirst(sortPlantsByName(listPlantsWithTag(plants, tag), collator)),
    [plants, tag, collator],
  );
}
