import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text, type TextProps } from './Text';

/** Text that a screen reader announces when it appears or changes. iOS ignores `aria-live`. */
export function LiveText({ children, ...props }: TextProps & { children: string }): ReactElement {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
    }
  }, [children]);
  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}
