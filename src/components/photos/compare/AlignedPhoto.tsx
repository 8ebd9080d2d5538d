import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoAspectRatio } from '../../../hooks/photos/usePhotoAspectRatio';
import type { Size } from '../../../utils/common/geometry';
import {
  DEFAULT_ALIGNMENT,
  getBackdropRect,
  getPhotoRect,
  getPhotoTransform,
} from '../../../utils/domain/photos/alignment';
import type { Photo } from '../../../utils/domain/photos/photo';
import { MissingPhoto, PhotoImage } from '../../shared/PhotoImage';

export type LoadResult = 'loaded' | 'failed';

interface AlignedPhotoProps {
  photo: Pick<Photo, 'fileName' | 'alignment'>;
  frameSize: Size;
  /** Reports the first `photo` only, so a caller that changes it must also change the `key`. */
  onLoadEnd?: (result: LoadResult) => void;
}

/** Draws a photo in its saved alignment. A blurred copy fills what it leaves of the frame. */
export function AlignedPhoto({ photo, frameSize, onLoadEnd }: AlignedPhotoProps): ReactElement {
  const { fileName } = photo;
  const aspectRatio = usePhotoAspectRatio(fileName);
  const [imageResult, setImageResult] = useState<LoadResult | null>(null);
  const [isBackdropLoaded, setIsBackdropLoaded] = useState(false);
  const alignment = photo.alignment ?? DEFAULT_ALIGNMENT;
  const hasBackdrop = photo.alignment !== null;
  const result = aspectRatio === null ? 'failed' : imageResult;
  const awaitsBackdrop = result === 'loaded' && hasBackdrop && !isBackdropLoaded;

  const reportLoadEnd = useEffectEvent((loadResult: LoadResult) => onLoadEnd?.(loadResult));
  useEffect(() => {
    if (result && !awaitsBackdrop) reportLoadEnd(result);
  }, [result, awaitsBackdrop]);

  if (!aspectRatio) {
    return <View style={frameSize}>{aspectRatio === null && <MissingPhoto isFullSize />}</View>;
  }
  return (
    <View style={[styles.frame, frameSize]}>
      {hasBackdrop && (
        <View style={[styles.layer, getBackdropRect(alignment, aspectRatio, frameSize)]}>
          <PhotoImage
            fileName={fileName}
            blurRadius={24}
            cachePolicy="none"
            onLoad={() => setIsBackdropLoaded(true)}
          />
        </View>
      )}
      <View
        testID="aligned-photo"
        // An image is decoded at its layout size, so scaling it by the transform would blur it.
        style={[
          styles.layer,
          getPhotoRect(aspectRatio, frameSize, alignment.scale),
          { transform: getPhotoTransform(alignment, frameSize, alignment.scale) },
        ]}
      >
        <PhotoImage
          isFullSize
          fileName={fileName}
          // By default, iOS decodes every pixel and keeps them after the view has unmounted.
          enforceEarlyResizing
          cachePolicy="none"
          onLoad={() => setImageResult('loaded')}
          onError={() => setImageResult('failed')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  layer: { position: 'absolute' },
});
