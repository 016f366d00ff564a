import { processInSlices } from '../../slices';

/** Drains a lazy iterable without blocking the event loop. */
export async function collectInSlices<Item>(items: Iterable<Item>): Promise<Item[]> {
  const collectedItems: Item[] = [];
  await processInSlices(items, (item) => collectedItems.push(item));
  return collectedItems;
}
