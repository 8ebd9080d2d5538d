import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '../../constants/theme';

/** True when the bundled fonts lack the glyphs of the current language. */
export const SystemFontContext = createContext(false);

export function useTextStyle(variant: TextVariant): TextStyle {
  const { font, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  if (!use(SystemFontContext)) {
    return { fontFamily: FONT_FAMILIES[font], fontSize, lineHeight };
  }
  return {
    fontWeight: font === 'regular' ? '400' : '600',
    // At equal size, CJK glyphs look larger than the serif font.
    fontSize: font === 'serif' ? Math.round(fontSize * 0.86) : fontSize,
    lineHeight,
  };
}
