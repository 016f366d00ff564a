import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MAX_IMPORT_ROW_COUNT } from '@daycomb/core/transfer';
import {
  cleanCell,
  detectLayout,
  type Sheet,
  type SheetFormat,
  type SheetRow,
} from '@daycomb/core/transfer/sources';
import Papa from 'papaparse';
import { createFileError, createTooLargeError } from './errors';

const CHUNK_BYTES = 32 * 1024;
/** The parser reads an unfinished row again with every chunk, so its length is bounded. */
const MAX_CHUNKS_PER_ROW = 8;

/** The start of a file, for detecting its layout. Throws unless the whole file is UTF-8 text. */
export function readLeadingText(content: Buffer): string {
  // UTF-16 without a byte-order mark is valid UTF-8 in which every other byte is NUL.
  if (!isUtf8(content) || content.subarray(0, 4).includes(0)) {
    throw createFileError('This file is not UTF-8 text. Save it as “CSV UTF-8” and try again.');
  }
  return new TextDecoder().decode(content.subarray(0, CHUNK_BYTES));
}

/** Yields to the event loop between chunks, so that other requests proceed. */
async function* decodeChunks(content: Buffer): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield decoder.decode(content.subarray(offset, offset + CHUNK_BYTES), { stream: true });
    await setImmediate();
  }
}

/** Returns the rows that are not empty. */
export function parseRows(content: Buffer, delimiter: string): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let unfinishedChunkCount = 0;

  function collectRows({ data, errors }: Papa.ParseResult<string[]>): void {
    // An error beyond `data` is in a row that the chunk cut short, which is parsed again.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    unfinishedChunkCount = data.length === 0 ? unfinishedChunkCount + 1 : 0;
    if (errorIndex !== undefined || unfinishedChunkCount > MAX_CHUNKS_PER_ROW) {
      const problem = errorIndex === undefined ? 'is too long, or has' : 'has';
      throw createFileError(
        `Row ${rowNumber + (errorIndex ?? 0) + 1} ${problem} a quotation mark that is not closed. Correct it and try again.`,
      );
    }
    for (const rawCells of data) {
      rowNumber++;
      const cells = rawCells.slice(0, rawCells.findLastIndex(Boolean) + 1).map(cleanCell);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      const limit = MAX_IMPORT_ROW_COUNT.toLocaleString('en');
      throw createTooLargeError(`A file can have up to ${limit} rows. Split it and try again.`);
    }
  }

  // Splitting at LF also reads CRLF and a mix of the two, because cells are trimmed.
  const { linebreak } = Papa.parse(readLeadingText(content), { delimiter, preview: 1 }).meta;
  const input = Readable.from(decodeChunks(content));
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline: linebreak === '\r' ? '\r' : '\n',
      chunk: collectRows,
      complete: () => resolve(rows),
      error(error) {
        input.destroy();
        reject(error);
      },
    });
  });
}

/** Undefined if no row near the top is a header of a known format. */
export async function readSheet(
  content: Buffer,
): Promise<(Sheet & { format: SheetFormat }) | undefined> {
  const layout = detectLayout(readLeadingText(content));
  if (!layout) return undefined;

  const { format, delimiter, header, headerRowNumber } = layout;
  const labelCount = header.labels.findLastIndex(Boolean) + 1;
  const rows = (await parseRows(content, delimiter)).filter(({ rowNumber, cells }) => {
    const repeatsHeader =
      cells.length >= labelCount && cells.every((cell, index) => cell === header.labels[index]);
    return rowNumber > headerRowNumber && !repeatsHeader;
  });
  return { format, header, rows };
}
