import type { Sharing } from '../../src/utils/services/Sharing';

export class FakeSharing implements Sharing {
  readonly sharedUris: string[] = [];
  readonly savedUris: string[] = [];
  saveOutcome: 'saved' | 'cancelled' | 'failed' = 'saved';

  async shareFile(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }

  async saveToDirectory(uri: string): Promise<boolean> {
    if (this.saveOutcome === 'failed') throw new Error(`Injected failure to copy "${uri}"`);
    if (this.saveOutcome === 'cancelled') return false;
    this.savedUris.push(uri);
    return true;
  }
}
