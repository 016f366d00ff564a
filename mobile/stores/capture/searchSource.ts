import { createSearchGroup, type SearchGroup } from '@daycomb/core/capture';
import type capture from '@/locales/en/capture.json';
import { yieldToEventLoop } from '@/services/scheduling';

const ITEMS_PER_BATCH = 2000;

export type SearchGroupName = keyof typeof capture.search.groups;

type OptionalText = string | null | undefined | false;

export interface SearchResult {
  id: string;
  text: string;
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
    const results = [];
    for (const item of await listItems()) {
      results.push({
        id: item.id,
        text: getTexts(item).filter(Boolean).join(' '),
        rank: getRank(item),
        describe: () => describe(item),
      });
      if (results.length % ITEMS_PER_BATCH === 0) await yieldToEventLoop();
    }
    results.sort((first, second) => first.rank - second.rank);

    const group = createSearchGroup<SearchGroupName, SearchResult>(
      name,
      results,
      ({ text }) => text,
    );
    while (group.exactIndex.indexNextBatch()) await yieldToEventLoop();
    return group;
  };
}
