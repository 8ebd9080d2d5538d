import type { Appearance } from '../../src/utils/domain/settings/settings';
import type { ConfirmationRequest, SystemUi } from '../../src/utils/services/SystemUi';

export class FakeSystemUi implements SystemUi {
  /** The user's answer to every confirmation dialog. */
  confirmationAnswer = true;
  readonly confirmationRequests: ConfirmationRequest[] = [];
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  appearance: Appearance = 'system';

  async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.confirmationRequests.push(request);
    return this.confirmationAnswer;
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }
}
