import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../../constants/theme';
import { useDoubleTapGuard } from '../../hooks/ui/useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Counts both taps of a double tap. The default for a checkbox or a switch. */
  isRepeatable?: boolean;
}

/** The base of every control: a button role, pressed and disabled feedback, a double-tap guard. */
export function Touchable({
  role = 'button',
  isRepeatable = role === 'checkbox' || role === 'switch',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const acceptPress = useDoubleTapGuard(isRepeatable);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (acceptPress(event)) onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
