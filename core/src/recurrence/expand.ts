import Joi from 'joi';
import { RRuleTemporal } from 'rrule-temporal';
import { getOrCreate } from '../collections';
import type { LocalDate, LocalDateTime } from '../time';
import { formatRule, getRuleUntil, parseRule, toCompactTime } from './rule';

export const MAX_REPEAT_COUNT = 10_000;
export const MAX_REPEAT_INTERVAL = 999;
const MAX_RULE_LENGTH = 500;
const MAX_CACHED_RULE_COUNT = 5000;
const LATEST_TIME = '8999-12-31T23:59:59';
const RULE_PART_PATTERN =
  /^(FREQ|UNTIL|COUNT|INTERVAL|WKST|RSCALE|SKIP|BY(SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))=[A-Z0-9,+-]+$/;

/** A rule and its first occurrence, in wall time. `start` occurs even if the rule omits it. */
export interface Recurrence {
  rrule: string;
  start: LocalDateTime;
}

const compiledRules = new Map<string, RRuleTemporal>();

// Wall time is expanded as UTC, which needs no Intl and has no skipped or repeated hours.
function compileRule({ rrule, start }: Recurrence, includeDtstart = true): RRuleTemporal {
  if (compiledRules.size > MAX_CACHED_RULE_COUNT) compiledRules.clear();
  return getOrCreate(compiledRules, `${start} ${rrule} ${includeDtstart}`, () => {
    const until = getRuleUntil(rrule);
    const utcUntil = until ? `${toCompactTime(until < start ? start : until)}Z` : undefined;
    const utcRule = formatRule({ ...parseRule(rrule), UNTIL: utcUntil });
    const rruleString = `DTSTART:${toCompactTime(start)}Z\nRRULE:${utcRule}`;
    return new RRuleTemporal({ rruleString, includeDtstart });
  });
}

function toUtcDate(time: LocalDateTime): Date {
  return new Date(`${time}Z`);
}

function toWallTime({ epochMilliseconds }: { epochMilliseconds: number }): LocalDateTime {
  return new Date(epochMilliseconds).toISOString().slice(0, 19);
}

/** Returns null if `search` reaches the library's iteration limit, as for every 30 February. */
function runBoundedSearch<Result>(search: () => Result): Result | null {
  try {
    return search();
  } catch (error) {
    if (error instanceof Error && error.message.startsWith('Maximum ')) return null;
    throw error;
  }
}

/** The occurrences from `from` to `to`, both inclusive. */
export function listRuleStarts(
  recurrence: Recurrence,
  from: LocalDateTime,
  to: LocalDateTime,
): LocalDateTime[] {
  const rule = compileRule(recurrence);
  const matches = runBoundedSearch(() => rule.between(toUtcDate(from), toUtcDate(to), true));
  const starts = (matches ?? []).map(toWallTime).filter((start) => start !== recurrence.start);
  return from <= recurrence.start && recurrence.start <= to
    ? [recurrence.start, ...starts]
    : starts;
}

/** The first occurrence at or after `from`, or null if the rule has ended. */
export function findNextRuleStart(
  recurrence: Recurrence,
  from: LocalDateTime,
): LocalDateTime | null {
  if (from <= recurrence.start) return recurrence.start;
  const match = runBoundedSearch(() => compileRule(recurrence).next(toUtcDate(from), true));
  return match ? toWallTime(match) : null;
}

/** The first date from `date` on that `rrule` itself matches, or `date` if there is none. */
export function alignDateToRule(rrule: string, date: LocalDate): LocalDate {
  const start = `${date}T00:00:00`;
  const rule = compileRule({ rrule, start }, false);
  const match = runBoundedSearch(() => rule.next(toUtcDate(start), true));
  return match ? toWallTime(match).slice(0, 10) : date;
}

/** A time after which no occurrence starts, or null for an endless rule. */
export function findRuleEnd(recurrence: Recurrence): LocalDateTime | null {
  if (!parseRule(recurrence.rrule).COUNT) {
    const until = getRuleUntil(recurrence.rrule);
    return until && until <= LATEST_TIME ? until : null;
  }
  const match = runBoundedSearch(() => compileRule(recurrence).previous(toUtcDate(LATEST_TIME)));
  return match ? toWallTime(match) : null;
}

/** The rule that continues from the occurrence `from`: its COUNT omits the earlier occurrences. */
export function getRemainingRule(recurrence: Recurrence, from: LocalDateTime): string {
  const parts = parseRule(recurrence.rrule);
  if (!parts.COUNT) return recurrence.rrule;
  const elapsedCount = listRuleStarts(recurrence, recurrence.start, from).length - 1;
  return formatRule({ ...parts, COUNT: String(Math.max(1, Number(parts.COUNT) - elapsedCount)) });
}

/** Why `rrule` cannot be used, in the user's words, or null if it is valid. */
export function getRuleError(rrule: string): string | null {
  const syntaxError = 'The repeat rule could not be read.';
  const hasValidParts = rrule.split(';').every((part) => RULE_PART_PATTERN.test(part));
  if (rrule.length > MAX_RULE_LENGTH || !hasValidParts) return syntaxError;

  const { FREQ, UNTIL, COUNT, INTERVAL, RSCALE, BYHOUR, BYMINUTE, BYSECOND } = parseRule(rrule);
  if (!FREQ || (UNTIL && Number.isNaN(Date.parse(`${getRuleUntil(rrule)}Z`)))) return syntaxError;
  if (![COUNT, INTERVAL].every((value) => /^\d*$/.test(value ?? ''))) return syntaxError;
  const hasSeveralTimes = [BYHOUR, BYMINUTE, BYSECOND].some((value) => value?.includes(','));
  if (hasSeveralTimes || ['HOURLY', 'MINUTELY', 'SECONDLY'].includes(FREQ)) {
    return 'Repeats can be at most once a day.';
  }
  if (Number(COUNT) > MAX_REPEAT_COUNT) return 'Repeats can be counted up to 10,000 times.';
  if (Number(INTERVAL) > MAX_REPEAT_INTERVAL) return 'The gap between repeats is too long.';
  if (RSCALE && RSCALE !== 'GREGORIAN') return 'Repeats must follow the Gregorian calendar.';
  try {
    compileRule({ rrule, start: '1000-01-01T00:00:00' });
    return null;
  } catch {
    return syntaxError;
  }
}

export const rruleSchema = Joi.string()
  .uppercase()
  .replace(/^RRULE:|;$/g, '')
  .custom((rrule: string, helpers) => {
    const message = getRuleError(rrule);
    return message ? helpers.message({ custom: message }) : rrule;
  });
