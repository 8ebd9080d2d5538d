import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FRAME_ASPECT_RATIO } from '../../../constants/photos';
import type { TrackedShot } from '../../../hooks/photos/photoRound/useShots';
import { useCameraOptionsStore } from '../../../hooks/stores/useCameraOptionsStore';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { fitAspectRatio, type Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { MeasuredView } from '../../ui/layout/MeasuredView';
import { AlignedPhoto } from '../compare/AlignedPhoto';
import { ShotImage } from './ShotImage';

function Overlay({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const opacity = useCameraOptionsStore(({ overlayPercentage }) => overlayPercentage / 100);
  return (
    // By default, Android applies the opacity to each of the overlapping children separately.
    <View testID="last-photo" needsOffscreenAlphaCompositing style={[styles.overlay, { opacity }]}>
      {children}
    </View>
  );
}

interface ViewfinderProps {
  lastPhoto: Photo | null | undefined;
  /** Covers the camera. */
  reviewedShot: TrackedShot | undefined;
  isCapturing: boolean;
  banner: ReactNode;
  /** The camera. */
  children: ReactNode;
}

/**
 * The frame is both the whole picture and the frame of Compare. The last photo is drawn as Compare
 * draws it, so a shot that matches it needs no alignment.
 */
export function Viewfinder({
  lastPhoto,
  reviewedShot,
  isCapturing,
  banner,
  children,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  function renderFrame(frameSize: Size): ReactElement {
    return (
      <View style={[styles.frame, frameSize]}>
        {children}
        {lastPhoto && (
          <Overlay>
            <AlignedPhoto key={lastPhoto.id} photo={lastPhoto} frameSize={frameSize} />
          </Overlay>
        )}
        {reviewedShot && (
          <View style={[StyleSheet.absoluteFill, styles.frame]}>
            <ShotImage shot={reviewedShot} isFullSize />
          </View>
        )}
        {isCapturing && <View style={[styles.overlay, styles.captureMark]} />}
        <View style={styles.banner}>{banner}</View>
      </View>
    );
  }

  return (
    <View style={[styles.area, { height: width / FRAME_ASPECT_RATIO }]}>
      <MeasuredView testID="viewfinder" style={styles.bounds}>
        {(bounds) => renderFrame(fitAspectRatio(FRAME_ASPECT_RATIO, bounds))}
      </MeasuredView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flexShrink: 1, marginTop: 4 },
  bounds: { position: 'absolute', inset: 0, alignItems: 'center' },
  frame: { backgroundColor: colors.surface },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  captureMark: { borderWidth: 4, borderColor: colors.onScrim },
  banner: { position: 'absolute', top: 12, left: 12, right: 12 },
}));
