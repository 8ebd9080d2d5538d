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
  processItem: (item: Item) => unknown,
): Promise<void> {
  const reportItemProgress = createProgressCounter(control, items.length);
  for (const item of items) {
    if (isYieldDue()) await yieldToEventLoop(control);
    const outcome = processItem(item);
    // Awaiting every item would cost more than processing a typical one.
    if (outcome instanceof Promise) await outcome;
    reportItemProgress(1);
  }
}
