import { create } from 'zustand';

interface PhotoProgress {
  processedCount: number;
  totalCount: number;
  cancel: () => void;
}

export const usePhotoProgressStore = create<{ progress: PhotoProgress | null }>(() => ({
  progress: null,
}));
