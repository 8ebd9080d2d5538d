import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type Tone } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { useTheme } from '../../hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'text';
  tone?: Tone;
  size?: 'large' | 'small';
  /** Omitted in the stacked layout, where the label needs the whole width. */
  icon?: IconName;
  /** Keeps `icon` in the stacked layout, because it conveys something that `label` does not. */
  isIconRequired?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of `icon` and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'large',
  icon,
  isIconRequired = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const isIconVisible = !isBusy && (!isStacked || isIconRequired);
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const backgroundColors = { filled: colors[tone], tinted: colors[`${tone}Tint`], text: undefined };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        isStacked && styles.narrowPadding,
        variant === 'text' && styles.textOnly,
        { backgroundColor: backgroundColors[variant] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {isIconVisible && icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant="button" color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 6,
    // Fully round for one line. A larger radius would cut into a label of several lines.
    borderRadius: RADII.sheet,
  },
  large: { minHeight: 52, paddingHorizontal: 24 },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18 },
  narrowPadding: { paddingHorizontal: 14 },
  textOnly: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2, gap: 4 },
});
