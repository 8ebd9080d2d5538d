import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'text', background: null },
  subtle: { foreground: 'textSecondary', background: null },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  surface: { foreground: 'text', background: 'surface' },
  filled: { foreground: 'onPrimary', background: 'primary' },
  water: { foreground: 'water', background: 'waterTint' },
  overlay: { foreground: 'onScrim', background: 'scrim' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Counts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={variant === 'subtle' ? 18 : 22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
