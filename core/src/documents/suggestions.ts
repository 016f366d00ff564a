import { sortBy } from '../collections';
import { normalizeText } from '../text';
import type { BusinessDocument, DocumentLine } from './document';
import { convertUnitPrice } from './totals';

const MAX_SUGGESTION_COUNT = 3;

export interface PastLine {
  line: DocumentLine;
  document: BusinessDocument;
  searchText: string;
}

/** The latest use of each description, newest first. Discounts and billed hours are left out. */
export function listPastLines(documents: readonly BusinessDocument[]): PastLine[] {
  const latestUses = new Map<string, Omit<PastLine, 'searchText'>>();
  for (const document of documents) {
    for (const line of document.lines) {
      const latestCreatedAt = latestUses.get(line.description)?.document.createdAt ?? '';
      if (line.unitPrice >= 0 && !line.timeEntryIds && document.createdAt > latestCreatedAt) {
        latestUses.set(line.description, { line, document });
      }
    }
  }
  return sortBy([...latestUses.values()], ({ document }) => document.createdAt)
    .reverse()
    .map((use) => ({ ...use, searchText: normalizeText(use.line.description) }));
}

function toSuggestion({ line, document }: PastLine, pricesIncludeTax: boolean): DocumentLine {
  const unitPrice = convertUnitPrice(line, document.pricesIncludeTax, pricesIncludeTax);
  return { ...line, qty: 1, unitPrice };
}

/** Past lines that contain every word of `query`, priced with or without tax as asked. */
export function suggestLines(
  pastLines: readonly PastLine[],
  query: string,
  pricesIncludeTax: boolean,
): DocumentLine[] {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) return [];
  return pastLines
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((pastLine) => toSuggestion(pastLine, pricesIncludeTax));
}
