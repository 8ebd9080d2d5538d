import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, TEXT_VARIANTS, type TextVariant } from '../../constants/theme';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTheme } from '../../hooks/useTheme';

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
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[textStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
