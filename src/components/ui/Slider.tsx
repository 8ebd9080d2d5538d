import NativeSlider from '@react-native-community/slider';
import { type ReactElement, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/ui/useTheme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  /** What a screen reader announces for `value`. */
  valueText: string;
  /** The change of `value` per screen reader gesture. */
  accessibilityStep?: number;
  onChange: (value: number) => void;
  onDragStart?: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * The native control has a fixed height below `MIN_TOUCH_SIZE` and can announce only numbers. Its
 * container therefore is the accessible element, and handles the touches that miss the control.
 */
export function Slider({
  label,
  value,
  maxValue,
  valueText,
  accessibilityStep = 1,
  onChange,
  onDragStart,
  style,
}: SliderProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const track = useRef({ pageX: 0, width: 1 });

  function changeValue(newValue: number): void {
    onChange(clamp(Math.round(newValue), 0, maxValue));
  }

  function moveThumb(pageX: number): void {
    changeValue(((pageX - track.current.pageX) / track.current.width) * maxValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        changeValue(value + (actionName === 'increment' ? accessibilityStep : -accessibilityStep))
      }
      onLayout={({ nativeEvent }) => {
        track.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        track.current.pageX = pageX - locationX;
        onDragStart?.();
        moveThumb(pageX);
      }}
      onResponderMove={({ nativeEvent }) => moveThumb(nativeEvent.pageX)}
      style={[styles.container, style]}
    >
      <NativeSlider
        aria-hidden
        importantForAccessibility="no"
        tapToSeek
        step={1}
        value={value}
        maximumValue={maxValue}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.switchTrack}
        thumbTintColor={colorScheme === 'dark' ? colors.onScrim : colors.primary}
        onSlidingStart={() => onDragStart?.()}
        onValueChange={changeValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
