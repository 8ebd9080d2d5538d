import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { memoizeByText } from '../../utils/common/memoizeByText';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import { matchFileName } from '../../utils/domain/photoSorting/matchFileName';
import type { SortingStep } from '../../utils/domain/photoSorting/sortingState';
import {
  type SuggestionReason,
  suggestPlants,
} from '../../utils/domain/photoSorting/suggestPlants';
import type { Plant } from '../../utils/domain/plants/plant';
import type { PlantChoice } from '../plants/usePlantChoices';
import { usePlantsWithIds, useSortedPlants } from '../plants/usePlants';
import { getSearchIndex, useIndexedPlants } from '../plants/usePlantSearch';

function useFileNameMatches(photos: SortingPhoto[]): Plant[] {
  const plants = useIndexedPlants(true);
  const findMatches = useMemo(
    () =>
      memoizeByText((fileName) =>
        plants ? matchFileName(getSearchIndex(plants), plants, fileName) : [],
      ),
    [plants],
  );
  return useMemo(
    () => photos.flatMap(({ originalFileName }) => originalFileName ?? []).flatMap(findMatches),
    [findMatches, photos],
  );
}

/** Returns the plants that `selectedPhotos` most likely show, each with its reason as the badge. */
export function usePlantSuggestions(
  selectedPhotos: SortingPhoto[],
  steps: SortingStep[],
): PlantChoice[] {
  const { t } = useTranslation();
  const sortedPlants = useSortedPlants({ sortKey: 'name', sortAsc: true });
  const fileNameMatches = useFileNameMatches(selectedPhotos);
  const recentPlants = usePlantsWithIds(
    useMemo(() => steps.flatMap(({ plant }) => plant?.id ?? []).reverse(), [steps]),
  );
  return useMemo(() => {
    const badges: Record<SuggestionReason, PlantChoice['badge']> = {
      fileName: { label: t('photoSorting.reasons.fileName'), tone: 'primary' },
      recent: { label: t('photoSorting.reasons.recent'), tone: 'neutral' },
      noPhoto: { label: t('photoSorting.reasons.noPhoto'), tone: 'neutral' },
    };
    return Array.from(
      suggestPlants({ fileNameMatches, recentPlants, sortedPlants }),
      ([plant, reason]) => ({ plant, badge: badges[reason] }),
    );
  }, [fileNameMatches, recentPlants, sortedPlants, t]);
}
