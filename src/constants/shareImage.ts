export const SHARE_FORMATS = ['square', 'portrait', 'story'] as const;

export type ShareFormat = (typeof SHARE_FORMATS)[number];

/** In pixels. */
export const SHARE_IMAGE_SIZES = {
  square: { width: 1080, height: 1080 },
  portrait: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
} as const satisfies Record<ShareFormat, unknown>;

export const SHARE_JPEG_QUALITY = 0.92;
