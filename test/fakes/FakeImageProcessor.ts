import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { AppError } from '../../src/utils/domain/errors';

import { ImageDecodingError, type ImageProcessor } from '../../src/utils/services/ImageProcessor';
import { toFilePath, toFileUri } from './NodeFileStore';

const JPEG_START_MARKER = 0xffd8;

/** Copies JPEG files unchanged, and rejects any other content as a decoder would. */
export class FakeImageProcessor implements ImageProcessor {
  /** After this many further encodings, each one fails with `storageFull`. */
  remainingEncodingCount = Infinity;

  constructor(private readonly cacheDirectory: string) {}

  async encodeJpeg(sourceUri: string): Promise<string> {
    const bytes = readFileSync(toFilePath(sourceUri));
    if (bytes.length < 2 || bytes.readUInt16BE(0) !== JPEG_START_MARKER) {
      throw new ImageDecodingError(sourceUri);
    }
    if (this.remainingEncodingCount === 0) {
      throw new AppError(
        'storageFull',
        `Cannot encode "${sourceUri}": remainingEncodingCount is 0`,
      );
    }
    this.remainingEncodingCount -= 1;
    const outputPath = path.join(this.cacheDirectory, `${randomUUID()}.jpg`);
    writeFileSync(outputPath, bytes);
    return toFileUri(outputPath);
  }

  async clearCache(): Promise<void> {}
}
