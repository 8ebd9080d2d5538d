import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName, TextVariant } from '../../constants/theme';
import { useMaxFontScale } from '../../hooks/ui/useMaxFontScale';
import { useTextStyle } from '../../hooks/ui/useTextStyle';
import { useTheme } from '../../hooks/ui/useTheme';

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
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = useTextStyle(variant);
  const maxFontScale = useMaxFontScale(
    variant,
    typeof props.children === 'string' ? props.children : '',
  );
  // With a fixed line height, iOS can shrink fitted text to its minimum of 4 pt.
  const textStyle = props.adjustsFontSizeToFit ? fontStyle : { ...fontStyle, lineHeight };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
