export interface JpegOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** 0 to 1. */
  quality: number;
}

/** The file's content is no image that the platform can decode, so a retry cannot succeed. */
export class ImageDecodingError extends Error {
  constructor(sourceUri: string, cause?: unknown) {
    super(`Cannot decode sourceUri "${sourceUri}"`, { cause });
    this.name = 'ImageDecodingError';
  }
}

export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata and returns its URI. The caller moves or deletes it.
   * Rejects with `ImageDecodingError` only when the content of `sourceUri` causes the failure.
   */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
  /** Deletes the copies that decoding left in the image cache. */
  clearCache(): Promise<void>;
}
