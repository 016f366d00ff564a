import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDiskMediaStore } from '../../src/adapters/media/diskMediaStore';
import { createS3Client, createS3MediaStore } from '../../src/adapters/media/s3MediaStore';
import type { MediaStore } from '../../src/media/ports';

async function writeObject(store: MediaStore, content: Buffer) {
  const objectName = randomUUID();
  await store.write(objectName, Readable.from(content), content.length);
  return objectName;
}

function testStoreContract(createStore: () => MediaStore) {
  test.each([0, 1, 8_000_000])('reads back an object of %i bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    const objectName = await writeObject(createStore(), content);
    expect(content.equals(await buffer(await createStore().read(objectName)))).toBe(true);
  });

  test('a removed object cannot be read', async () => {
    const store = createStore();
    const objectName = await writeObject(store, randomBytes(10));
    await store.remove(objectName);
    await expect(store.read(objectName)).rejects.toThrow();
  });

  test('removing a missing object succeeds', async () => {
    await expect(createStore().remove(randomUUID())).resolves.toBeUndefined();
  });
}

describe('disk store', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'daycomb-store-'));
  afterAll(() => rm(directory, { recursive: true }));
  testStoreContract(() => createDiskMediaStore(directory));
});

// A SeaweedFS that has just started takes many seconds to allocate its first volume.
describe.runIf(process.env.TEST_S3_ENDPOINT)('S3 store', { timeout: 90_000 }, () => {
  const settings = {
    endpoint: process.env.TEST_S3_ENDPOINT,
    accessKey: process.env.TEST_S3_ACCESS_KEY,
    secretKey: process.env.TEST_S3_SECRET_KEY,
    region: 'us-east-1',
    bucket: `daycomb-${randomUUID()}`,
  };
  beforeAll(() => createS3Client(settings).makeBucket(settings.bucket));
  afterAll(async () => {
    const client = createS3Client(settings);
    for await (const { name } of client.listObjectsV2(settings.bucket)) {
      await client.removeObject(settings.bucket, name);
    }
    await client.removeBucket(settings.bucket);
  });

  testStoreContract(() => createS3MediaStore(settings));

  test('a write with the wrong secret key rejects', async () => {
    const store = createS3MediaStore({ ...settings, secretKey: 'wrong' });
    await expect(writeObject(store, randomBytes(10))).rejects.toThrow(/403/);
  });
});
