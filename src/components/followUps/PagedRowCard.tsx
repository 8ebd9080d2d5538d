import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/layout/Card';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 25;

interface PagedRowCardProps<Item> {
  items: Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** A card that is not virtualized, so its rows appear a page at a time. */
export function PagedRowCard<Item>({ items, renderRow }: PagedRowCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  // The button would take the place of the one row that it hides.
  const rowCount = items.length <= rowLimit + 1 ? items.length : rowLimit;
  const nextRowCount = Math.min(PAGE_ROW_COUNT, items.length - rowCount);
  return (
    <RowCard>
      {items.slice(0, rowCount).map(renderRow)}
      {nextRowCount > 0 && (
        <Button
          variant="text"
          label={t('archive.showMore', { count: nextRowCount })}
          onPress={() => setRowLimit(rowCount + nextRowCount)}
        />
      )}
    </RowCard>
  );
}
