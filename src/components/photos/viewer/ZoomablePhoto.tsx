import { type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type CommonZoomState,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { usePhotoAspectRatio } from '../../../hooks/photos/usePhotoAspectRatio';
import { fitAspectRatio, type Size } from '../../../utils/common/geometry';
import { MissingPhoto, PhotoImage } from '../../shared/PhotoImage';

export const DOUBLE_TAP_SCALE = 2.5;
const MAX_PINCH_SCALE = 6;
/** Below this scale, a photo looks unzoomed, so a drag must still change the page. */
const MIN_ZOOMED_SCALE = 1.1;

interface ZoomablePhotoProps {
  ref?: Ref<ResumableZoomRefType>;
  fileName: string;
  pageSize: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({
  ref,
  fileName,
  pageSize,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement | null {
  const aspectRatio = usePhotoAspectRatio(fileName);
  const [isPinching, setIsPinching] = useState(false);
  const wasZoomed = useSharedValue(false);

  function reportZoom({ scale }: CommonZoomState<number>): void {
    'worklet';
    const isEnlarged = scale >= MIN_ZOOMED_SCALE;
    if (isEnlarged === wasZoomed.get()) return;
    wasZoomed.set(isEnlarged);
    scheduleOnRN(onZoomChange, isEnlarged);
  }

  if (aspectRatio === undefined) return null;
  if (aspectRatio === null) return <MissingPhoto isFullSize />;
  return (
    <ResumableZoom
      ref={ref}
      extendGestures
      panEnabled={isZoomed}
      // The library's double tap always zooms to `maxScale`.
      maxScale={isPinching ? MAX_PINCH_SCALE : DOUBLE_TAP_SCALE}
      onPinchStart={() => setIsPinching(true)}
      onPinchEnd={() => setIsPinching(false)}
      onUpdate={reportZoom}
    >
      {/* Panning stops at the edges of this view, so it has the photo's own shape. */}
      <View testID="viewer-photo" style={fitAspectRatio(aspectRatio, pageSize)}>
        <PhotoImage
          isFullSize
          isZoomable
          cachePolicy="none"
          contentFit="contain"
          fileName={fileName}
        />
      </View>
    </ResumableZoom>
  );
}
