const DROP_PATH = 'M12 2.5C9 7 5.5 10.5 5.5 15a6.5 6.5 0 0 0 13 0c0-4.5-3.5-8-6.5-12.5z';

export const DROP_ICON = `<svg class="icon" viewBox="0 0 24 24"><path d="${DROP_PATH}" fill="currentColor"/></svg>`;

export const CROSSED_DROP_ICON = `<svg class="icon" viewBox="-4 -4 32 32" fill="none" stroke="currentColor" stroke-width="2.2"><circle cx="12" cy="12" r="14.5"/><path d="${DROP_PATH}" stroke-width="1.6" stroke-linejoin="round"/><path d="M2 2l20 20"/></svg>`;

/** The outline of a potted plant. It resembles no species, so it cannot mislead the sitter. */
const POT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none" stroke="#A9A594" stroke-width="1.3" stroke-linejoin="round"><path d="M14 27h20v4H14zM16 31l2 9h12l2-9M24 27c-5-6-4-13 0-19 4 6 5 13 0 19zM22 27c-6-1-10-6-10-12 4 1 7 3 9 6M26 27c6-1 10-6 10-12-4 1-7 3-9 6"/></svg>`;

export const BLANK_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(POT_SVG)}`;
