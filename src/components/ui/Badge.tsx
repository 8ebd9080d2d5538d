import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { RADII, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { mapValues } from '../../utils/common/mapValues';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `overlay` is for a badge on a photo. */
  tone: Tone | 'overlay';
  style?: StyleProp<TextStyle>;
}

export function Badge({ label, tone, style }: BadgeProps): ReactElement {
  const stylesByBackground = useStylesByBackground();
  const isOverlay = tone === 'overlay';
  return (
    <Text
      variant="badge"
      color={isOverlay ? 'onScrim' : tone}
      style={[stylesByBackground[isOverlay ? 'scrim' : (`${tone}Tint` as const)], style]}
    >
      {label}
    </Text>
  );
}

/** A badge in the bottom left corner of its parent. */
export function CornerBadge({ style, ...badgeProps }: BadgeProps): ReactElement {
  return <Badge {...badgeProps} style={[styles.corner, style]} />;
}

const styles = StyleSheet.create({
  // Margins limit the width. Yoga measures an absolute text without its `maxWidth`, which cuts off
  // a line that wraps because of it.
  corner: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    margin: 4,
    marginRight: 2,
    paddingHorizontal: 6,
  },
});

const useStylesByBackground = createThemedStyles((colors) =>
  mapValues(colors, (backgroundColor) => ({
    flexShrink: 0,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor,
  })),
);
