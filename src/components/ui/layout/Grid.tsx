import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { splitIntoChunks } from '../../../utils/common/splitIntoChunks';
import { List, type ListProps } from './List';

interface GridProps<Item> extends Pick<ListProps<Item[]>, 'ref'> {
  data: Item[];
  columnCount: number;
  columnGap: number;
  rowGap?: number;
  header?: ReactElement | null;
  /** Cells are recycled by index, so they must hold no state of their item. */
  renderCell: (item: Item) => ReactElement;
}

const ROW_GAP = 12;

/** A virtualized grid within the screen margins, for a screen that has a footer. */
export function Grid<Item extends object>({
  ref,
  data,
  columnCount,
  columnGap,
  rowGap = ROW_GAP,
  header,
  renderCell,
}: GridProps<Item>): ReactElement {
  // With FlashList's `numColumns`, rows overlap after the tallest cell of a row has shrunk.
  const rows = useMemo(() => splitIntoChunks(data, columnCount), [data, columnCount]);
  return (
    <List
      ref={ref}
      data={rows}
      renderItem={({ item: row }) => (
        <View style={[styles.row, { columnGap, paddingBottom: rowGap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {row[columnIndex] && renderCell(row[columnIndex])}
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  header: { paddingBottom: ROW_GAP },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
