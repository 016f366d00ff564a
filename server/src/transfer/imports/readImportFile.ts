import type { ImportSource } from '@daycomb/core/transfer';
import {
  readClients,
  type ClientDraft,
  type HabitDraft,
  type ParsedRow,
  type ReadOptions,
  type TodoDraft,
} from '@daycomb/core/transfer/sources';
import { collectInSlices } from './collectInSlices';
import { createFileError } from './errors';
import { readSheet } from './readCsv';
import { readLoopArchive } from './readLoopArchive';
import { isZip } from './readZip';

const UNKNOWN_FORMAT_MESSAGE =
  'This file’s columns are not recognised. Choose an export from Todoist, TickTick, Loop, Google Contacts or Xero, or a sheet of clients with headers such as Name, Email and Phone.';

export type ImportFile = { source: ImportSource } & (
  | { target: 'clients'; rows: ParsedRow<ClientDraft>[] }
  | { target: 'todos'; rows: ParsedRow<TodoDraft>[] }
  | { target: 'habits'; rows: ParsedRow<HabitDraft>[] }
);

/** Detects the source from the file's content, and reads every row. Uses no database. */
export async function readImportFile(content: Buffer, options: ReadOptions): Promise<ImportFile> {
  if (isZip(content)) {
    return { source: 'loop', target: 'habits', rows: await readLoopArchive(content, options) };
  }
  const sheet = await readSheet(content);
  if (!sheet) throw createFileError(UNKNOWN_FORMAT_MESSAGE);

  const { format } = sheet;
  if (format.target === 'habits') {
    throw createFileError('Choose the whole zip that Loop exported, which also holds the history.');
  }
  const { source } = format;
  return format.target === 'todos'
    ? { source, target: 'todos', rows: await collectInSlices(format.readTodos(sheet, options)) }
    : { source, target: 'clients', rows: await collectInSlices(readClients(sheet)) };
}
