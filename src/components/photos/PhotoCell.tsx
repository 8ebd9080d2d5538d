import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Photo } from '../../utils/domain/photos/photo';
import { PhotoImage } from '../shared/PhotoImage';
import { CornerBadge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

const GAP = 4;

/**
 * FlashList gives each column an equal share of the screen width. These margins produce the
 * screen margins at the edges, `GAP` between cells, and cells of equal width.
 */
function getCellMargins(
  columnIndex: number,
  columnCount: number,
): { marginLeft: number; marginRight: number } {
  const step = (2 * SCREEN_MARGIN - GAP) / columnCount;
  return {
    marginLeft: SCREEN_MARGIN - columnIndex * step,
    marginRight: SCREEN_MARGIN - (columnCount - 1 - columnIndex) * step,
  };
}

interface PhotoCellProps {
  photo: Photo;
  columnIndex: number;
  columnCount: number;
}

export const PhotoCell = memo(function PhotoCell({
  photo,
  columnIndex,
  columnCount,
}: PhotoCellProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateStamp } = useFormatters();
  return (
    <Touchable
      aria-label={t('photos.takenOn', { date: formatDate(photo.takenAt) })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { plantId: photo.plantId, photoId: photo.id })
      }
      style={[styles.cell, getCellMargins(columnIndex, columnCount)]}
    >
      <View style={styles.frame}>
        <PhotoImage fileName={photo.fileName} />
        <CornerBadge tone="overlay" label={formatDateStamp(photo.takenAt)} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: GAP },
  frame: { aspectRatio: 1, borderRadius: RADII.field, overflow: 'hidden' },
});
