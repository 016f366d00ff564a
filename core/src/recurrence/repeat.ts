import { addDays, getWeekday, type LocalDate } from '../time';
import { formatRule, getRuleUntil, parseRule, toCompactTime, type RuleParts } from './rule';

export const REPEAT_FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

/** For a start on Friday 26 March: the 26th, the fourth Friday, or the last Friday. */
export type MonthlyMode = 'date' | 'nthWeekday' | 'lastWeekday';

/** The subset of RRULE that users can edit. Days of the month come from the start date. */
export interface Repeat {
  frequency: RepeatFrequency;
  interval: number;
  /** Weekly only; 0 is Sunday. Empty means the weekday of the start date. */
  weekdays: number[];
  monthlyMode: MonthlyMode;
  /** The last date, inclusive. At most one of `until` and `count` is set. */
  until: LocalDate | null;
  count: number | null;
}

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const MONTH_END_DAYS = [28, 29, 30, 31];

export function createRepeat(frequency: RepeatFrequency, options: Partial<Repeat> = {}): Repeat {
  const defaults = { interval: 1, weekdays: [], until: null, count: null };
  return { frequency, monthlyMode: 'date', ...defaults, ...options };
}

/** 1 if `date` is the first of its weekday in the month, and so on up to 5. */
export function getWeekdayOrdinal(date: LocalDate): number {
  return Math.ceil(Number(date.slice(8)) / 7);
}

/** The monthly modes whose rule matches `startDate`. */
export function listMonthlyModes(startDate: LocalDate): MonthlyMode[] {
  const modes: MonthlyMode[] = ['date'];
  if (getWeekdayOrdinal(startDate) <= 4) modes.push('nthWeekday');
  if (getWeekdayOrdinal(addDays(startDate, 7)) === 1) modes.push('lastWeekday');
  return modes;
}

/** A day that some months lack falls back to the last day of those months. */
function getMonthDayParts(startDate: LocalDate): RuleParts {
  const day = Number(startDate.slice(8));
  if (day <= 28) return { BYMONTHDAY: String(day) };
  return { BYMONTHDAY: MONTH_END_DAYS.filter((value) => value <= day).join(), BYSETPOS: '-1' };
}

function getPatternParts(repeat: Repeat, startDate: LocalDate): RuleParts {
  const startWeekday = getWeekday(startDate);
  if (repeat.frequency === 'weekly') {
    const weekdays = repeat.weekdays.length > 0 ? repeat.weekdays : [startWeekday];
    return { BYDAY: WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday)).join() };
  }
  if (repeat.frequency === 'monthly') {
    if (repeat.monthlyMode === 'date') return getMonthDayParts(startDate);
    const ordinal = repeat.monthlyMode === 'lastWeekday' ? -1 : getWeekdayOrdinal(startDate);
    return { BYDAY: `${ordinal}${WEEKDAY_CODES[startWeekday]}` };
  }
  const isYearlyLeapDay = repeat.frequency === 'yearly' && startDate.endsWith('02-29');
  return isYearlyLeapDay ? { BYMONTH: '2', ...getMonthDayParts(startDate) } : {};
}

export function convertRepeatToRule(repeat: Repeat, startDate: LocalDate): string {
  return formatRule({
    FREQ: repeat.frequency.toUpperCase(),
    INTERVAL: repeat.interval > 1 ? String(repeat.interval) : undefined,
    ...getPatternParts(repeat, startDate),
    UNTIL: repeat.until ? toCompactTime(repeat.until) : undefined,
    COUNT: repeat.count && !repeat.until ? String(repeat.count) : undefined,
  });
}

/** Returns null for a rule that `Repeat` cannot express without changing its meaning. */
export function convertRuleToRepeat(rrule: string, startDate: LocalDate): Repeat | null {
  const { FREQ, INTERVAL = '1', COUNT, UNTIL, WKST = 'MO', ...pattern } = parseRule(rrule);
  const frequency = REPEAT_FREQUENCIES.find((name) => name.toUpperCase() === FREQ);
  if (!frequency) return null;
  const repeat = createRepeat(frequency, {
    interval: Number(INTERVAL),
    until: UNTIL ? (getRuleUntil(rrule)?.slice(0, 10) ?? null) : null,
    count: COUNT ? Number(COUNT) : null,
  });

  // Parts that RFC 5545 takes from the start date are made explicit, to compare like with like.
  if (frequency === 'monthly' && !pattern.BYDAY) {
    pattern.BYMONTHDAY ??= String(Number(startDate.slice(8)));
  }
  if (frequency === 'weekly') {
    const weekdays = pattern.BYDAY?.split(',').map((code) => WEEKDAY_CODES.indexOf(code));
    repeat.weekdays = weekdays?.sort() ?? [getWeekday(startDate)];
    pattern.BYDAY = repeat.weekdays.map((weekday) => WEEKDAY_CODES[weekday]).join();
    const dependsOnWeekStart = repeat.interval > 1 && repeat.weekdays.length > 1;
    if (repeat.weekdays.includes(-1) || (dependsOnWeekStart && WKST !== 'MO')) return null;
  }

  const candidates = listMonthlyModes(startDate).map((monthlyMode) => ({ ...repeat, monthlyMode }));
  const match = candidates.find((candidate) => {
    const expectedPattern = getPatternParts(candidate, startDate);
    const names = Object.keys({ ...pattern, ...expectedPattern });
    return names.every((name) => pattern[name] === expectedPattern[name]);
  });
  return match ?? null;
}

/** Adapts a rule to a moved start: "every Tuesday" moved to a Wednesday is "every Wednesday". */
export function moveRule(rrule: string, fromDate: LocalDate, toDate: LocalDate): string {
  const repeat = fromDate === toDate ? null : convertRuleToRepeat(rrule, fromDate);
  if (!repeat) return rrule;

  const [fromWeekday, toWeekday] = [getWeekday(fromDate), getWeekday(toDate)];
  if (!repeat.weekdays.includes(toWeekday)) {
    repeat.weekdays = repeat.weekdays.map((day) => (day === fromWeekday ? toWeekday : day));
  }
  if (!listMonthlyModes(toDate).includes(repeat.monthlyMode)) {
    repeat.monthlyMode = repeat.monthlyMode === 'nthWeekday' ? 'lastWeekday' : 'nthWeekday';
  }
  return convertRepeatToRule(repeat, toDate);
}
