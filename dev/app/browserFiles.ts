import axios from 'axios';
import { pickFile } from '@/platform/pickFile';
import { DownloadStatusError } from '@/services/api/http';
import type { FileService, LocalFile } from '@/services/interfaces/device';

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserFiles: FileService = {
  pickFile,
  writeText: async (name, mimeType, text) =>
    createLocalFile(new Blob([text], { type: mimeType }), name),
  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  async upload({ uri }, { url, headers }, onProgress) {
    const response = await axios.post<string>(url, await readBlob(uri), {
      headers,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { status: response.status, headers: response.headers, body: response.data };
  },
  async download({ url, headers }, name) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
      validateStatus: null,
    });
    if (status >= 400) throw new DownloadStatusError(status);
    return createLocalFile(data, name);
  },
};
