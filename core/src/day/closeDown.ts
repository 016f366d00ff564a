import { jobKind, type Job } from '../business';
import type { CalendarEntry, TimeRange } from '../calendar';
import { sortBy } from '../collections';
import { hasInvoice, isOverdue, type BusinessDocument } from '../documents';
import { getHabitDay, type Habit } from '../habits';
import type { RecordReader } from '../records';
import { addMinutes, MINUTES_PER_DAY, toLocalDate, toLocalTime } from '../time';
import type { Instant, LocalDate } from '../time';
import { selectTrips } from '../travel';

const EVENING_START_TIME = '18:00';
/** A job that is never going to be invoiced leaves the list after this many days. */
const UNINVOICED_DAY_COUNT = 30;
const REMINDER_INTERVAL_DAYS = 7;

function subtractDays(instant: Instant, dayCount: number): Instant {
  return addMinutes(instant, -dayCount * MINUTES_PER_DAY);
}

export function isEvening(now: Instant, zone: string): boolean {
  return toLocalTime(now, zone) >= EVENING_START_TIME;
}

/** Most recently completed first. A draft counts as an invoice; a void one does not. */
export function listUninvoicedJobs(records: RecordReader, businessId: string, now: Instant): Job[] {
  const earliestClosedAt = subtractDays(now, UNINVOICED_DAY_COUNT);
  const jobs = records
    .listBy(jobKind, 'status', 'completed')
    .filter((job) => job.businessId === businessId && (job.closedAt ?? now) >= earliestClosedAt)
    .filter(({ id }) => !hasInvoice(records, id));
  return sortBy(jobs, ({ closedAt }) => closedAt ?? now).reverse();
}

/** Whether `invoice` is overdue, with no reminder in the last `REMINDER_INTERVAL_DAYS`. */
export function needsReminder(
  invoice: BusinessDocument,
  now: Instant,
  businessZone: string,
): boolean {
  const { mail } = invoice;
  const isReminded =
    mail?.isReminder &&
    mail.status !== 'failed' &&
    mail.requestedAt > subtractDays(now, REMINDER_INTERVAL_DAYS);
  return !isReminded && isOverdue(invoice, toLocalDate(now, businessZone));
}

export function selectUntickedHabits(
  records: RecordReader,
  habits: Habit[],
  date: LocalDate,
): Habit[] {
  return habits.filter((habit) => getHabitDay(records, habit, date).status === 'pending');
}

/** The first trip among the sorted `entries` that starts in `day`. */
export function findFirstTrip(
  entries: CalendarEntry[],
  day: TimeRange,
  now: Instant,
): CalendarEntry | undefined {
  return selectTrips(entries, now).find(({ start }) => start >= day.start && start < day.end);
}
