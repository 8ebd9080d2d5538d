import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../../../constants/theme';
import type { Playback } from '../../../hooks/photos/compare/usePlayback';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { listLayers } from '../../../utils/domain/photos/playback';
import { Badge } from '../../ui/Badge';
import { AlignedPhoto } from './AlignedPhoto';

interface FadingLayerProps {
  opacity: number;
  durationMs: number;
  children: ReactNode;
}

/** With Reduce Motion, `withTiming` completes at once. */
function FadingLayer({ opacity, durationMs, children }: FadingLayerProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: durationMs === 0 ? opacity : withTiming(opacity, { duration: durationMs }),
  }));
  return (
    // Otherwise Android fades each child, and the blurred copy shows through the photo.
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

interface PlaybackViewProps {
  timeline: Photo[];
  playback: Playback;
  frameSize: Size;
}

export function PlaybackView({ timeline, playback, frameSize }: PlaybackViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { state, fadeDurationMs, handleLoadEnd } = playback;
  const visibleIndex = state.visibleLayer?.photoIndex ?? 0;
  return (
    <View style={[styles.frame, frameSize]}>
      {listLayers(state).map((layer) => (
        <FadingLayer
          key={layer.id}
          opacity={layer === state.loadingLayer ? 0 : 1}
          // A fast seek can replace a layer during its fade, and nothing lies below it then.
          durationMs={layer === state.previousLayer ? 0 : fadeDurationMs}
        >
          <AlignedPhoto
            photo={timeline[layer.photoIndex] as Photo}
            frameSize={frameSize}
            onLoadEnd={() => handleLoadEnd(layer.id)}
          />
        </FadingLayer>
      ))}
      <Badge
        tone="overlay"
        label={t('photos.position', { current: visibleIndex + 1, total: timeline.length })}
        style={styles.position}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.card, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  position: { position: 'absolute', right: 12, bottom: 12 },
}));
