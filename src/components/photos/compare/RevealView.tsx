import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import { useRevealSlider } from '../../../hooks/photos/compare/useRevealSlider';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { AlignedPhoto } from './AlignedPhoto';

const ACCESSIBILITY_STEP = 10;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Two dates in large text can need this much, even where the frame is narrower. */
const MIN_DATE_ROW_WIDTH = 288;
const DATE_INSET = 12;

interface RevealViewProps {
  olderPhoto: Photo;
  newerPhoto: Photo;
  frameSize: Size;
}

/** The older photo lies over the newer one, clipped at the handle. */
export function RevealView({ olderPhoto, newerPhoto, frameSize }: RevealViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateStamp } = useFormatters();
  const { width } = frameSize;
  const { revealFraction, percentage, gesture, setPercentage } = useRevealSlider(width);

  const revealStyle = useAnimatedStyle(() => ({ width: revealFraction.get() * width }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: revealFraction.get() * width }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View testID="compare-slider" collapsable={false}>
        <View style={styles.frame}>
          <AlignedPhoto photo={newerPhoto} frameSize={frameSize} />
          <Animated.View testID="compare-reveal" style={[styles.reveal, revealStyle]}>
            <AlignedPhoto photo={olderPhoto} frameSize={frameSize} />
          </Animated.View>
        </View>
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
              percentage + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
            )
          }
          style={[styles.handle, handleStyle]}
        >
          <View style={styles.divider} />
          <View style={styles.knob}>
            <Icon name="unfold-more-vertical" size={24} color="background" />
          </View>
        </Animated.View>
        <View style={[styles.dateRow, { width: Math.max(width, MIN_DATE_ROW_WIDTH) }]}>
          <View style={[styles.dates, { minWidth: width - 2 * DATE_INSET }]}>
            <Badge tone="overlay" label={formatDateStamp(olderPhoto.takenAt)} />
            <Badge tone="overlay" label={formatDateStamp(newerPhoto.takenAt)} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.card, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  reveal: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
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
  dateRow: { position: 'absolute', bottom: DATE_INSET, alignSelf: 'center', alignItems: 'center' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
}));
