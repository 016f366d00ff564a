import type { RecordReader } from '@daycomb/core/records';
import { isBlankQuery, SearchIndex } from '@daycomb/core/text';
import { useCallback, useEffect, useMemo } from 'react';
import { repeatWhileIdle } from '@/services/scheduling';
import { useRecords } from './records';

/**
 * The items that match `query`, or undefined if it is blank. They are listed and indexed in idle
 * time, ahead of the first keystroke. `listItems` and `getText` must be stable.
 */
export function useListSearch<Item>(
  listItems: (records: RecordReader) => readonly Item[],
  getText: (item: Item, records: RecordReader) => string,
  query: string,
): readonly Item[] | undefined {
  const index = useRecords(
    useCallback(
      (records) =>
        new SearchIndex(
          () => listItems(records),
          (item) => getText(item, records),
        ),
      [listItems, getText],
    ),
  );
  useEffect(() => repeatWhileIdle(() => index.indexNextBatch()), [index]);
  return useMemo(
    () => (isBlankQuery(query) ? undefined : index.findMatches(query)),
    [index, query],
  );
}
