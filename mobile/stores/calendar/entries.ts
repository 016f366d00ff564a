import { compareEntries, type CalendarEntry, type TimeRange } from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback } from 'react';
import { create } from 'zustand';
import { useLocale } from '../clock';
import { useRecords } from '../records';
import { getFeatures } from '../runtime';

/** What every feature shows in `range`, in order of start. */
export function listEntries(
  records: RecordReader,
  range: TimeRange,
  zone: string,
): CalendarEntry[] {
  return getFeatures()
    .flatMap((feature) => feature.listEntries?.(records, range, zone) ?? [])
    .sort(compareEntries);
}

const useEntryQuery = create(() => ({ listEntries }));

/** Makes every `useEntries` list again. For a source whose data is not in the synced records. */
export function invalidateEntries(): void {
  useEntryQuery.setState({ listEntries }, true);
}

export function useEntries({ start, end }: TimeRange): CalendarEntry[] {
  const zone = useLocale((locale) => locale.zone);
  const query = useEntryQuery();
  return useRecords(
    useCallback(
      (records: RecordReader) => query.listEntries(records, { start, end }, zone),
      [query, start, end, zone],
    ),
  );
}
