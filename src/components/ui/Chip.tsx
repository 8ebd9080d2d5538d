import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type Tone } from '../../constants/theme';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles, useTheme } from '../../hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  /** `mixed` is for a checkbox that applies to only a part of the selection. */
  isSelected?: boolean | 'mixed';
  tone?: Tone;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
  /** In a wrapping row, shows a long label whole. */
  isMultiline?: boolean;
  /** A fixed value keeps the width equal in every state. */
  isBold?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  tone = isSelected === 'mixed' ? 'primary' : undefined,
  icon,
  hasMenu,
  isMultiline,
  isBold = isSelected !== false || tone !== undefined,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const lineLimit = useIsStackedLayout() ? 3 : 1;
  const isFilled = isSelected === true;
  const color = isFilled ? 'onPrimary' : (tone ?? 'text');
  const toneStyle = tone && { backgroundColor: colors[`${tone}Tint`], borderColor: 'transparent' };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.touchTarget, isMultiline && styles.multiline]}
    >
      <View style={[styles.chip, toneStyle, isFilled && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant={isBold ? 'calloutStrong' : 'callout'}
          color={color}
          numberOfLines={isMultiline ? undefined : lineLimit}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    paddingVertical: 3,
    flexShrink: 1,
    justifyContent: 'center',
  },
  multiline: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
