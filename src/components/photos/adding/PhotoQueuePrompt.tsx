import type { ReactElement } from 'react';
import { usePlantsById } from '../../../hooks/plants/usePlants';
import type { QueuedBatch } from '../../../hooks/stores/usePhotoQueueStore';
import { getFullName } from '../../../utils/domain/plants/plant';
import { QueuedBatchDialog } from './QueuedBatchDialog';

interface PhotoQueuePromptProps {
  batches: QueuedBatch[];
  onPostpone: () => void;
}

/** Asks once about all batches whose plant exists. A restored database can lack a plant. */
export function PhotoQueuePrompt({
  batches,
  onPostpone,
}: PhotoQueuePromptProps): ReactElement | null {
  const plantsById = usePlantsById();
  const plants = new Set(batches.flatMap(({ plantId }) => plantsById.get(plantId) ?? []));
  if (plants.size === 0) return null;
  return (
    <QueuedBatchDialog
      batches={batches.filter(({ plantId }) => plantsById.has(plantId))}
      plantNames={Array.from(plants, getFullName)}
      onPostpone={onPostpone}
    />
  );
}
