import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Photo } from '../../../utils/domain/photos/photo';
import { PhotoImage } from '../../shared/PhotoImage';
import { List } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const CELL_SIZE = 68;

interface PhotoStripProps {
  label: string;
  photos: Photo[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PhotoStrip({
  label,
  photos,
  selectedIndex,
  onSelect,
}: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const [initialIndex] = useState(selectedIndex);
  return (
    <View style={styles.strip}>
      <Text variant="badge" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.list}>
        <List
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={initialIndex}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => {
            const isSelected = index === selectedIndex;
            return (
              <Touchable
                role="radio"
                aria-label={`${label}, ${formatDate(item.takenAt)}`}
                aria-checked={isSelected}
                onPress={() => onSelect(index)}
                style={[styles.cell, isSelected && styles.selectedCell]}
              >
                <View style={[styles.photo, !isSelected && styles.dimmedPhoto]}>
                  <PhotoImage fileName={item.fileName} />
                </View>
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
  label: { width: 58 },
  list: { flex: 1, height: CELL_SIZE },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.field + 4,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.primary },
  photo: { flex: 1, borderRadius: RADII.field, overflow: 'hidden' },
  dimmedPhoto: { opacity: 0.6 },
}));
