import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { formatCsv, type CsvValue } from '@daycomb/core/csv';
import { removeUnstorableCharacters } from '@daycomb/core/validation';
import type yazl from 'yazl';

/** At four bytes a character, a name stays within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}]/gu;
const EXTENSION_PATTERN = /\.\w{1,8}$/;
const TEXT_FILE_PATTERN = /\.(csv|ics)$/;

/** Maps each header to the function that gives its cell. */
export type CsvColumns<Item> = Record<string, (item: Item) => CsvValue | undefined>;

export type Pages<Item> = AsyncIterable<Item[]> | Item[][];

async function* formatCsvPages<Item>(pages: Pages<Item>, columns: CsvColumns<Item>) {
  const headers = Object.keys(columns);
  const cellGetters = Object.values(columns);
  const headerLine = formatCsv(headers, []);
  yield headerLine;
  for await (const page of pages) {
    const rows = page.map((item) => cellGetters.map((getCell) => getCell(item) ?? null));
    yield formatCsv(headers, rows).slice(headerLine.length);
  }
}

/** Makes text that a user typed safe as one path segment on any system. */
function sanitizeStem(text: string): string {
  const stem = removeUnstorableCharacters(text.slice(0, MAX_STEM_LENGTH));
  return stem.replace(RESERVED_CHARACTERS, '_').replace(/^[. ]+|[. ]+$/g, '') || 'Untitled';
}

/** A directory of a zip that is written one entry at a time, at the pace of its reader. */
export class ArchiveDirectory {
  private readonly usedNames = new Set<string>();
  private readonly copyCountsByName = new Map<string, number>();

  constructor(
    private readonly zip: yazl.ZipFile,
    /** Aborted when the reader disconnects. */
    private readonly signal: AbortSignal,
    private readonly path = '',
  ) {}

  addDirectory(name: string): ArchiveDirectory {
    return new ArchiveDirectory(
      this.zip,
      this.signal,
      posix.join(this.path, this.reserveName(name)),
    );
  }

  /** Resolves, once `content` is consumed, with the name that the file was given. */
  async addFile(name: string, content: Readable): Promise<string> {
    const fileName = this.reserveName(name);
    // Photos and PDFs are already compressed.
    const compress = TEXT_FILE_PATTERN.test(fileName);
    this.zip.addReadStream(content, posix.join(this.path, fileName), { compress });
    try {
      await finished(content, { signal: this.signal });
    } finally {
      content.destroy();
    }
    return fileName;
  }

  async addCsv<Item>(name: string, pages: Pages<Item>, columns: CsvColumns<Item>): Promise<void> {
    await this.addFile(name, Readable.from(formatCsvPages(pages, columns), { objectMode: false }));
  }

  /** Names are unique ignoring case, as they must be to unpack on Windows and macOS. */
  private reserveName(name: string): string {
    const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
    const stem = sanitizeStem(name.slice(0, name.length - extension.length));
    const nameKey = (stem + extension).toLowerCase();
    let copyCount = this.copyCountsByName.get(nameKey) ?? 1;
    let uniqueName = stem + extension;
    while (this.usedNames.has(uniqueName.toLowerCase())) {
      uniqueName = `${stem} (${++copyCount})${extension}`;
    }
    this.copyCountsByName.set(nameKey, copyCount);
    this.usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  }
}
