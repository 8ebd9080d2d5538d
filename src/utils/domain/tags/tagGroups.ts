import type { Plant } from '../plants/plant';
import { getTagKey, hasTag } from './tag';

export interface TagGroup {
  /** As the first of `plants` spells it. */
  tag: string;
  plants: Plant[];
}

/** A former plant keeps its tags, and is listed too. */
export function listPlantsWithTag(plants: Plant[], tag: string): Plant[] {
  return plants.filter(({ tags }) => hasTag(tags, tag));
}

/** Returns one group per distinct tag, the most used first. */
export function groupPlantsByTag(plants: Plant[]): TagGroup[] {
  const groupsByKey = new Map<string, TagGroup>();
  for (const plant of plants) {
    for (const tag of plant.tags) {
      const key = getTagKey(tag);
      const group = groupsByKey.get(key);
      if (group) group.plants.push(plant);
      else groupsByKey.set(key, { tag, plants: [plant] });
    }
  }
  return [...groupsByKey.values()].sort(
    (first, second) => second.plants.length - first.plants.length,
  );
}

/** Returns each distinct tag, the most used first. */
export function listTagsInUse(plants: Plant[]): string[] {
  return groupPlantsByTag(plants).map(({ tag }) => tag);
}
