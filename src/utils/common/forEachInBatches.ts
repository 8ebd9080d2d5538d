import { createProgressCounter, type TaskControl, yieldToEventLoop } from './taskControl';

const BATCH_SIZE = 250;

/** Yields to the event loop before each batch, so that progress and Cancel work. */
export async function forEachInBatches<Item>(
  items: Item[],
  control: TaskControl,
  processItem: (item: Item) => void,
): Promise<void> {
  const countProgress = createProgressCounter(control, items.length);
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await yieldToEventLoop(control);
    const batch = items.slice(start, start + BATCH_SIZE);
    batch.forEach((item) => processItem(item));
    countProgress(batch.length);
  }
}
