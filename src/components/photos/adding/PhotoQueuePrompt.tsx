import type { ReactElement } from 'react';
import { usePlantsById } from '../../../hooks/plants/usePlants';
import type { QueuedBatch } from '../../../hooks/stores/usePhotoQueueStore';
import { getFullName } from '../../../utils/domain/plants/plant';
import { QueuedBatchDialog } from './QueuedBatchDialog';

interface PhotoQueuePromptProps {
  batches: QueuedBatch[];
  onPostpone: () => void;
}

/** Asks about the first batch whose plant exists. A restored database can lack the plant. */
export function PhotoQueuePrompt({
  batches,
  onPostpone,
}: PhotoQueuePromptProps): ReactElement | null {
  const plantsById = usePlantsById();
  for (const batch of batches) {
    const plant = plantsById.get(batch.plantId);
    if (plant) {
      return (
        <QueuedBatchDialog batch={batch} plantName={getFullName(plant)} onPostpone={onPostpone} />
      );
    }
  }
  return null;
}
