import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import type { FileStore } from '../src/utils/services/FileStore';
import type { ImageProcessor } from '../src/utils/services/ImageProcessor';
import { toFilePath } from '../test/fakes/NodeFileStore';

const START_MARKER = Buffer.from([0xff, 0xd8]);
const END_MARKER = Buffer.from([0xff, 0xd9]);

/** Stands in for the phone's encoder: copies a JPEG up to its end marker, and rejects the rest. */
export function createJpegCopier(fileStore: FileStore): ImageProcessor {
  return {
    async encodeJpeg(sourceUri) {
      const bytes = readFileSync(toFilePath(sourceUri));
      const endMarkerOffset = bytes.lastIndexOf(END_MARKER);
      if (bytes.indexOf(START_MARKER) !== 0 || endMarkerOffset === -1) {
        throw new Error(`sourceUri "${sourceUri}" is not a complete JPEG file`);
      }
      const targetUri = fileStore.getFileUri('temporary', randomUUID());
      writeFileSync(toFilePath(targetUri), bytes.subarray(0, endMarkerOffset + END_MARKER.length));
      return targetUri;
    },
    clearCache: async () => undefined,
  };
}
