import { findExactMatches, findFuzzyMatches, splitQuery, type SearchCandidate } from '../text';

/** A longer text contains the letters of almost any query, so only its start is matched fuzzily. */
const FUZZY_TEXT_LENGTH = 30;
const MAX_FUZZY_CANDIDATE_COUNT = 2000;

/** One kind of record. `candidates` are in order of relevance. */
export interface SearchGroup<Name, Item> {
  name: Name;
  candidates: SearchCandidate<Item>[];
}

export interface MatchGroup<Name, Item> {
  name: Name;
  items: Item[];
}

/** The groups with matches. Fuzzy matches are offered only if no group has an exact one. */
export function searchGroups<Name, Item>(
  groups: SearchGroup<Name, Item>[],
  query: string,
): MatchGroup<Name, Item>[] {
  const words = splitQuery(query);
  if (words.length === 0) return [];

  function listMatchGroups(findMatches: (candidates: SearchCandidate<Item>[]) => Item[]) {
    return groups
      .map(({ name, candidates }) => ({ name, items: findMatches(candidates) }))
      .filter(({ items }) => items.length > 0);
  }

  const exactGroups = listMatchGroups((candidates) => findExactMatches(candidates, words));
  if (exactGroups.length > 0) return exactGroups;
  return listMatchGroups((candidates) => {
    const shortCandidates = candidates
      .slice(0, MAX_FUZZY_CANDIDATE_COUNT)
      .map(({ item, text }) => ({ item, text: text.slice(0, FUZZY_TEXT_LENGTH) }));
    return findFuzzyMatches(shortCandidates, words);
  });
}
