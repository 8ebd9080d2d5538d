export interface JpegOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata and returns its URI. The caller moves or deletes it. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
  /** Deletes the copies that decoding left in the image cache. */
  clearCache(): Promise<void>;
}
