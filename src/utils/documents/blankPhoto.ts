/** The outline of a potted plant. It resembles no species, so it cannot mislead the reader. */
const POT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none" stroke="#A9A594" stroke-width="1.3" stroke-linejoin="round"><path d="M14 27h20v4H14zM16 31l2 9h12l2-9M24 27c-5-6-4-13 0-19 4 6 5 13 0 19zM22 27c-6-1-10-6-10-12 4 1 7 3 9 6M26 27c6-1 10-6 10-12-4 1-7 3-9 6"/></svg>`;

export const BLANK_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(POT_SVG)}`;
