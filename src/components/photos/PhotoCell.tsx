import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHOTO_COLUMN_COUNT } from '../../constants/photos';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Photo } from '../../utils/domain/photos/photo';
import { PhotoImage } from '../shared/PhotoImage';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

const GAP = 4;

/**
 * FlashList gives each column an equal share of the screen width. These margins produce the
 * screen margins at the edges, `GAP` between cells, and cells of equal width.
 */
function getCellMargins(index: number): { marginLeft: number; marginRight: number } {
  const columnIndex = index % PHOTO_COLUMN_COUNT;
  const step = (2 * SCREEN_MARGIN - GAP) / PHOTO_COLUMN_COUNT;
  return {
    marginLeft: SCREEN_MARGIN - columnIndex * step,
    marginRight: SCREEN_MARGIN - (PHOTO_COLUMN_COUNT - 1 - columnIndex) * step,
  };
}

interface PhotoCellProps {
  photo: Photo;
  index: number;
}

export const PhotoCell = memo(function PhotoCell({ photo, index }: PhotoCellProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useFormatters().formatDate(photo.takenAt);
  return (
    <Touchable
      aria-label={t('photos.takenOn', { date })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { plantId: photo.plantId, photoId: photo.id })
      }
      style={[styles.cell, getCellMargins(index)]}
    >
      <View style={styles.frame}>
        <PhotoImage fileName={photo.fileName} />
        <Badge tone="overlay" label={date} style={styles.date} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: GAP },
  frame: { aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden' },
  date: { position: 'absolute', left: 4, bottom: 4, maxWidth: '94%', paddingHorizontal: 6 },
});
