import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADII, TEXT_VARIANTS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { clampValue, scaleSize } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { PhotoImage } from '../../shared/PhotoImage';
import { List } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

// Both hold text, so they grow with its size.
const CELL_SIZE = { width: 84, height: 74 };
const LABEL_WIDTH = 52;

interface PhotoStripProps {
  label: string;
  photos: Photo[];
  selectedPhoto: Photo;
  onSelect: (photo: Photo) => void;
}

export function PhotoStrip({
  label,
  photos,
  selectedPhoto,
  onSelect,
}: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatDateStamp } = useFormatters();
  const textScale = clampValue(useWindowDimensions().fontScale, 1, TEXT_VARIANTS.badge.maxScale);
  const cellSize = scaleSize(CELL_SIZE, textScale);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Photo>>(null);
  const selectedIndex = photos.indexOf(selectedPhoto);
  const [initialIndex] = useState(selectedIndex);
  const revealedIndexRef = useRef(selectedIndex);

  // The shortest scroll that reveals the cell keeps a tapped cell under the finger.
  useEffect(() => {
    const list = listRef.current;
    if (!list || revealedIndexRef.current === selectedIndex) return;
    revealedIndexRef.current = selectedIndex;
    const maxOffset = selectedIndex * cellSize.width;
    const minOffset = maxOffset + cellSize.width - list.getWindowSize().width;
    const offset = clampValue(list.getAbsoluteLastScrollOffset(), minOffset, maxOffset);
    list.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [selectedIndex, cellSize.width, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <Text
        variant="badge"
        color="textSecondary"
        style={[styles.label, { width: LABEL_WIDTH * textScale }]}
      >
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={[styles.list, { height: cellSize.height }]}>
        <List
          ref={listRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={initialIndex}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => {
            const isSelected = item === selectedPhoto;
            return (
              <Touchable
                role="radio"
                aria-label={`${label}, ${formatDate(item.takenAt)}`}
                aria-checked={isSelected}
                onPress={() => onSelect(item)}
                style={cellSize}
              >
                <View style={[styles.outline, isSelected && styles.selectedOutline]}>
                  <View style={[styles.photo, !isSelected && styles.dimmedPhoto]}>
                    <PhotoImage fileName={item.fileName} />
                  </View>
                </View>
                <Text
                  variant="badge"
                  color={isSelected ? 'primary' : 'textSecondary'}
                  align="center"
                  numberOfLines={1}
                >
                  {formatDateStamp(item.takenAt)}
                </Text>
              </Touchable>
            );
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center' },
  // Centres the label on the thumbnails.
  label: { marginBottom: TEXT_VARIANTS.badge.lineHeight },
  list: { flex: 1 },
  outline: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.field + 2,
    borderColor: 'transparent',
  },
  selectedOutline: { borderColor: colors.primary },
  photo: { flex: 1, borderRadius: RADII.field - 2, overflow: 'hidden' },
  dimmedPhoto: { opacity: 0.6 },
}));
