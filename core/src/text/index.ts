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
const ACCENTS_AND_SPECIAL_LETTERS = /[\u0300-\u036f]|[ßæœøđłıς]/g;

/** Removes case and accents, so that "Zoë" matches "zoe". */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_SPECIAL_LETTERS, (character) => BASE_LETTERS[character] ?? '');
}

/**
 * Returns a search for the items that contain every word of a query, in order; failing that, for
 * its fuzzy matches. The items' text is normalised once, at the first query.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let candidates: { item: Item; text: string }[] | undefined;
  return (query) => {
    const words = normalizeText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;

    candidates ??= items.map((item) => ({ item, text: normalizeText(getText(item)) }));
    const exactMatches = candidates.filter(({ text }) =>
      words.every((word) => text.includes(word)),
    );
    const matches =
      exactMatches.length > 0
        ? exactMatches
        : new FuzzySearch(candidates, ['text'], { sort: true }).search(words.join(''));
    return matches.map(({ item }) => item);
  };
}

export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  return createSearch(items, getText)(query);
}
