import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ImageDecodingError, type ImageProcessor } from '../../src/utils/services/ImageProcessor';
import { toFilePath, toFileUri } from './NodeFileStore';

const JPEG_START_MARKER = 0xffd8;

/** Copies JPEG files unchanged, and rejects any other content as a decoder would. */
export class FakeImageProcessor implements ImageProcessor {
  constructor(private readonly cacheDirectory: string) {}

  async encodeJpeg(sourceUri: string): Promise<string> {
    const bytes = readFileSync(toFilePath(sourceUri));
    if (bytes.length < 2 || bytes.readUInt16BE(0) !== JPEG_START_MARKER) {
      throw new ImageDecodingError(sourceUri);
    }
    const outputPath = path.join(this.cacheDirectory, `${randomUUID()}.jpg`);
    writeFileSync(outputPath, bytes);
    return toFileUri(outputPath);
  }

  async clearCache(): Promise<void> {}
}
