import type { Sharing } from '../src/utils/services/Sharing';

export class FakeSharing implements Sharing {
  readonly sharedUris: string[] = [];

  async shareFile(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }
}
