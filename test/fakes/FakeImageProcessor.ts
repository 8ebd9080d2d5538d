import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { AppError } from '../../src/utils/domain/errors';

import { ImageDecodingError, type ImageProcessor } from '../../src/utils/services/ImageProcessor';
import { toFilePath, toFileUri } from './NodeFileStore';

const JPEG_START_MARKER = 0xffd8;
const APP1_MARKER = 0xffe1;

/** Removes the APP1 segments that follow the start marker. They hold EXIF and XMP metadata. */
function removeMetadata(bytes: Buffer): Buffer {
  let byteOffset = 2;
  while (byteOffset + 4 <= bytes.length && bytes.readUInt16BE(byteOffset) === APP1_MARKER) {
    byteOffset += 2 + bytes.readUInt16BE(byteOffset + 2);
  }
  return Buffer.concat([bytes.subarray(0, 2), bytes.subarray(byteOffset)]);
}

/** Copies JPEG files without their metadata, and rejects any other content as a decoder would. */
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
    writeFileSync(outputPath, removeMetadata(bytes));
    return toFileUri(outputPath);
  }

  async clearCache(): Promise<void> {}
}
