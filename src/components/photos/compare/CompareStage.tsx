import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import type { PhotoAlignment } from '../../../hooks/photos/usePhotoAlignment';
import { useRevealSlider } from '../../../hooks/photos/useRevealSlider';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Photo } from '../../../utils/domain/photos/photo';
import { PhotoImage } from '../../shared/PhotoImage';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';

const ACCESSIBILITY_STEP = 10;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CompareStageProps {
  olderPhoto: Photo;
  newerPhoto: Photo;
  alignment: PhotoAlignment;
  isAligning: boolean;
}

/** The older photo lies over the newer one: clipped at the handle, or translucent for aligning. */
export function CompareStage({
  olderPhoto,
  newerPhoto,
  alignment,
  isAligning,
}: CompareStageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const { revealFraction, percentage, gesture, setPercentage } = useRevealSlider(width);
  const { transform } = alignment;

  const revealStyle = useAnimatedStyle(() => ({
    width: isAligning ? width : revealFraction.get() * width,
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: revealFraction.get() * width }],
  }));
  const alignmentStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation } = transform.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale }, { rotate: `${rotation}rad` }],
    };
  });

  return (
    <GestureDetector gesture={isAligning ? alignment.gesture : gesture}>
      <View
        testID="compare-stage"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.stage}
      >
        <PhotoImage isFullSize fileName={newerPhoto.fileName} />
        <Animated.View
          testID="compare-reveal"
          style={[styles.reveal, isAligning && styles.translucentReveal, revealStyle]}
        >
          <Animated.View
            testID="compare-older-photo"
            style={[styles.olderPhoto, { width }, alignmentStyle]}
          >
            <PhotoImage isFullSize fileName={olderPhoto.fileName} />
          </Animated.View>
        </Animated.View>
        {!isAligning && (
          <Animated.View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('compare.slider')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            accessibilityActions={SLIDER_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              setPercentage(
                percentage +
                  (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
              )
            }
            style={[styles.handle, handleStyle]}
          >
            <View style={styles.divider} />
            <View style={styles.knob}>
              <Icon name="unfold-more-vertical" size={24} color="background" />
            </View>
          </Animated.View>
        )}
        <View style={styles.dates}>
          <Badge tone="overlay" label={formatDate(olderPhoto.takenAt)} />
          <Badge tone="overlay" label={formatDate(newerPhoto.takenAt)} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden' },
  reveal: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  translucentReveal: { opacity: 0.5, backgroundColor: 'transparent' },
  olderPhoto: { flex: 1 },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.onScrim },
  knob: {
    padding: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.onScrim,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
  },
  dates: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
