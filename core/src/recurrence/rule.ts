import { toLocalDateTime, type LocalDate, type LocalDateTime } from '../time';

/** The parts of an RFC 5545 RRULE value by name, such as `{ FREQ: 'WEEKLY', BYDAY: 'TU,TH' }`. */
export type RuleParts = Record<string, string | undefined>;

const COMPACT_TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)Z?)?$/;

export function parseRule(rrule: string): RuleParts {
  const parts = rrule.split(';').filter(Boolean);
  return Object.fromEntries(parts.map((part) => part.split('=')));
}

export function formatRule(parts: RuleParts): string {
  return Object.entries(parts)
    .flatMap(([name, value]) => (value ? [`${name}=${value}`] : []))
    .join(';');
}

/** Converts a date, a local time or an instant to iCalendar's form, such as `20270331T090000`. */
export function toCompactTime(time: string): string {
  return time.replace(/[-:]|\.\d+/g, '');
}

/** The rule's inclusive UNTIL as wall time. A date includes its whole day. */
export function getRuleUntil(rrule: string): LocalDateTime | null {
  const match = COMPACT_TIME_PATTERN.exec(parseRule(rrule).UNTIL ?? '');
  if (!match) return null;
  const [, year, month, day, hour = '23', minute = '59', second = '59'] = match;
  return `${year}-${month}-${day}T${hour}:${minute}:${second}`;
}

/** Rules are expanded as wall time, so an UNTIL in UTC is converted to `zone` before storing. */
export function localizeRule(rrule: string, zone: string): string {
  const parts = parseRule(rrule);
  if (!parts.UNTIL?.endsWith('Z')) return rrule;
  // Some producers write year 9999 for an endless rule, which a positive offset would overflow.
  if (parts.UNTIL.startsWith('9999')) return formatRule({ ...parts, UNTIL: undefined });
  const until = toLocalDateTime(`${getRuleUntil(rrule)}Z`, zone);
  return formatRule({ ...parts, UNTIL: toCompactTime(until) });
}

/** Replaces the rule's end with `lastDate`, inclusive. */
export function setRuleUntil(rrule: string, lastDate: LocalDate): string {
  return formatRule({ ...parseRule(rrule), COUNT: undefined, UNTIL: toCompactTime(lastDate) });
}
