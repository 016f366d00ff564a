/** Returns the value at `key`, first storing the result of `createValue` if there is none. */
export function getOrCreate<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

/** `Map.groupBy`, which neither Node 20 nor Hermes provides. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}

type SortKey = string | number;

function compareKeys(firstKeys: SortKey[], secondKeys: SortKey[]): number {
  // An iterator here would be allocated for every comparison.
  for (let index = 0; index < firstKeys.length; index++) {
    const firstKey = firstKeys[index] ?? '';
    const secondKey = secondKeys[index] ?? '';
    if (firstKey !== secondKey) return firstKey < secondKey ? -1 : 1;
  }
  return 0;
}

/** A sorted copy, ascending by each key in turn. Every key is computed once per item. */
export function sortBy<Item>(
  items: readonly Item[],
  ...getKeys: ((item: Item) => SortKey)[]
): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys.map((getKey) => getKey(item)) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item);
}

/** Whether the lists hold the same objects in the same order. */
export function areListsIdentical(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** A copy of `items` with `item` removed if it was present, and appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
