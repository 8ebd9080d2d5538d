import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { List, type ListProps } from './List';

interface GridProps<Item> extends Pick<ListProps<Item>, 'data' | 'keyExtractor' | 'ref'> {
  columnCount: number;
  columnGap: number;
  header?: ReactElement | null;
  renderCell: (item: Item) => ReactElement;
}

const ROW_GAP = 12;

/** A virtualized grid within the screen margins, for a screen that has a footer. */
export function Grid<Item>({
  columnCount,
  columnGap,
  header,
  renderCell,
  ...listProps
}: GridProps<Item>): ReactElement {
  // FlashList has no column gap, so each cell has half of it as padding on both sides.
  const paddingHorizontal = columnGap / 2;
  return (
    <List
      {...listProps}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={{ flexGrow: 1, paddingHorizontal, paddingBottom: ROW_GAP }}>
          {renderCell(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal, paddingBottom: ROW_GAP }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - paddingHorizontal }}
    />
  );
}
