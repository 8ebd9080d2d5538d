import type { ReactElement, ReactNode } from 'react';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../../hooks/ui/useTheme';

interface CollapsingHeaderProps {
  /** The header overlaps the list by this height, so the list must start with as much padding. */
  overlapHeight: number;
  scrollOffset: SharedValue<number>;
  /** Keeps the whole header in view. */
  isPinned: boolean;
  children: ReactNode;
}

/** A header above a list. Its top `overlapHeight` points scroll away, and the rest stays. */
export function CollapsingHeader({
  overlapHeight,
  scrollOffset,
  isPinned,
  children,
}: CollapsingHeaderProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isPinned ? 0 : -clamp(scrollOffset.get(), 0, overlapHeight) }],
  }));
  return (
    <Animated.View style={[styles.header, { marginBottom: -overlapHeight }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { zIndex: 1, backgroundColor: colors.background },
}));
