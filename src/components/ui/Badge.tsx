import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `overlay` is for a badge on a photo. */
  tone: Tone | 'overlay';
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'overlay' ? colors.scrim : colors[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <Text variant="badge" color={tone === 'overlay' ? 'onScrim' : tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADII.round },
});
