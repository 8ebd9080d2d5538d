import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { usePhotoColumnCount } from '../../hooks/photos/usePhotoColumnCount';
import type { PhotoSorting } from '../../hooks/photoSorting/usePhotoSorting';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import { Grid } from '../ui/layout/Grid';
import { SortingTile } from './SortingTile';

const GAP = 4;

type SortingGridProps = Pick<PhotoSorting, 'unsortedPhotos' | 'selectedUris' | 'dispatch'>;

export function SortingGrid({
  unsortedPhotos,
  selectedUris,
  dispatch,
}: SortingGridProps): ReactElement {
  const columnCount = usePhotoColumnCount();
  const gridRef = useRef<FlashListRef<SortingPhoto[]>>(null);
  const previousPhotosRef = useRef(unsortedPhotos);

  // Undo returns photos selected, and a selection must not lie outside the visible rows unnoticed.
  const scrollToReturnedPhoto = useEffectEvent(() => {
    const previousUris = new Set(previousPhotosRef.current.map(({ uri }) => uri));
    const photoIndex = unsortedPhotos.findIndex(
      ({ uri }) => selectedUris.has(uri) && !previousUris.has(uri),
    );
    if (photoIndex === -1) return;
    const index = Math.floor(photoIndex / columnCount);
    void gridRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    scrollToReturnedPhoto();
    previousPhotosRef.current = unsortedPhotos;
  }, [unsortedPhotos]);

  return (
    <Grid
      ref={gridRef}
      data={unsortedPhotos}
      columnCount={columnCount}
      columnGap={GAP}
      rowGap={GAP}
      renderCell={(photo) => (
        <SortingTile photo={photo} isSelected={selectedUris.has(photo.uri)} dispatch={dispatch} />
      )}
    />
  );
}
