import FuzzySearch from 'fuzzy-search';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const ACCENTS_AND_SPECIAL_LETTERS = /[\u0300-\u036f]|[ßæœøđłıς]/g;

/** Removes case and accents, so that "Zoë" matches "zoe". */
export function normalizeText(text: string): string {
  // `normalize` is slow, and a search indexes thousands of texts at once.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_SPECIAL_LETTERS, (character) => BASE_LETTERS[character] ?? '');
}

/** An item with its normalised text. */
export interface SearchCandidate<Item> {
  item: Item;
  text: string;
}

export function splitQuery(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** The candidates that contain every one of `words`, in their original order. */
export function findExactMatches<Item>(
  candidates: SearchCandidate<Item>[],
  words: string[],
): Item[] {
  return candidates
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ item }) => item);
}

/** The candidates that contain the letters of `words` in order, best match first. */
export function findFuzzyMatches<Item>(
  candidates: SearchCandidate<Item>[],
  words: string[],
): Item[] {
  const search = new FuzzySearch(candidates, ['text'], { sort: true, caseSensitive: true });
  return search.search(words.join('')).map(({ item }) => item);
}

/** Returns a search that falls back to fuzzy matches. Text is normalised once, at the first query. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let candidates: SearchCandidate<Item>[] | undefined;
  return (query) => {
    const words = splitQuery(query);
    if (words.length === 0) return items;

    candidates ??= items.map((item) => ({ item, text: normalizeText(getText(item)) }));
    const exactMatches = findExactMatches(candidates, words);
    return exactMatches.length > 0 ? exactMatches : findFuzzyMatches(candidates, words);
  };
}

export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  return createSearch(items, getText)(query);
}
