/** An `index` past the end of `items` continues from the start. */
export function selectCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
