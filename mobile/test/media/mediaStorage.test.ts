import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openMediaStorage } from '@/platform/media/mediaStorage';

async function savePendingFile(name = 'notes.txt') {
  const storage = openMediaStorage(randomUUID());
  const source = new File(Paths.cache, randomUUID());
  source.write('content');
  await storage.save('pending', 'key', { uri: source.uri, name });
  return storage;
}

test('a pending file is kept in the documents directory', async () => {
  const storage = await savePendingFile();
  expect((await storage.find('key')).uri).toContain(Paths.document.uri);
});

test('a file name cannot leave its directory', async () => {
  const storage = await savePendingFile('../notes.txt');
  expect((await storage.find('key')).name).toBe('_._notes.txt');
});

test('a confirmed file is found in the cache', async () => {
  const storage = await savePendingFile();
  await storage.moveToCache('key');
  expect(await storage.listPendingIds()).toEqual([]);
  expect((await storage.find('key')).uri).toContain(Paths.cache.uri);
});

test('clearing the cache keeps pending files', async () => {
  const storage = await savePendingFile();
  await storage.clearCache();
  expect(await storage.listPendingIds()).toEqual(['key']);
});
