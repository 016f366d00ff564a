import {
  alignDateToRule,
  convertRepeatToRule,
  findRepeatPhrase,
  createRepeat,
  findNextRuleStart,
  setRuleUntil,
  type Repeat,
} from '../../recurrence';
import {
  combineDateAndTime,
  getWeekday,
  isValidZone,
  listDates,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from '../../time';
import type { DateReader } from './dates';
import type { ReadOptions, RowChanges } from './row';
import { acceptRule, NO_SCHEDULE, type TodoSchedule } from './todoDraft';

const MAX_REPEAT_TEXT_LENGTH = 150;
const EVERY_PATTERN = /^ev(?:ery)?!? /i;
const CLAUSE_PATTERN = / (at|@|starting(?: on)?|from|until|ending(?: on)?) /i;
const BARE_TIME_PATTERN = / (?:at |@ )?(\d\d?(?::\d\d)? ?[ap]m|\d\d?:\d\d)\b/i;
const MONTH_DAY_PATTERN =
  /^every (?:month on the )?(?:([1-9]|[12]\d|3[01])(?:st|nd|rd|th)?|last day)$/i;
const NTH_WEEKDAY_PATTERN =
  /^every (?:([1-4])(?:st|nd|rd|th)|last) (su|mo|tu|we|th|fr|sa)[nedurit](?:[a-z]{0,3}day)?$/i;

/** A rule without its end, and the date of its first occurrence. */
interface Series {
  rrule: string;
  dueDate: LocalDate;
  /** True if the text does not fix the dates, as in "every week" or "every other Monday". */
  dependsOnStart?: boolean;
}

/** Splits "every week at 9am starting 3 May until 1 Aug" into its parts. */
function splitClauses(text: string) {
  const [pattern = '', ...parts] = text
    .replace(EVERY_PATTERN, 'every ')
    .replace(BARE_TIME_PATTERN, ' at $1')
    .split(CLAUSE_PATTERN);

  function findClause(keyword: RegExp) {
    return parts.find((_, index) => index % 2 === 1 && keyword.test(parts[index - 1] ?? ''));
  }

  return {
    pattern,
    time: findClause(/^(at|@)/i),
    start: findClause(/^(starting|from)/i),
    end: findClause(/^(until|ending)/i),
  };
}

function alignSeries(rrule: string, startDate: LocalDate): Series {
  return { rrule, dueDate: alignDateToRule(rrule, startDate) };
}

function convertRepeat(repeat: Repeat, startDate: LocalDate): Series {
  function isRepeatDay(date: LocalDate) {
    return repeat.weekdays.includes(getWeekday(date));
  }

  const dueDate = listDates(startDate, 7).find(isRepeatDay) ?? startDate;
  const namesItsDays = repeat.frequency === 'daily' || repeat.weekdays.length > 0;
  const dependsOnStart = repeat.interval > 1 || !namesItsDays;
  return { rrule: convertRepeatToRule(repeat, dueDate), dueDate, dependsOnStart };
}

function parseSeries(pattern: string, startDate: LocalDate, dates: DateReader): Series | null {
  const phrase = findRepeatPhrase(pattern);
  if (phrase?.text === pattern) return convertRepeat(phrase.repeat, startDate);

  const [monthDayText, day = '31'] = MONTH_DAY_PATTERN.exec(pattern) ?? [];
  if (monthDayText) {
    // January has every day of the month, so it can stand for the start of the rule.
    const januaryDate = `2000-01-${day.padStart(2, '0')}`;
    return alignSeries(convertRepeatToRule(createRepeat('monthly'), januaryDate), startDate);
  }
  const [, ordinal = '-1', weekdayCode] = NTH_WEEKDAY_PATTERN.exec(pattern) ?? [];
  if (weekdayCode) {
    return alignSeries(`FREQ=MONTHLY;BYDAY=${ordinal}${weekdayCode.toUpperCase()}`, startDate);
  }
  const anniversary = dates.parseDate(pattern.replace(EVERY_PATTERN, ''));
  if (!anniversary?.isYearImplied) return null;
  const yearlyRule = convertRepeatToRule(createRepeat('yearly'), anniversary.date);
  const recurrence = { rrule: yearlyRule, start: `${anniversary.date}T00:00:00` };
  const nextStart = findNextRuleStart(recurrence, `${startDate}T00:00:00`);
  return nextStart ? { rrule: yearlyRule, dueDate: nextStart.slice(0, 10) } : null;
}

function readRepeat(text: string, today: LocalDate, dates: DateReader, changes: RowChanges) {
  const clauses = splitClauses(text);
  // Each is undefined if its clause is absent, and null if it is unreadable.
  const [start, end, time] = [
    clauses.start,
    clauses.end,
    clauses.time && `today at ${clauses.time}`,
  ].map((clause) => (clause === undefined ? undefined : dates.parseDate(clause, changes)));
  const isReadable = start !== null && end !== null && time !== null;
  const series = isReadable ? parseSeries(clauses.pattern, start?.date ?? today, dates) : null;
  const fullRule = series && (end ? setRuleUntil(series.rrule, end.date) : series.rrule);
  const rrule = acceptRule(fullRule, text, changes);
  if (!series || !rrule) return NO_SCHEDULE;

  if (text.includes('!'))
    changes.addReason('It repeats from its due date, not from when it is done.');
  if (!start && series.dependsOnStart) {
    changes.addReason(
      `The file has no next date for its repeat, so it starts on ${series.dueDate}.`,
    );
  }
  return { dueDate: series.dueDate, reminderTime: time?.time ?? null, rrule };
}

/** Reads Todoist's DATE, which is free text. `due.zone` is set for a time fixed to one zone. */
export function readTodoistSchedule(
  due: { text: string; zone: string },
  dates: DateReader,
  { now, zone }: ReadOptions,
  changes: RowChanges,
): TodoSchedule {
  const isRepeating = EVERY_PATTERN.test(due.text) || findRepeatPhrase(due.text)?.index === 0;
  if (isRepeating && due.text.length <= MAX_REPEAT_TEXT_LENGTH) {
    return readRepeat(due.text, toLocalDate(now, zone), dates, changes);
  }
  const parsed = dates.readDate('Due date', due.text, changes);
  if (!parsed?.time) return { ...NO_SCHEDULE, dueDate: parsed?.date ?? null };

  const instant = parsed.hasOffset
    ? parsed.instant
    : combineDateAndTime(parsed.date, parsed.time, isValidZone(due.zone) ? due.zone : zone);
  return {
    dueDate: toLocalDate(instant, zone),
    reminderTime: toLocalTime(instant, zone),
    rrule: null,
  };
}
