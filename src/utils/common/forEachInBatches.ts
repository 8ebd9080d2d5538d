import {
  createProgressCounter,
  isYieldDue,
  type TaskControl,
  yieldToEventLoop,
} from './taskControl';

/** Yields to the event loop after each time slice, so that progress and Cancel work. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  control: TaskControl,
  processItem: (item: Item) => void,
): Promise<void> {
  const reportItemProgress = createProgressCounter(control, items.length);
  for (const item of items) {
    if (isYieldDue()) await yieldToEventLoop(control);
    processItem(item);
    reportItemProgress(1);
  }
}
