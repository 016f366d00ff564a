import { habitDateSchema } from '../../habits';
import type { LocalDate } from '../../time';
import { DateReader } from './dates';
import { RowChanges, type ReadOptions } from './row';
import { toNameKey, type SheetRow } from './sheet';
import { normalizeCode } from './todoDraft';

/** `notNeeded` is a day that Loop filled in itself because the frequency was already met. */
type LoopMark = 'done' | 'notNeeded' | 'missed' | 'skipped' | 'unknown';

/** The names of the new layout and the numbers of the old one. */
const MARKS = new Map<string, LoopMark>([
  ['yes_manual', 'done'],
  ['2', 'done'],
  ['yes_auto', 'notNeeded'],
  ['1', 'notNeeded'],
  ['no', 'missed'],
  ['0', 'missed'],
  ['skip', 'skipped'],
  ['3', 'skipped'],
  ['-3', 'skipped'],
  ['unknown', 'unknown'],
  ['-1', 'unknown'],
  ['', 'unknown'],
]);
const AMOUNT_SCALE = 1000;

export interface LoopEntry {
  date: LocalDate;
  /** A number is the amount of a numerical habit. */
  value: LoopMark | number;
  hasNote: boolean;
  isDateAmbiguous: boolean;
}

/** The rows of a Checkmarks.csv, and the columns that belong to one habit. */
export interface LoopHistorySheet {
  rows: SheetRow[];
  dateIndex: number;
  valueIndex: number;
  /** -1 if there is no such column. */
  notesIndex: number;
}

function splitAtHeader(allRows: SheetRow[]) {
  const headerIndex = allRows.findIndex(({ cells }) => cells.some((cell) => /^date$/i.test(cell)));
  return { keys: allRows[headerIndex]?.cells.map(toNameKey), rows: allRows.slice(headerIndex + 1) };
}

/** For the file in a habit's own directory, which has no header in the old layout. */
export function selectOwnHistory(allRows: SheetRow[]): LoopHistorySheet | undefined {
  const { keys = ['date', 'value'], rows } = splitAtHeader(allRows);
  const valueIndex = keys.indexOf('value');
  if (valueIndex < 0) return undefined;
  return { rows, dateIndex: keys.indexOf('date'), valueIndex, notesIndex: keys.indexOf('notes') };
}

/** For the top-level file. A comma in a name can shift its header, so the order is used instead. */
export function selectCombinedHistory(
  allRows: SheetRow[],
  habitNames: string[],
  habitIndex: number,
): LoopHistorySheet | undefined {
  const { keys, rows } = splitAtHeader(allRows);
  if (!keys) return undefined;
  const valueIndex = habitNames.some((name) => name.includes(','))
    ? habitIndex + 1
    : keys.indexOf(toNameKey(habitNames[habitIndex] ?? ''));
  if (valueIndex < 0) return undefined;
  return { rows, dateIndex: keys.indexOf('date'), valueIndex, notesIndex: -1 };
}

function parseValue(text: string): LoopEntry['value'] | undefined {
  const code = normalizeCode(text);
  return MARKS.get(code) ?? (/^\d+$/.test(code) ? Number(code) / AMOUNT_SCALE : undefined);
}

/** Yields null for a row whose date or value is unreadable. */
export function* readLoopEntries(
  { rows, dateIndex, valueIndex, notesIndex }: LoopHistorySheet,
  options: ReadOptions,
): Generator<LoopEntry | null> {
  const dates = new DateReader(
    rows.map(({ cells }) => cells[dateIndex] ?? ''),
    options,
  );
  for (const { cells } of rows) {
    const changes = new RowChanges();
    const date = dates.parseDate(cells[dateIndex] ?? '', changes)?.date;
    const value = parseValue(cells[valueIndex] ?? '');
    const isValid = date && value !== undefined && !habitDateSchema.validate(date).error;
    const isDateAmbiguous = changes.reasons.length > 0;
    yield isValid ? { date, value, isDateAmbiguous, hasNote: Boolean(cells[notesIndex]) } : null;
  }
}
