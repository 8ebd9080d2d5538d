import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName, TextVariant } from '../../constants/theme';
import { useMaxFontScale } from '../../hooks/ui/useMaxFontScale';
import { useTextStyle } from '../../hooks/ui/useTextStyle';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { mapValues } from '../../utils/common/mapValues';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const stylesByColor = useStylesByColor();
  const variantStyle = useTextStyle(variant);
  const maxFontScale = useMaxFontScale(
    variant,
    typeof props.children === 'string' ? props.children : '',
  );
  // With a fixed line height, iOS can shrink fitted text to its minimum of 4 pt.
  const textStyle = props.adjustsFontSizeToFit
    ? { ...variantStyle, lineHeight: undefined }
    : variantStyle;
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, stylesByColor[color], align && { textAlign: align }, style]}
      {...props}
    />
  );
}

const useStylesByColor = createThemedStyles((colors) =>
  mapValues(colors, (color) => ({ color, flexShrink: 1 })),
);
