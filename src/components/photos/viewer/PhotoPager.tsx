import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../constants/theme';
import { usePageSwipe } from '../../../hooks/ui/usePageSwipe';
import type { Size } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { IconButton } from '../../ui/IconButton';
import { SlidingPage } from '../../ui/layout/SlidingPage';
import { DOUBLE_TAP_SCALE, ZoomablePhoto } from './ZoomablePhoto';

const PAGE_GAP = 16;

interface PhotoPagerProps {
  /** A new order needs a new `key`, or the pager slides to the photo's new index. */
  photos: Photo[];
  index: number;
  size: Size;
  onChange: (photo: Photo) => void;
}

/** A drag moves a zoomed photo, and otherwise changes the page. Buttons do the same. */
export function PhotoPager({ photos, index, size, onChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageWidth = size.width + PAGE_GAP;
  const firstMountedIndex = Math.max(0, index - 1);

  function showPhotoAt(photoIndex: number): void {
    zoomRef.current?.reset(false);
    onChange(photos[photoIndex] as Photo);
  }

  function toggleZoom(): void {
    if (isZoomed) zoomRef.current?.reset();
    else zoomRef.current?.zoom(DOUBLE_TAP_SCALE);
  }

  const { position, gesture } = usePageSwipe({
    index,
    pageCount: photos.length,
    pageWidth,
    isEnabled: !isZoomed,
    onChange: showPhotoAt,
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pages}>
          {photos.slice(firstMountedIndex, index + 2).map((photo, offset) => (
            <SlidingPage
              key={photo.id}
              index={firstMountedIndex + offset}
              isCurrent={photo === photos[index]}
              position={position}
              pageWidth={pageWidth}
              style={styles.page}
            >
              <ZoomablePhoto
                ref={photo === photos[index] ? zoomRef : undefined}
                fileName={photo.fileName}
                pageSize={size}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            </SlidingPage>
          ))}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <View style={styles.arrowSlot}>
          {index > 0 && (
            <IconButton
              isRepeatable
              variant="overlay"
              icon="chevron-left"
              label={t('photos.newer')}
              onPress={() => showPhotoAt(index - 1)}
            />
          )}
        </View>
        <IconButton
          variant="overlay"
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? t('viewer.zoomOut') : t('viewer.zoomIn')}
          onPress={toggleZoom}
        />
        <View style={styles.arrowSlot}>
          {index < photos.length - 1 && (
            <IconButton
              isRepeatable
              variant="overlay"
              icon="chevron-right"
              label={t('photos.older')}
              onPress={() => showPhotoAt(index + 1)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', inset: 0, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  arrowSlot: { width: MIN_TOUCH_SIZE },
});
