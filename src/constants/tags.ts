/** In Unicode code points. */
export const MAX_TAG_LENGTH = 40;
