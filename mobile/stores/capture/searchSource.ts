import type { SearchGroup } from '@daycomb/core/capture';
import { normalizeText } from '@daycomb/core/text';
import type capture from '@/locales/en/capture.json';
import { yieldToEventLoop } from '@/services/scheduling';

const ITEMS_PER_BATCH = 2000;

export type SearchGroupName = keyof typeof capture.search.groups;

type OptionalText = string | null | undefined | false;

export interface SearchResult {
  id: string;
  /** Called only for the rows on screen. */
  describe(): { title: string; details: OptionalText[]; link: string };
}

interface SearchSource<Item> {
  listItems(): Item[] | Promise<Item[]>;
  getTexts(item: Item): OptionalText[];
  /** Lower comes first. */
  getRank(item: Item): number;
  describe(item: Item): ReturnType<SearchResult['describe']>;
}

/** Returns a function that indexes the source in batches, so that typing is never blocked. */
export function defineSearchSource<Item extends { id: string }>(
  name: SearchGroupName,
  { listItems, getTexts, getRank, describe }: SearchSource<Item>,
): () => Promise<SearchGroup<SearchGroupName, SearchResult>> {
  return async () => {
    const candidates = [];
    for (const item of await listItems()) {
      candidates.push({
        item: { id: item.id, describe: () => describe(item) },
        text: normalizeText(getTexts(item).filter(Boolean).join(' ')),
        rank: getRank(item),
      });
      if (candidates.length % ITEMS_PER_BATCH === 0) await yieldToEventLoop();
    }
    return { name, candidates: candidates.sort((first, second) => first.rank - second.rank) };
  };
}
