import type { ReactElement } from 'react';

import { usePagedItems } from '../../../hooks/ui/usePagedItems';
import { Button } from '../Button';
import { RowCard } from './Card';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 25;

interface PagedRowCardProps<Item> {
  items: Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** A card that is not virtualized, so its rows appear a page at a time. */
export function PagedRowCard<Item>({ items, renderRow }: PagedRowCardProps<Item>): ReactElement {
  const { visibleItems, nextPageProps } = usePagedItems(items, INITIAL_ROW_COUNT, PAGE_ROW_COUNT);
  return (
    <RowCard>
      {visibleItems.map(renderRow)}
      {nextPageProps && <Button variant="text" {...nextPageProps} />}
    </RowCard>
  );
}
