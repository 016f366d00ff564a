import Papa from 'papaparse';
import { sortBy } from '../../collections';
import type { ImportSource } from '..';
import { isClientHeader, isKnownClientColumn } from './clientColumns';
import { readDaycombTodos } from './daycombTodos';
import { LOOP_REPETITIONS_COLUMN } from './loopHabits';
import type { ParsedRow, ReadOptions } from './row';
import { cleanCell, Header, ID_COLUMN, type ColumnSelector, type Sheet } from './sheet';
import { readTickTick } from './tickTick';
import type { TodoDraft } from './todoDraft';
import { readTodoist } from './todoist';

export const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_COLUMN_COUNT = 500;
const MAX_LABEL_LENGTH = 60;

export type TodoReader = (sheet: Sheet, options: ReadOptions) => Iterable<ParsedRow<TodoDraft>>;

export type SheetFormat = { source: ImportSource } & (
  { target: 'clients' } | { target: 'habits' } | { target: 'todos'; readTodos: TodoReader }
);

/** Each format, with the columns that identify it. */
const APP_FORMATS: (SheetFormat & { columns: ColumnSelector[] })[] = [
  {
    source: 'tickTick',
    target: 'todos',
    columns: ['listname', 'title', 'status'],
    readTodos: readTickTick,
  },
  { source: 'todoist', target: 'todos', columns: ['type', 'content'], readTodos: readTodoist },
  {
    source: 'daycomb',
    target: 'todos',
    columns: [ID_COLUMN, 'list', 'title'],
    readTodos: readDaycombTodos,
  },
  { source: 'loop', target: 'habits', columns: ['name', LOOP_REPETITIONS_COLUMN] },
  { source: 'daycomb', target: 'clients', columns: [ID_COLUMN, 'name', 'email', 'archived'] },
  { source: 'xero', target: 'clients', columns: ['contactname', /^(po|sa)addressline1$/] },
  {
    source: 'googleContacts',
    target: 'clients',
    columns: [/^(given|first)name$/, /^(groupmembership|labels)$/],
  },
];

export interface SheetLayout {
  format: SheetFormat;
  delimiter: string;
  header: Header;
  headerRowNumber: number;
}

function detectFormat(header: Header): SheetFormat | undefined {
  const appFormat = APP_FORMATS.find(({ columns }) => header.hasColumns(...columns));
  // Other files of an account export, such as jobs.csv, also have a client and an address.
  if (appFormat || header.hasColumns(ID_COLUMN)) return appFormat;
  return isClientHeader(header) ? { source: 'spreadsheet', target: 'clients' } : undefined;
}

/**
 * Finds the header in the start of a file. Each delimiter is tried, because title rows mislead the
 * parser's own guess. The row with the most known columns wins over a title such as "Customer".
 */
export function detectLayout(leadingText: string): SheetLayout | undefined {
  const layouts: SheetLayout[] = [];
  for (const delimiter of DELIMITERS) {
    const text = leadingText.replace(/\r\n?/g, '\n');
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of data.entries()) {
      if (cells.length > MAX_COLUMN_COUNT) continue;
      const header = new Header(cells.map((cell) => cleanCell(cell.slice(0, MAX_LABEL_LENGTH))));
      const format = detectFormat(header);
      if (!format) continue;
      const layout = { format, delimiter, header, headerRowNumber: index + 1 };
      if (format.source !== 'spreadsheet') return layout;
      layouts.push(layout);
    }
  }
  return sortBy(layouts, ({ header }) => -header.keys.filter(isKnownClientColumn).length)[0];
}
