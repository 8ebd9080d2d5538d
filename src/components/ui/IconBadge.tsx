import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, RADII, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  iconColor?: ColorName;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({
  icon,
  tone = 'primary',
  iconColor = tone,
  size = 44,
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
