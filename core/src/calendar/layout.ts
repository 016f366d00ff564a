import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  MINUTES_PER_DAY,
  toLocalTime,
  type Instant,
  type LocalDate,
} from '../time';
import {
  compareEntries,
  getCoveredDates,
  getDateRange,
  isInRange,
  type CalendarEntry,
  type TimeRange,
} from './entry';

/** A shorter entry is drawn at this length, so it is laid out at this length too. */
const MIN_BLOCK_MINUTES = 30;

/** Wall-clock minutes from midnight. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** The position of a timed entry in one day's column. */
export interface EntryBlock extends MinuteRange {
  entry: CalendarEntry;
  columnIndex: number;
  columnCount: number;
}

/** The position of an entry drawn as a bar across a row of days. */
export interface EntryBar {
  entry: CalendarEntry;
  firstDayIndex: number;
  lastDayIndex: number;
  rowIndex: number;
}

/** Whether `entry` belongs in the all-day row instead of the hour grid. */
export function spansWholeDay(entry: CalendarEntry): boolean {
  return entry.allDay || countMinutesBetween(entry.start, entry.end) >= MINUTES_PER_DAY;
}

export function getMinuteOfDay(instant: Instant, zone: string): number {
  const time = toLocalTime(instant, zone);
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The part of `range` that falls in `day`. */
export function clipToDay(range: TimeRange, day: TimeRange, zone: string): MinuteRange {
  const startMinute = range.start < day.start ? 0 : getMinuteOfDay(range.start, zone);
  const endMinute = range.end >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(range.end, zone);
  return { startMinute, endMinute: Math.max(startMinute, endMinute) };
}

/** Returns the index of the first track that is free at `start`, and occupies it until `end`. */
function allocateTrack(trackEnds: number[], start: number, end: number): number {
  const freeIndex = trackEnds.findIndex((trackEnd) => trackEnd <= start);
  const index = freeIndex === -1 ? trackEnds.length : freeIndex;
  trackEnds[index] = end;
  return index;
}

/** Positions the timed entries of `date` so that overlapping ones stand side by side. */
export function layOutBlocks(
  entries: CalendarEntry[],
  date: LocalDate,
  zone: string,
): EntryBlock[] {
  const day = getDateRange(date, date, zone);
  const segments = entries
    .filter((entry) => isInRange(entry, day) && !spansWholeDay(entry))
    .map((entry) => {
      const clipped = clipToDay(entry, day, zone);
      const startMinute = Math.min(clipped.startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
      const endMinute = Math.max(clipped.endMinute, startMinute + MIN_BLOCK_MINUTES);
      return { entry, startMinute, endMinute };
    })
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || compareEntries(first.entry, second.entry),
    );

  // Transitively overlapping segments share one `columnEnds` array, whose length is their count.
  let columnEnds: number[] = [];
  const allocations = segments.map((segment) => {
    if (columnEnds.every((end) => end <= segment.startMinute)) columnEnds = [];
    const columnIndex = allocateTrack(columnEnds, segment.startMinute, segment.endMinute);
    return { segment, columnIndex, columns: columnEnds };
  });
  return allocations.map(({ segment, columnIndex, columns }) => ({
    ...segment,
    columnIndex,
    columnCount: columns.length,
  }));
}

/** Stacks `entries` as bars over the `dayCount` days from `firstDate`. */
export function layOutBars(
  entries: CalendarEntry[],
  firstDate: LocalDate,
  dayCount: number,
  zone: string,
): EntryBar[] {
  const range = getDateRange(firstDate, addDays(firstDate, dayCount - 1), zone);
  const rowEnds: number[] = [];
  return entries
    .filter((entry) => isInRange(entry, range))
    .sort(compareEntries)
    .map((entry) => {
      const dates = getCoveredDates(entry, zone);
      const firstDayIndex = Math.max(0, countDaysBetween(firstDate, dates.firstDate));
      const lastDayIndex = Math.min(dayCount - 1, countDaysBetween(firstDate, dates.lastDate));
      const rowIndex = allocateTrack(rowEnds, firstDayIndex, lastDayIndex + 1);
      return { entry, firstDayIndex, lastDayIndex, rowIndex };
    });
}
