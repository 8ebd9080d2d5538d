import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePagedItems } from '../../hooks/ui/usePagedItems';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const INITIAL_LINE_COUNT = 3;
const PAGE_LINE_COUNT = 100;

interface PagedLinesProps<Item> {
  items: Item[];
  formatItem: (item: Item) => string;
}

/** One caption per item. There can be thousands, so they appear a page at a time. */
export function PagedLines<Item>({ items, formatItem }: PagedLinesProps<Item>): ReactElement {
  const { visibleItems, nextPageProps } = usePagedItems(items, INITIAL_LINE_COUNT, PAGE_LINE_COUNT);
  return (
    <>
      {visibleItems.map((item, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {formatItem(item)}
        </Text>
      ))}
      {nextPageProps && <Button variant="text" style={styles.button} {...nextPageProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -2, marginBottom: -8 },
});
