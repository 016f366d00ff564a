import { casual as dateParser } from 'chrono-node/en';
import { getOrCreate } from '../../collections';
import { addMinutes, getOffsetMinutes, type Instant, type LocalDate } from '../../time';
import type { ReadOptions, RowChanges } from './row';

const MAX_DATE_TEXT_LENGTH = 80;
const ISO_PATTERN =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ](\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))? ?(?:Z|([+-])(\d\d):?(\d\d))?)?$/i;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b/;
const NO_YEAR_PATTERN = /^\d\d?[-/.]\d\d?(\s|$)/;

export interface ParsedDate {
  /** As written, whatever the offset. */
  date: LocalDate;
  /** `HH:mm` as written, or null for a date alone. */
  time: string | null;
  /** A time without an offset is taken as UTC. */
  instant: Instant;
  hasOffset?: boolean;
  isYearImplied?: boolean;
}

function padNumber(value: string | number | null | undefined): string {
  return String(value ?? 0).padStart(2, '0');
}

function createParsedDate(date: LocalDate, time: string | null, offsetMinutes: number) {
  const wallTime = new Date(`${date}T${time ?? '00:00:00'}Z`);
  if (Number.isNaN(wallTime.getTime()) || !/^(19|2)/.test(date)) return null;
  // `Date` rolls 30 February over into March.
  if (!wallTime.toISOString().startsWith(date)) return null;
  const instant = addMinutes(wallTime.toISOString(), -offsetMinutes);
  return { date, time: time?.slice(0, 5) ?? null, instant };
}

function parseIsoMatch(match: RegExpExecArray): ParsedDate | null {
  const [, year, month, day, hour, minute, second, sign, offsetHour, offsetMinute] = match;
  const offsetMinutes = 60 * Number(offsetHour ?? 0) + Number(offsetMinute ?? 0);
  const parsed = createParsedDate(
    `${year}-${padNumber(month)}-${padNumber(day)}`,
    hour ? `${hour}:${minute}:${padNumber(second)}` : null,
    sign === '-' ? -offsetMinutes : offsetMinutes,
  );
  return parsed && { ...parsed, hasOffset: Boolean(sign) || /z$/i.test(match[0]) };
}

function parseEnglishDate(text: string, { now, zone }: ReadOptions): ParsedDate | null {
  const reference = { instant: new Date(now), timezone: getOffsetMinutes(zone, Date.parse(now)) };
  const [nearest] = dateParser.parse(text, reference);
  if (nearest?.text !== text || nearest.end) return null;

  // "4 Jan" may be overdue, so it takes the nearest year; "Monday" is always the coming one.
  const isWeekdayOnly = nearest.start.isCertain('weekday') && !nearest.start.isCertain('day');
  const [forward] = isWeekdayOnly ? dateParser.parse(text, reference, { forwardDate: true }) : [];
  const { start } = forward ?? nearest;
  const isRelative = /^(in|next) /i.test(text);
  if (!isWeekdayOnly && !isRelative && !start.isCertain('day')) return null;

  const date = [start.get('year'), start.get('month'), start.get('day')].map(padNumber).join('-');
  const time = [start.get('hour'), start.get('minute'), start.get('second')].map(padNumber);
  const parsed = createParsedDate(
    date,
    start.isCertain('hour') ? time.join(':') : null,
    start.isCertain('timezoneOffset') ? Number(start.get('timezoneOffset')) : 0,
  );
  const isYearImplied = !isWeekdayOnly && !isRelative && !start.isCertain('year');
  return parsed && { ...parsed, isYearImplied };
}

/**
 * Blocks for about 300 ms, which a first import would otherwise do. V8 compiles each of the
 * parser's patterns at its second use, and again for text outside Latin-1.
 */
export function compileDateParser(): void {
  for (const text of ['4 Jan at 9am', '4 Jan at 9am', '“4 Jan at 9am”']) dateParser.parse(text);
}

/** Undefined unless `text` has a number above 12 that can only be the day. */
function detectMonthFirst(text: string): boolean | undefined {
  const [, first, separator, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (Number(second) > 12) return true;
  return Number(first) > 12 || separator === '.' ? false : undefined;
}

/** Reads the dates of one file, as its app wrote them or as a spreadsheet saved them again. */
export class DateReader {
  private readonly isFileMonthFirst: boolean | undefined;
  private readonly englishDates = new Map<string, ParsedDate | null>();

  /** `dateTexts` are all of the file's dates, from which its day and month order is detected. */
  constructor(
    dateTexts: string[],
    private readonly options: ReadOptions,
  ) {
    const unambiguousText = dateTexts.find((text) => detectMonthFirst(text) !== undefined);
    this.isFileMonthFirst = detectMonthFirst(unambiguousText ?? '');
  }

  /** Returns null unless the whole of `text` is a date. A guess is reported to `changes`. */
  parseDate(text: string, changes?: RowChanges): ParsedDate | null {
    if (!text || text.length > MAX_DATE_TEXT_LENGTH || NO_YEAR_PATTERN.test(text)) return null;

    const [yearLastText, first, , second, year = ''] = YEAR_LAST_PATTERN.exec(text) ?? [];
    const detectedMonthFirst = detectMonthFirst(text) ?? this.isFileMonthFirst;
    const isMonthFirst = detectedMonthFirst ?? this.options.isMonthFirst;
    const monthAndDay = isMonthFirst ? [first, second] : [second, first];
    const isoDate = [year.padStart(4, '20'), ...monthAndDay.map(padNumber)].join('-');
    const parsed = this.parseUnambiguousDate(
      yearLastText ? text.replace(yearLastText, isoDate) : text,
    );

    const isOrderGuessed = first !== second && detectedMonthFirst === undefined;
    if (parsed && (isOrderGuessed || parsed.isYearImplied)) {
      changes?.addReason(`“${text}” could be more than one date, and is read as ${parsed.date}.`);
    }
    return parsed;
  }

  /** Like `parseDate`, but moves an unreadable `text` to the notes under `label`. */
  readDate(label: string, text: string, changes: RowChanges): ParsedDate | null {
    const parsed = this.parseDate(text, changes);
    if (text && !parsed) {
      changes.addReason(`${label} “${text.slice(0, MAX_DATE_TEXT_LENGTH)}” is not understood.`);
      changes.moveToNotes(label, text);
    }
    return parsed;
  }

  private parseUnambiguousDate(text: string): ParsedDate | null {
    const isoMatch = ISO_PATTERN.exec(text);
    if (isoMatch) return parseIsoMatch(isoMatch);
    return getOrCreate(this.englishDates, text, () => parseEnglishDate(text, this.options));
  }
}
