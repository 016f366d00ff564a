import { getOrCreate } from '@daycomb/core/collections';
import * as indexedDb from 'idb-keyval';
import type { LocalFile } from '@/services/interfaces/device';
import type { MediaArea, MediaStorage } from '@/services/interfaces/media';
import { createLocalFile, readBlob } from '../browserFiles';

interface StoredBlob {
  area: MediaArea;
  name: string;
  blob: Blob;
}

export function openBrowserMediaStorage(userId: string): MediaStorage {
  const store = indexedDb.createStore(`media-${userId}`, 'blobs');
  // One object URL for each blob, because an object URL lives until the page is closed.
  const filesById = new Map<string, LocalFile>();

  function getLocalFile(id: string, { blob, name }: StoredBlob): LocalFile {
    return getOrCreate(filesById, id, () => createLocalFile(blob, name));
  }

  async function listIds(area: MediaArea): Promise<string[]> {
    const entries = await indexedDb.entries<string, StoredBlob>(store);
    return entries.filter(([, storedBlob]) => storedBlob.area === area).map(([id]) => id);
  }

  return {
    async save(area, id, { uri, name }) {
      const storedBlob = { area, name, blob: await readBlob(uri) };
      await indexedDb.set(id, storedBlob, store);
      return getLocalFile(id, storedBlob);
    },
    async find(id) {
      const storedBlob = await indexedDb.get<StoredBlob>(id, store);
      return storedBlob ? getLocalFile(id, storedBlob) : null;
    },
    listPendingIds: () => listIds('pending'),
    async moveToCache(id) {
      const storedBlob = await indexedDb.get<StoredBlob>(id, store);
      if (storedBlob) await indexedDb.set(id, { ...storedBlob, area: 'cache' }, store);
    },
    clearCache: async () => indexedDb.delMany(await listIds('cache'), store),
    clear: () => indexedDb.clear(store),
  };
}
