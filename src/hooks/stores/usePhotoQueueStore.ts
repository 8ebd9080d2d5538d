import { create } from 'zustand';
import type { PhotoBatch } from '../../utils/domain/photos/photo';

/** Photos that a failure, a cancel or the end of the process left unadded. */
export interface QueuedBatch extends PhotoBatch {
  /** Absent for a batch of an earlier process. */
  lastAttempt?: { addedCount: number; totalCount: number; error: unknown };
}

interface PhotoQueueState {
  /** The oldest first, so that a retry adds a retake after the photo that it replaces. */
  batches: QueuedBatch[];
  /** The user chose to decide later. */
  isPostponed: boolean;
  addBatch: (batch: QueuedBatch) => void;
  removeBatches: (batches: QueuedBatch[]) => void;
  setPostponed: (isPostponed: boolean) => void;
}

export const usePhotoQueueStore = create<PhotoQueueState>((set) => ({
  batches: [],
  isPostponed: false,
  addBatch: (batch) => set(({ batches }) => ({ batches: [...batches, batch], isPostponed: false })),
  removeBatches: (removedBatches) =>
    set(({ batches }) => ({ batches: batches.filter((batch) => !removedBatches.includes(batch)) })),
  setPostponed: (isPostponed) => set({ isPostponed }),
}));
