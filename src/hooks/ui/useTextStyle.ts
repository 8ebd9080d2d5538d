import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '../../constants/theme';
import { mapValues } from '../../utils/common/mapValues';

/** True when the bundled fonts lack the glyphs of the current language. */
export const SystemFontContext = createContext(false);

const bundledFontStyles = StyleSheet.create(
  mapValues(TEXT_VARIANTS, ({ font, fontSize, lineHeight }): TextStyle => ({
    fontFamily: FONT_FAMILIES[font],
    fontSize,
    lineHeight,
  })),
);

const systemFontStyles = StyleSheet.create(
  mapValues(TEXT_VARIANTS, ({ font, fontSize, lineHeight }): TextStyle => ({
    fontWeight: font === 'regular' ? '400' : '600',
    // At equal size, CJK glyphs look larger than the serif font.
    fontSize: font === 'serif' ? Math.round(fontSize * 0.86) : fontSize,
    lineHeight,
  })),
);

export function useTextStyle(variant: TextVariant): TextStyle {
  return use(SystemFontContext) ? systemFontStyles[variant] : bundledFontStyles[variant];
}
