import { create } from 'zustand';
import type { Appearance } from '../../src/utils/domain/settings/settings';
import type { ConfirmationRequest, SystemUi } from '../../src/utils/services/SystemUi';

interface DialogState {
  dialog: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
  appearance: Appearance;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null, appearance: 'system' }));

async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) =>
    useDialogStore.setState({ dialog: { ...request, resolve } }),
  );
  useDialogStore.setState({ dialog: null });
  return isConfirmed;
}

export function createBrowserSystemUi(): SystemUi {
  return {
    requestConfirmation,
    async openAppSettings() {
      const isConfirmed = await requestConfirmation({
        title: 'System settings',
        message: 'A phone opens its settings here. Grant every permission and restart the preview?',
        confirmLabel: 'Grant',
        cancelLabel: 'Cancel',
        isDestructive: false,
      });
      if (isConfirmed) location.assign('/?notifications=granted&photoAccess=granted');
    },
    async openUrl(url) {
      await requestConfirmation({
        title: 'Browser',
        message: `A phone opens ${url} here.`,
        confirmLabel: 'OK',
        cancelLabel: 'Cancel',
        isDestructive: false,
      });
    },
    setAppearance: (appearance) => useDialogStore.setState({ appearance }),
  };
}
