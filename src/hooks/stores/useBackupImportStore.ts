import { create } from 'zustand';

/** Carries "Start again and import a backup" across the remount of the app. */
export const useBackupImportStore = create(() => ({ isRequested: false }));
