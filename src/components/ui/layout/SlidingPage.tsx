import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface SlidingPageProps extends Pick<ViewProps, 'style' | 'children'> {
  index: number;
  isCurrent: boolean;
  /** From `usePageSwipe`. */
  position: SharedValue<number>;
  pageWidth: number;
}

export function SlidingPage({
  index,
  isCurrent,
  position,
  pageWidth,
  style,
  children,
}: SlidingPageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[style, offsetStyle]}>
      {children}
    </Animated.View>
  );
}
