import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '@/services/interfaces/device';
import type { MediaArea, MediaStorage } from '@/services/interfaces/media';
import { sanitizeFileName } from '../fileNames';

function toLocalFile({ uri, name, type, size }: File): LocalFile {
  return { uri, name, mimeType: type, sizeBytes: size };
}

/**
 * Each file has a directory named by its id, so that it keeps the name that a share sheet shows.
 * URIs are never stored, because iOS moves the app's directories at each update.
 */
export function openMediaStorage(userId: string): MediaStorage {
  const areas = {
    pending: new Directory(Paths.document, 'media', userId),
    cache: new Directory(Paths.cache, 'media', userId),
  };

  function findFile(area: MediaArea, id: string): File | undefined {
    const directory = new Directory(areas[area], id);
    return directory.exists ? directory.list().find((entry) => entry instanceof File) : undefined;
  }

  async function saveFile(area: MediaArea, id: string, source: Pick<LocalFile, 'uri' | 'name'>) {
    const directory = new Directory(areas[area], id);
    directory.create({ intermediates: true, idempotent: true });
    const destination = new File(directory, sanitizeFileName(source.name));
    await new File(source.uri).move(destination, { overwrite: true });
    return toLocalFile(destination);
  }

  return {
    save: saveFile,
    async find(id) {
      const file = findFile('pending', id) ?? findFile('cache', id);
      return file ? toLocalFile(file) : null;
    },
    async listPendingIds() {
      return areas.pending.exists ? areas.pending.list().map(({ name }) => name) : [];
    },
    async moveToCache(id) {
      const file = findFile('pending', id);
      if (!file) return;
      await saveFile('cache', id, file);
      new Directory(areas.pending, id).delete();
    },
    async clearCache() {
      if (areas.cache.exists) areas.cache.delete();
    },
    async clear() {
      for (const directory of Object.values(areas)) if (directory.exists) directory.delete();
    },
  };
}
