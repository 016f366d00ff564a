import { isBlankQuery, SearchIndex } from '../text';

/** A longer text contains the letters of almost any query, so only its start is matched fuzzily. */
const FUZZY_TEXT_LENGTH = 30;
const MAX_FUZZY_ITEM_COUNT = 2000;

/** One kind of record. */
export interface SearchGroup<Name, Item> {
  name: Name;
  exactIndex: SearchIndex<Item>;
  fuzzyIndex: SearchIndex<Item>;
}

export interface MatchGroup<Name, Item> {
  name: Name;
  items: readonly Item[];
}

/** `items` are in order of relevance. */
export function createSearchGroup<Name, Item>(
  name: Name,
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchGroup<Name, Item> {
  return {
    name,
    exactIndex: new SearchIndex(() => items, getText),
    fuzzyIndex: new SearchIndex(
      () => items.slice(0, MAX_FUZZY_ITEM_COUNT),
      (item) => getText(item).slice(0, FUZZY_TEXT_LENGTH),
    ),
  };
}

/** The groups with matches. Fuzzy matches are offered only if no group has an exact one. */
export function searchGroups<Name, Item>(
  groups: SearchGroup<Name, Item>[],
  query: string,
): MatchGroup<Name, Item>[] {
  if (isBlankQuery(query)) return [];

  function listMatchGroups(findMatches: (group: SearchGroup<Name, Item>) => readonly Item[]) {
    return groups
      .map((group) => ({ name: group.name, items: findMatches(group) }))
      .filter(({ items }) => items.length > 0);
  }

  const exactGroups = listMatchGroups(({ exactIndex }) => exactIndex.findExactMatches(query));
  if (exactGroups.length > 0) return exactGroups;
  return listMatchGroups(({ fuzzyIndex }) => fuzzyIndex.findFuzzyMatches(query));
}
