import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DownloadStatusError } from '@/services/api/http';
import type { FileService } from '@/services/interfaces/device';
import { sanitizeFileName } from './fileNames';
import { pickFile } from './pickFile';

/** Each file gets its own directory, so that it can keep the name that a share sheet shows. */
function createTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(name));
}

/** expo-file-system gives the status of a failed download only in its error message. */
function throwDownloadError(error: unknown): never {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  throw status ? new DownloadStatusError(Number(status)) : error;
}

export const files: FileService = {
  pickFile,
  async writeText(name, mimeType, text) {
    const file = createTemporaryFile(name);
    await file.write(text);
    return { uri: file.uri, name, mimeType, sizeBytes: file.size };
  },
  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  upload: ({ uri }, { url, headers }, onProgress) =>
    new File(uri).upload(url, {
      headers,
      // A background session would wait for the network instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),
  async download({ url, headers }, name) {
    const file = await File.downloadFileAsync(url, createTemporaryFile(name), { headers }).catch(
      throwDownloadError,
    );
    return { uri: file.uri, name, mimeType: file.type, sizeBytes: file.size };
  },
};
