import { buffer as readBuffer } from 'node:stream/consumers';
import type { ImportReport } from '@daycomb/core/transfer';
import yauzl from 'yauzl';
import yazl from 'yazl';
import type { ApiClient } from '../apiClient';

type FileContent = string | Buffer;

/** Resolves for any status. `query` overrides the defaults of a phone in London. */
export function requestImport(
  user: ApiClient,
  content: FileContent,
  query: Record<string, string> = {},
) {
  const parameters = new URLSearchParams({
    fileName: 'Garden.csv',
    zone: 'Europe/London',
    ...query,
  });
  return user.request<ImportReport>('POST', `/imports/file?${parameters}`, content, {
    'content-type': 'application/octet-stream',
  });
}

export async function importFile(
  ...request: Parameters<typeof requestImport>
): Promise<ImportReport> {
  const { status, body } = await requestImport(...request);
  if (status !== 200) throw new Error(`import returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function createZip(contentsByPath: Record<string, FileContent>): Promise<Buffer> {
  const zip = new yazl.ZipFile();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.addBuffer(Buffer.from(content), path);
  }
  zip.end();
  return readBuffer(zip.outputStream);
}

export async function unpackZip(content: Buffer): Promise<Record<string, Buffer>> {
  const zip = await yauzl.fromBufferPromise(content);
  const contentsByPath: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    contentsByPath[entry.fileName] = await readBuffer(await zip.openReadStreamPromise(entry));
  }
  return contentsByPath;
}

export async function exportAccount(user: ApiClient): Promise<Record<string, Buffer>> {
  return unpackZip(await user.call<Buffer>('GET', '/exports/account.zip'));
}
