import { type Dispatch, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePhotos } from '../../utils/commands/photos/editPhoto';
import {
  type AssignmentResult,
  assignPhotos,
} from '../../utils/commands/photoSorting/assignPhotos';
import { discardSortingPhotos } from '../../utils/commands/photoSorting/sortingFiles';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import type { SortingAction } from '../../utils/domain/photoSorting/sortingState';
import { getFullName, type Plant } from '../../utils/domain/plants/plant';
import { getErrorMessage } from '../../utils/localization/errorMessages';
import { useToast } from '../ui/useToast';
import { type Mutation, useCommand } from '../useCommand';
import { useCommandContext } from '../useCommandContext';

interface Assignment {
  controller: AbortController;
  /** Resolves when storing has ended, also after a failure. */
  addedPhotoIds: Promise<string[]>;
}

interface PhotoAssignments {
  startAssignment: (stepId: string, plant: Plant, photos: SortingPhoto[]) => void;
  /** Takes a step's id. Stops its assignment, if it has one, and deletes the photos that it added. */
  revertAssignment: Mutation<string, string[]>;
}

/**
 * Stores the assignments of a sorting session in the background. After the calling component has
 * unmounted and the last assignment has ended, deletes the files of `sessionPhotos`.
 */
export function usePhotoAssignments(
  sessionPhotos: SortingPhoto[],
  dispatch: Dispatch<SortingAction>,
): PhotoAssignments {
  const context = useCommandContext();
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const [assignmentsByStepId] = useState(() => new Map<string, Assignment>());

  const assign = useCommand(assignPhotos, {
    writes: 'collection',
    getChangedPlantIds: (_, { plantId }) => [plantId],
  });
  const revertAssignment = useCommand(
    async (_, stepId: string) => {
      const assignment = assignmentsByStepId.get(stepId);
      if (!assignment) return [];
      assignment.controller.abort();
      return deletePhotos(context, await assignment.addedPhotoIds);
    },
    { writes: 'collection', getChangedPlantIds: (plantIds) => plantIds },
  );

  useEffect(
    () => () => {
      const results = [...assignmentsByStepId.values()].map(({ addedPhotoIds }) => addedPhotoIds);
      void Promise.all(results).then(() => discardSortingPhotos(context, sessionPhotos));
    },
    [assignmentsByStepId, context, sessionPhotos],
  );

  function warnOfFailures(result: AssignmentResult, plant: Plant, photoCount: number): void {
    const { addedPhotoIds, unreadableCount, error } = result;
    if (error !== undefined) {
      const count = photoCount - addedPhotoIds.length;
      const detail = t('photoSorting.notAdded', { count, name: getFullName(plant) });
      showWarning(`${getErrorMessage(error, t)}\n${detail}`);
    } else if (unreadableCount > 0) {
      showWarning(t('photos.unreadable', { count: unreadableCount }));
    }
  }

  function startAssignment(stepId: string, plant: Plant, photos: SortingPhoto[]): void {
    const controller = new AbortController();

    async function storePhotos(): Promise<string[]> {
      const result = await assign.mutateAsync({
        plantId: plant.id,
        photos,
        signal: controller.signal,
        onProgress: (uri, type) => dispatch({ type, uri }),
      });
      // After an abort, the undo returns the photos.
      if (!controller.signal.aborted) dispatch({ type: 'storingEnded', stepId });
      warnOfFailures(result, plant, photos.length);
      return result.addedPhotoIds;
    }

    assignmentsByStepId.set(stepId, { controller, addedPhotoIds: storePhotos() });
  }

  return { startAssignment, revertAssignment };
}
