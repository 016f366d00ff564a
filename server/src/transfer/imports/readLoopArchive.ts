import { posix } from 'node:path';
import { sortBy } from '@daycomb/core/collections';
import { MAX_HABIT_COUNT } from '@daycomb/core/habits';
import {
  DELIMITERS,
  readLoopEntries,
  readLoopHabit,
  selectCombinedHistory,
  selectOwnHistory,
  type HabitDraft,
  type ParsedRow,
  type ReadOptions,
  type SheetRow,
} from '@daycomb/core/transfer/sources';
import { collectInSlices } from './collectInSlices';
import { createFileError, createTooLargeError } from './errors';
import { parseRows, readLeadingText, readSheet } from './readCsv';
import { readZip } from './readZip';

const MAX_HISTORY_ROW_COUNT = 250_000;
const LOOP_FILE_PATTERN = /(^|\/)(habits|checkmarks)\.csv$/i;
const HABITS_FILE_PATTERN = /habits\.csv$/i;

/** These files may have no header, so the delimiter is the most frequent candidate. */
function parseCheckmarks(content: Buffer): Promise<SheetRow[]> {
  const text = readLeadingText(content);
  const [delimiter = ','] = sortBy(DELIMITERS, (candidate) => -text.split(candidate).length);
  return parseRows(content, delimiter);
}

async function unpackArchive(content: Buffer) {
  const files = [...(await readZip(content, LOOP_FILE_PATTERN))];
  const [habitsPath = '', habitsFile] =
    files.find(([path]) => HABITS_FILE_PATTERN.test(path)) ?? [];
  const sheet = habitsFile && (await readSheet(habitsFile));
  if (sheet?.format.source !== 'loop') {
    throw createFileError(
      'This is not a CSV file or a zip from Loop. Unzip it, or save the sheet as CSV, and choose that file.',
    );
  }
  if (sheet.rows.length > MAX_HABIT_COUNT) {
    throw createTooLargeError(`A zip can hold up to ${MAX_HABIT_COUNT} habits.`);
  }

  let combinedFile: Buffer | undefined;
  const filesByPosition = new Map<number, Buffer>();
  for (const [path, file] of files.filter(([path]) => !HABITS_FILE_PATTERN.test(path))) {
    const directory = posix.dirname(path);
    const position = parseInt(posix.basename(directory), 10);
    if (directory === posix.dirname(habitsPath)) combinedFile = file;
    else if (!Number.isNaN(position)) filesByPosition.set(position, file);
  }
  return { ...sheet, combinedFile, filesByPosition };
}

/** A habit's history comes from its own directory, or else from the top-level Checkmarks.csv. */
export async function readLoopArchive(
  content: Buffer,
  options: ReadOptions,
): Promise<ParsedRow<HabitDraft>[]> {
  const { header, rows, combinedFile, filesByPosition } = await unpackArchive(content);
  const habitNames = rows.map((row) => header.getCell(row, 'name'));
  let combinedRows: SheetRow[] | undefined;

  async function findHistorySheet(row: SheetRow, habitIndex: number) {
    const ownFile = filesByPosition.get(parseInt(header.getCell(row, 'position'), 10));
    const ownHistory = ownFile && selectOwnHistory(await parseCheckmarks(ownFile));
    if (ownHistory && (ownHistory.rows.length > 0 || !combinedFile)) return ownHistory;
    combinedRows ??= combinedFile ? await parseCheckmarks(combinedFile) : [];
    return selectCombinedHistory(combinedRows, habitNames, habitIndex);
  }

  const parsedRows: ParsedRow<HabitDraft>[] = [];
  let historyRowCount = 0;
  for (const [habitIndex, row] of rows.entries()) {
    const historySheet = await findHistorySheet(row, habitIndex);
    historyRowCount += historySheet?.rows.length ?? 0;
    if (historyRowCount > MAX_HISTORY_ROW_COUNT) {
      const limit = MAX_HISTORY_ROW_COUNT.toLocaleString('en');
      throw createTooLargeError(`A zip can hold up to ${limit} days of history.`);
    }
    const history = historySheet && (await collectInSlices(readLoopEntries(historySheet, options)));
    parsedRows.push(readLoopHabit(header, row, history, options));
  }
  return parsedRows;
}
