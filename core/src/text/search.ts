import FuzzySearch from 'fuzzy-search';
import { normalizeText } from './normalize';

const INDEX_BATCH_SIZE = 1000;

/** An item with its normalised text. */
interface Candidate<Item> {
  item: Item;
  text: string;
}

/** The candidates that contain every word of a normalised `query`. */
interface ExactResult<Item> {
  query: string;
  candidates: Candidate<Item>[];
  items: readonly Item[];
}

function normalizeQuery(query: string): string {
  return normalizeText(query).trim().replace(/\s+/g, ' ');
}

export function isBlankQuery(query: string): boolean {
  return normalizeQuery(query) === '';
}

/** `query` must start with `previous.query`. Keeps the identity of `items` if none is removed. */
function narrowResult<Item>(previous: ExactResult<Item>, query: string): ExactResult<Item> {
  const matchedWords = previous.query.split(' ');
  let { candidates } = previous;
  for (const word of query.split(' ')) {
    if (matchedWords.includes(word)) continue;
    candidates = candidates.filter(({ text }) => text.includes(word));
  }
  if (candidates.length === previous.candidates.length) return { ...previous, query };
  return { query, candidates, items: candidates.map(({ item }) => item) };
}

function hasSubsequence(text: string, letters: string): boolean {
  let textIndex = -1;
  for (let index = 0; index < letters.length; index++) {
    textIndex = text.indexOf(letters.charAt(index), textIndex + 1);
    if (textIndex === -1) return false;
  }
  return true;
}

/** Searches a fixed list. Items are listed and indexed at the first query, or by `indexNextBatch`. */
export class SearchIndex<Item> {
  /** Every item: the result of the empty query. */
  private fullResult?: ExactResult<Item>;
  /** The results of the last query and its prefixes, so that a keystroke narrows or reuses one. */
  private prefixResults: ExactResult<Item>[] = [];

  constructor(
    private readonly listItems: () => readonly Item[],
    private readonly getText: (item: Item) => string,
  ) {}

  /** Returns whether items remain to be indexed. */
  indexNextBatch(): boolean {
    const { items, candidates } = this.getFullResult();
    for (const item of items.slice(candidates.length, candidates.length + INDEX_BATCH_SIZE)) {
      candidates.push({ item, text: normalizeText(this.getText(item)) });
    }
    return candidates.length < items.length;
  }

  /** The exact matches, or the fuzzy ones if there are none. A blank query matches every item. */
  findMatches(query: string): readonly Item[] {
    if (isBlankQuery(query)) return this.getFullResult().items;
    const exactMatches = this.findExactMatches(query);
    return exactMatches.length > 0 ? exactMatches : this.findFuzzyMatches(query);
  }

  /** The items that contain every word of `rawQuery`, in their original order. */
  findExactMatches(rawQuery: string): readonly Item[] {
    const query = normalizeQuery(rawQuery);
    this.prefixResults = this.prefixResults.filter((result) => query.startsWith(result.query));
    const previousResult = this.prefixResults.at(-1) ?? this.indexAllItems();
    if (previousResult.query === query) return previousResult.items;

    const result = narrowResult(previousResult, query);
    this.prefixResults.push(result);
    return result.items;
  }

  /** The items that contain the letters of `query` in order, best match first. */
  findFuzzyMatches(query: string): readonly Item[] {
    const letters = normalizeQuery(query).replaceAll(' ', '');
    // The library allocates several arrays for each text, so it ranks only the texts that match.
    const matches = this.indexAllItems().candidates.filter(({ text }) =>
      hasSubsequence(text, letters),
    );
    const search = new FuzzySearch(matches, ['text'], { sort: true, caseSensitive: true });
    return search.search(letters).map(({ item }) => item);
  }

  private getFullResult(): ExactResult<Item> {
    this.fullResult ??= { query: '', candidates: [], items: this.listItems() };
    return this.fullResult;
  }

  private indexAllItems(): ExactResult<Item> {
    const fullResult = this.getFullResult();
    while (fullResult.candidates.length < fullResult.items.length) this.indexNextBatch();
    return fullResult;
  }
}

/** For a short list. A long one keeps a `SearchIndex` between keystrokes. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  return new SearchIndex(() => items, getText).findMatches(query);
}
