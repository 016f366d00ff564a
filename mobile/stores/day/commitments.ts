import type { CalendarEntry, TimeRange } from '@daycomb/core/calendar';
import { selectCommitments } from '@daycomb/core/day';
import { useCallback } from 'react';
import { useEntries } from '../calendar/entries';
import { useRecords } from '../records';

/** The entries in the range that occupy the user, in order of start. */
export function useCommitments({ start, end }: TimeRange): CalendarEntry[] {
  const entries = useEntries({ start, end });
  return useRecords(
    useCallback(
      (records) => selectCommitments(records, entries, { start, end }),
      [entries, start, end],
    ),
  );
}
