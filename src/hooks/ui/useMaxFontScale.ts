import { createContext, use } from 'react';
import { Dimensions } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/theme';

/** Limits the text inside a pinned part, which would otherwise leave the content no room. */
export const MaxFontScaleContext = createContext(Infinity);

/** Shorter words fit on a line at every scale. CJK text wraps between any two characters. */
const LONG_LATIN_WORD_PATTERN = /[A-Za-zÀ-ž]{13,}/g;
/** The mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTHS = { serif: 0.47, regular: 0.51, semibold: 0.53 };
/** What the screen margins, the padding and the chevron take from the line of a row. */
const LINE_INSET = 96;

/** Returns the width at a font scale of 1, or 0 if `text` has no long word. */
export function estimateLongestWordWidth(variant: TextVariant, text: string): number {
  const longWords = text.match(LONG_LATIN_WORD_PATTERN);
  if (!longWords) return 0;
  const { font, fontSize } = TEXT_VARIANTS[variant];
  return Math.max(...longWords.map((word) => word.length)) * fontSize * GLYPH_WIDTHS[font];
}

/** Returns the font scale up to which `text` may grow. At it, the longest word fits on a line. */
export function useMaxFontScale(variant: TextVariant, text: string): number {
  const allowedScale = Math.min(TEXT_VARIANTS[variant].maxScale, use(MaxFontScaleContext));
  const wordWidth = estimateLongestWordWidth(variant, text);
  if (wordWidth === 0) return allowedScale;

  // Unlike `useWindowDimensions`, this adds no subscription per text.
  const lineWidth = Dimensions.get('window').width - LINE_INSET;
  return Math.max(1, Math.min(allowedScale, lineWidth / wordWidth));
}
