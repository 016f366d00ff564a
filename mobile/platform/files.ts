import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '@/services/interfaces/device';
import { sanitizeFileName } from './fileNames';
import { pickFile } from './pickFile';

/** Each file gets its own directory, so that it can keep the name that a share sheet shows. */
function createTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(name));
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
    const file = await File.downloadFileAsync(url, createTemporaryFile(name), { headers });
    return { uri: file.uri, name, mimeType: file.type, sizeBytes: file.size };
  },
};
