/** In points (1/72 inch). */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export type PaperSize = keyof typeof PAPER_SIZES;

/** Regions whose usual paper size is Letter. */
export const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** In points. Most printers cannot print closer to the edge. */
export const MIN_PAGE_MARGIN = 24;

/** In points. Android's WebView enlarges smaller fonts. */
export const MIN_PRINT_FONT_SIZE = 6;

/** Each plant of a shared list adds its photo to the HTML, which the print view holds in memory. */
export const MAX_LISTED_PLANT_COUNT = 1000;
