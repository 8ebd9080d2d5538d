export const PHOTO_JPEG_OPTIONS = { maxEdgeLength: 4096, quality: 0.85 } as const;

export const THUMBNAIL_JPEG_OPTIONS = { maxEdgeLength: 480, quality: 0.8 } as const;

export const PHOTO_COLUMN_COUNT = 3;

/** Android's photo picker allows no more. */
export const MAX_SORTING_PHOTO_COUNT = 100;
