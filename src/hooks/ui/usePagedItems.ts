import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface PagedItems<Item> {
  visibleItems: Item[];
  /** The props of the control that shows the next page. `null` when every item is visible. */
  nextPageProps: { label: string; onPress: () => void } | null;
}

/** For items that are not virtualized, and therefore appear a page at a time. */
export function usePagedItems<Item>(
  items: Item[],
  initialItemCount: number,
  pageItemCount: number,
): PagedItems<Item> {
  const { t } = useTranslation();
  const [itemLimit, setItemLimit] = useState(initialItemCount);
  // The control would take the place of the one item that it hides.
  if (items.length <= itemLimit + 1) return { visibleItems: items, nextPageProps: null };

  const count = Math.min(pageItemCount, items.length - itemLimit);
  return {
    visibleItems: items.slice(0, itemLimit),
    nextPageProps: {
      label: t('archive.showMore', { count }),
      onPress: () => setItemLimit(itemLimit + count),
    },
  };
}
