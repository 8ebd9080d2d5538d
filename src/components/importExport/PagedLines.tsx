import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  const { t } = useTranslation();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const nextLineCount = Math.min(PAGE_LINE_COUNT, items.length - lineCount);
  return (
    <>
      {items.slice(0, lineCount).map((item, index) => (
        <Text key={index} variant="caption" color="textSecondary" numberOfLines={3}>
          {formatItem(item)}
        </Text>
      ))}
      {nextLineCount > 0 && (
        <Button
          variant="text"
          label={t('archive.showMore', { count: nextLineCount })}
          onPress={() => setLineCount(lineCount + nextLineCount)}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -2, marginBottom: -8 },
});
