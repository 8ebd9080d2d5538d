import { create } from 'zustand';
import type { PhotoBatch } from '../../utils/domain/photos/photo';

/** Photos that a failure, a cancel or the end of the process left unadded. */
export interface QueuedBatch extends PhotoBatch {
  /** Absent for a batch of an earlier process. */
  lastAttempt?: { addedCount: number; totalCount: number; error: unknown };
}

interface PhotoQueueState {
  batches: QueuedBatch[];
  /** The user chose to decide later. */
  isPostponed: boolean;
  addBatch: (batch: QueuedBatch) => void;
  removeBatch: (batch: QueuedBatch) => void;
  setPostponed: (isPostponed: boolean) => void;
}

export const usePhotoQueueStore = create<PhotoQueueState>((set) => ({
  batches: [],
  isPostponed: false,
  addBatch: (batch) => set(({ batches }) => ({ batches: [batch, ...batches], isPostponed: false })),
  removeBatch: (removedBatch) =>
    set(({ batches }) => ({ batches: batches.filter((batch) => batch !== removedBatch) })),
  setPostponed: (isPostponed) => set({ isPostponed }),
}));
