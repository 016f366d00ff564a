import { getDateRange, isInRange, type TimeRange } from '../../calendar';
import { sortBy, sumBy } from '../../collections';
import { formatCsv } from '../../csv';
import type { RecordReader } from '../../records';
import { addDays, listDates, toLocalTime, type Instant, type LocalDate } from '../../time';
import { clientKind } from '../clients/client';
import { jobKind } from '../jobs/job';
import { getMemberName } from '../team/teamMember';
import { countWorkedMinutes, getEntryRange, type TimeEntry } from './timeEntry';

export const DAYS_PER_WEEK = 7;

/** The part of an entry that falls on one day. */
export interface TimesheetLine extends TimeRange {
  entry: TimeEntry;
  minuteCount: number;
}

export interface TimesheetDay {
  date: LocalDate;
  lines: TimesheetLine[];
  minuteCount: number;
}

export interface Timesheet {
  zone: string;
  days: TimesheetDay[];
  minuteCount: number;
}

/** Days are those of `zone`. An entry that crosses midnight is split between its days. */
export function buildTimesheet(
  entries: TimeEntry[],
  { weekStart, zone, now }: { weekStart: LocalDate; zone: string; now: Instant },
): Timesheet {
  const week = getDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1), zone);
  const weekEntries = sortBy(
    entries.filter((entry) => isInRange(getEntryRange(entry, now), week)),
    ({ startedAt }) => startedAt,
  );

  const days = listDates(weekStart, DAYS_PER_WEEK).map((date) => {
    const day = getDateRange(date, date, zone);
    const lines = weekEntries.flatMap((entry) => {
      const range = getEntryRange(entry, now);
      if (!isInRange(range, day)) return [];
      const start = range.start > day.start ? range.start : day.start;
      const end = range.end < day.end ? range.end : day.end;
      return { entry, start, end, minuteCount: countWorkedMinutes({ start, end }) };
    });
    return { date, lines, minuteCount: sumBy(lines, (line) => line.minuteCount) };
  });
  return { zone, days, minuteCount: sumBy(days, (day) => day.minuteCount) };
}

export function formatTimesheetCsv({ days, zone }: Timesheet, records: RecordReader): string {
  const rows = days.flatMap(({ date, lines }) =>
    lines.map(({ entry, start, end, minuteCount }) => {
      const job = records.get(jobKind, entry.jobId);
      const client = job && records.get(clientKind, job.clientId);
      return [
        getMemberName(records, entry.businessId, entry.userId),
        date,
        toLocalTime(start, zone),
        toLocalTime(end, zone),
        minuteCount,
        Number((minuteCount / 60).toFixed(2)),
        job?.title ?? null,
        client?.name ?? null,
      ];
    }),
  );
  return formatCsv(['Person', 'Date', 'Start', 'End', 'Minutes', 'Hours', 'Job', 'Client'], rows);
}
