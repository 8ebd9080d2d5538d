import type { Appearance } from '../../src/utils/domain/settings/settings';
import type { ConfirmationRequest, SystemUi } from '../../src/utils/services/SystemUi';

export class FakeSystemUi implements SystemUi {
  /** The result of every confirmation dialog. */
  confirmationResult = true;
  readonly confirmationRequests: ConfirmationRequest[] = [];
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  appearance: Appearance = 'system';

  async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.confirmationRequests.push(request);
    return this.confirmationResult;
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
