import { setImmediate } from 'node:timers/promises';

/** Another request waits for up to one slice at each of its database round trips. */
const SLICE_DURATION_MS = 0.5;

/** Calls `processItem` for each item, yielding to the event loop so that other requests proceed. */
export async function processInSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
): Promise<void> {
  let sliceStart = performance.now();
  for (const item of items) {
    processItem(item);
    if (performance.now() - sliceStart > SLICE_DURATION_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
  }
}
