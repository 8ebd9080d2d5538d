import { create } from 'zustand';

interface UpgradeSheetState {
  isOpen: boolean;
  openUpgradeSheet: () => void;
  closeUpgradeSheet: () => void;
}

export const useUpgradeSheetStore = create<UpgradeSheetState>((set) => ({
  isOpen: false,
  openUpgradeSheet: () => set({ isOpen: true }),
  closeUpgradeSheet: () => set({ isOpen: false }),
}));
