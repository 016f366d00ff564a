import {
  casual as monthFirstParser,
  GB as dayFirstParser,
  type ParsedResult,
} from 'chrono-node/en';
import { alignDateToRule, convertRepeatToRule, findRepeatPhrase, type Repeat } from '../recurrence';
import {
  addDays,
  toLocalDateTime,
  type Instant,
  type LocalDate,
  type LocalDateTime,
} from '../time';

/** "At 3" means the afternoon, up to this hour. */
const LAST_AFTERNOON_HOUR = 6;
const TRAILING_CONNECTORS = /(?:[\s,@–-]|\b(?:on|at|by|from|for|due|starting|the)\b)+$/i;

type ParsedComponents = ParsedResult['start'];

export interface ScheduleContext {
  /** What "tomorrow" and "Friday" are relative to. */
  now: Instant;
  zone: string;
  isMonthFirst: boolean;
}

/** What a line of text says. Times are `HH:mm`; each part is null if the text omits it. */
export interface ParsedSchedule {
  title: string;
  date: LocalDate | null;
  time: string | null;
  endDate: LocalDate | null;
  endTime: string | null;
  rrule: string | null;
}

function hasDate(components: ParsedComponents): boolean {
  return components.isCertain('day') || components.isCertain('weekday');
}

function hasTime(components: ParsedComponents): boolean {
  return components.isCertain('hour');
}

/** The parser runs with wall time as UTC, so only a time with a stated zone needs converting. */
function toWallTime(components: ParsedComponents, zone: string): LocalDateTime {
  const hasOwnZone =
    components.isCertain('timezoneOffset') && !components.tags().has('result/relativeDateAndTime');
  return toLocalDateTime(components.date().toISOString(), hasOwnZone ? zone : 'UTC');
}

function readTime({ text }: ParsedResult, components: ParsedComponents, zone: string): string {
  const time = toWallTime(components, zone).slice(11, 16);
  const hour = Number(time.slice(0, 2));
  const isAmbiguous = !components.isCertain('meridiem') && !text.includes(time);
  return isAmbiguous && hour >= 1 && hour <= LAST_AFTERNOON_HOUR
    ? `${hour + 12}${time.slice(2)}`
    : time;
}

/** The parser can leave the end of "28 December to 2 January" in the year of its start. */
function readEndDate(end: ParsedComponents, startDate: LocalDate, zone: string): LocalDate {
  const endDate = toWallTime(end, zone).slice(0, 10);
  if (endDate >= startDate) return endDate;
  const monthStart = `${Number(startDate.slice(0, 4)) + 1}${endDate.slice(4, 8)}01`;
  return addDays(monthStart, Number(endDate.slice(8)) - 1);
}

function removePhrase(text: string, phrase: string | undefined): string {
  const index = phrase ? text.indexOf(phrase) : -1;
  if (!phrase || index < 0) return text;
  return text.slice(0, index).replace(TRAILING_CONNECTORS, '') + text.slice(index + phrase.length);
}

/** The series starts on the first matching day: "every other Tuesday" does not skip this one. */
function startSeries(repeat: Repeat, earliestDate: LocalDate) {
  const date = alignDateToRule(
    convertRepeatToRule({ ...repeat, interval: 1 }, earliestDate),
    earliestDate,
  );
  return { date, endDate: null, rrule: convertRepeatToRule(repeat, date) };
}

/** Reads English such as "Dentist Friday 3pm" or "Bins every other Tuesday". */
export function parseSchedule(
  text: string,
  { now, zone, isMonthFirst }: ScheduleContext,
): ParsedSchedule {
  const localNow = toLocalDateTime(now, zone);
  const today = localNow.slice(0, 10);
  const repeatPhrase = findRepeatPhrase(text);
  const remainingText = removePhrase(text, repeatPhrase?.text);
  const parser = isMonthFirst ? monthFirstParser : dayFirstParser;
  const results = parser
    .parse(remainingText, { instant: new Date(`${localNow}Z`), timezone: 0 }, { forwardDate: true })
    .filter(({ start }) => !start.tags().has('casualReference/now'));
  const dateResult = results.find(({ start }) => hasDate(start));
  const timeResult = results.find(({ start }) => hasTime(start));

  const time = timeResult ? readTime(timeResult, timeResult.start, zone) : null;
  const nextDateOfTime = time && (`${today}T${time}` > localNow ? today : addDays(today, 1));
  const date = dateResult ? toWallTime(dateResult.start, zone).slice(0, 10) : nextDateOfTime;
  const title = removePhrase(removePhrase(remainingText, dateResult?.text), timeResult?.text);
  return {
    title: title.replace(/\s+/g, ' ').replace(/^[\s,:–-]+|[\s,]+$/g, ''),
    date,
    time,
    endDate: dateResult?.end && date ? readEndDate(dateResult.end, date, zone) : null,
    endTime:
      timeResult?.end && hasTime(timeResult.end)
        ? readTime(timeResult, timeResult.end, zone)
        : null,
    rrule: null,
    ...(repeatPhrase && startSeries(repeatPhrase.repeat, date ?? today)),
  };
}
