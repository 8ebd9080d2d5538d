export const PHOTO_JPEG_OPTIONS = { maxEdgeLength: 4096, quality: 0.85 } as const;

export const THUMBNAIL_JPEG_OPTIONS = { maxEdgeLength: 480, quality: 0.8 } as const;

export const PHOTO_COLUMN_COUNT = 3;

/** Android's photo picker allows no more. */
export const MAX_SORTING_PHOTO_COUNT = 100;

/** Width over height of the frame in which a plant's photos are aligned. */
export const FRAME_ASPECT_RATIO = 3 / 4;

/** In code points. It applies to typed captions only. */
export const MAX_CAPTION_LENGTH = 300;
