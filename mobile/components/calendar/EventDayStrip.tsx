import { getDateRange, spansWholeDay } from '@daycomb/core/calendar';
import { toLocalDate } from '@daycomb/core/time';
import { useEntries } from '@/stores/calendar/entries';
import { useLocale } from '@/stores/clock';
import { DayStrip, type StripRange } from './DayStrip';

type Props = {
  range: StripRange;
  /** The key of the entry that `range` stands for, so that it is not drawn twice. */
  entryKey?: string;
};

/** One event in colour, over the rest of its day. */
export function EventDayStrip({ range, entryKey }: Props) {
  const { zone } = useLocale();
  const date = toLocalDate(range.start, zone);
  const otherRanges = useEntries(getDateRange(date, date, zone))
    .filter((entry) => entry.key !== entryKey && !spansWholeDay(entry))
    .map(({ start, end }) => ({ start, end }));
  return <DayStrip date={date} ranges={[...otherRanges, range]} />;
}
