import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';

const THUMB_TRAVEL = 20;

/** The visual part of a switch. The row that contains it is the control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.switchTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onScrim },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.round },
  thumb: { width: 24, height: 24, borderRadius: RADII.round },
});
