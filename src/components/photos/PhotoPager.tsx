import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { Photo } from '../../utils/domain/photos/photo';
import { PhotoImage } from '../shared/PhotoImage';
import { IconButton } from '../ui/IconButton';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onChange: (photo: Photo) => void;
}

/** Swipes and zooms. The arrow buttons are the alternative to swiping. */
export function PhotoPager({ photos, index, onChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  const orderKey = useMemo(() => photos.map(({ id }) => id).join(), [photos]);

  useEffect(() => galleryRef.current?.setIndex(index), [index]);

  function showPhotoAt(photoIndex: number): void {
    const photo = photos[photoIndex];
    if (photo) onChange(photo);
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {layout && (
        <Gallery
          // The gallery keeps its first `onIndexChange`, whose indexes a new order invalidates.
          key={orderKey}
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={3}
          gap={16}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          onIndexChange={showPhotoAt}
          renderItem={({ fileName }) => (
            <View style={{ width: layout.width, height: layout.height }}>
              <PhotoImage isFullSize isZoomable contentFit="contain" fileName={fileName} />
            </View>
          )}
        />
      )}
      <View style={styles.arrows}>
        <View>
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
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  arrows: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
