import type { Appearance } from '../domain/settings/settings';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** User interface that the operating system draws. */
export interface SystemUi {
  /** Resolves to `false` when the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens `url` in the user's browser. */
  openUrl(url: string): Promise<void>;
  /** Applies `appearance` to native dialogs, pickers and the keyboard. */
  setAppearance(appearance: Appearance): void;
}
