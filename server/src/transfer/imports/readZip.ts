import { buffer as readBuffer } from 'node:stream/consumers';
import { sumBy } from '@daycomb/core/collections';
import { Refusal } from '@daycomb/core/errors';
import { MAX_IMPORT_BYTES } from '@daycomb/core/transfer';
import yauzl from 'yauzl';
import { createFileError, createTooLargeError } from './errors';

const MAX_ENTRY_COUNT = 5000;
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

export function isZip(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function unpackEntries(content: Buffer, pathPattern: RegExp): Promise<Map<string, Buffer>> {
  const zip = await yauzl.fromBufferPromise(content);
  if (zip.entryCount > MAX_ENTRY_COUNT) {
    throw createTooLargeError(
      `A zip can hold up to ${MAX_ENTRY_COUNT.toLocaleString('en')} files.`,
    );
  }
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  // The declared sizes can be trusted: yauzl aborts an entry that inflates past its own.
  if (sumBy(entries, (entry) => entry.uncompressedSize) > MAX_IMPORT_BYTES) {
    throw createTooLargeError();
  }

  const contentsByPath = new Map<string, Buffer>();
  for (const entry of entries.filter(({ fileName }) => pathPattern.test(fileName))) {
    contentsByPath.set(entry.fileName, await readBuffer(await zip.openReadStreamPromise(entry)));
  }
  return contentsByPath;
}

/** Unpacks, in memory, the entries whose path matches `pathPattern`. */
export async function readZip(content: Buffer, pathPattern: RegExp): Promise<Map<string, Buffer>> {
  try {
    return await unpackEntries(content, pathPattern);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw createFileError('This zip is damaged or has a password. Export it again.');
  }
}
