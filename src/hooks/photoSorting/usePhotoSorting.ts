import { type Dispatch, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import {
  countStepPhotos,
  createSortingState,
  listUnsortedPhotos,
  reduceSortingState,
  type SortingAction,
  type SortingState,
  type SortingStep,
} from '../../utils/domain/photoSorting/sortingState';
import { getFullName, type Plant } from '../../utils/domain/plants/plant';
import { useToast } from '../ui/useToast';
import { useCommandContext } from '../useCommandContext';
import { usePhotoAssignments } from './usePhotoAssignments';

export interface PhotoSorting extends SortingState {
  unsortedPhotos: SortingPhoto[];
  /** In the order of the grid. */
  selectedPhotos: SortingPhoto[];
  /** The number of assigned photos that are not stored yet. */
  savingCount: number;
  isUndoing: boolean;
  dispatch: Dispatch<SortingAction>;
  /** Adds the selected photos to `plant`. `null` leaves them out. */
  sortSelection: (plant: Plant | null) => void;
  undoLastStep: () => void;
}

export function usePhotoSorting(sessionPhotos: SortingPhoto[]): PhotoSorting {
  const { generateId } = useCommandContext();
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const [state, dispatch] = useReducer(reduceSortingState, sessionPhotos, createSortingState);
  const { startAssignment, revertAssignment } = usePhotoAssignments(sessionPhotos, dispatch);
  const { photos, selectedUris, steps, storedUris } = state;
  const unsortedPhotos = useMemo(() => listUnsortedPhotos(photos, steps), [photos, steps]);
  const selectedPhotos = useMemo(
    () => photos.filter(({ uri }) => selectedUris.has(uri)),
    [photos, selectedUris],
  );

  function describeStep({ plant, photoUris }: SortingStep): string {
    const count = photoUris.length;
    return plant
      ? t('photoSorting.assigned', { count, name: getFullName(plant) })
      : t('photoSorting.leftOut', { count });
  }

  function sortSelection(plant: Plant | null): void {
    const step = { id: generateId(), plant, photoUris: selectedPhotos.map(({ uri }) => uri) };
    dispatch({ type: 'stepAdded', step });
    if (plant) startAssignment(step.id, plant, selectedPhotos);
    AccessibilityInfo.announceForAccessibility(describeStep(step));
  }

  function undoLastStep(): void {
    const step = steps.at(-1);
    if (!step) return;
    revertAssignment.mutate(step.id, {
      onSuccess: () => {
        dispatch({ type: 'stepUndone', stepId: step.id });
        showMessage(t('common.undone', { action: describeStep(step) }));
      },
      // The assignment has been stopped, so the photos that it had not stored return to the grid.
      onError: () => dispatch({ type: 'storingEnded', stepId: step.id }),
    });
  }

  return {
    ...state,
    unsortedPhotos,
    selectedPhotos,
    savingCount: countStepPhotos(steps.filter(({ plant }) => plant)) - storedUris.length,
    isUndoing: revertAssignment.isPending,
    dispatch,
    sortSelection,
    undoLastStep,
  };
}
