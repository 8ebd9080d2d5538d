import type { ReactElement } from 'react';
import { usePagedItems } from '../../../hooks/ui/usePagedItems';
import { Chip } from '../Chip';

const PAGE_CHIP_COUNT = 100;

interface PagedChipsProps<Item> {
  items: Item[];
  initialChipCount: number;
  /** Returns an element with a key. */
  renderChip: (item: Item) => ReactElement;
}

/** The content of a row of chips, of which the last shows more. */
export function PagedChips<Item>({
  items,
  initialChipCount,
  renderChip,
}: PagedChipsProps<Item>): ReactElement {
  const { visibleItems, nextPageProps } = usePagedItems(items, initialChipCount, PAGE_CHIP_COUNT);
  return (
    <>
      {visibleItems.map(renderChip)}
      {nextPageProps && <Chip hasMenu tone="neutral" {...nextPageProps} />}
    </>
  );
}
