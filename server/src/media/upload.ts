import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { createConflictError } from '@daycomb/core/errors';
import {
  assertMediaSize,
  MEDIA_VARIANTS,
  type MediaFile,
  type MediaKind,
} from '@daycomb/core/media';
import { addHours } from 'date-fns/addHours';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enqueueTask } from '../tasks/task';
import { mediaFileFields } from './access';
import { removeUnusedObjectsTask } from './cleanup';
import { encodeImage } from './images';
import { getObjectName } from './objects';
import type { MediaStore } from './ports';
import { mediaFiles } from './tables';

export const BINARY_CONTENT_TYPE = 'application/octet-stream';
const UNUSED_OBJECT_DELAY_HOURS = 6;

interface Upload {
  key: string;
  kind: MediaKind;
  uploaderId: string;
}

async function* limitSize(content: Readable): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  // Destroying a request would close its socket before the 413 response is sent.
  for await (const chunk of content.iterator({ destroyOnReturn: false })) {
    sizeBytes += chunk.length;
    assertMediaSize(sizeBytes);
    yield chunk;
  }
}

async function storeImage(store: MediaStore, objectId: string, path: string) {
  const image = await encodeImage(path);
  for (const variant of MEDIA_VARIANTS) {
    const bytes = image[variant];
    await store.write(getObjectName(objectId, variant), Readable.from(bytes), bytes.length);
  }
  const { contentType, width, height } = image;
  return { contentType, width, height, sizeBytes: image.full.length };
}

async function storeFile(store: MediaStore, objectId: string, path: string) {
  const { size } = await stat(path);
  const content = createReadStream(path);
  await store
    .write(getObjectName(objectId, 'full'), content, size)
    .finally(() => content.destroy());
  return { contentType: BINARY_CONTENT_TYPE, sizeBytes: size };
}

async function storeUpload({ db, adapters }: ServerContext, upload: Upload, path: string) {
  const objectId = randomUUID();
  const now = adapters.clock.now();
  // Enqueued first, so that a crash or a repeated key leaves no object without a row.
  const runAt = addHours(now, UNUSED_OBJECT_DELAY_HOURS);
  await enqueueTask(db, removeUnusedObjectsTask, { objectId }, { runAt });

  const storeContent = upload.kind === 'image' ? storeImage : storeFile;
  const properties = await storeContent(adapters.mediaStore, objectId, path);
  await db
    .insert(mediaFiles)
    .values({ ...upload, ...properties, objectId, createdAt: now.toISOString() })
    .onConflictDoNothing();
}

/** Streams `content` through a temporary file into the store. A repeated key keeps its first bytes. */
export async function saveUpload(
  context: ServerContext,
  upload: Upload,
  content: Readable,
): Promise<MediaFile> {
  const temporaryPath = join(tmpdir(), `daycomb-upload-${randomUUID()}`);
  try {
    await writeFile(temporaryPath, limitSize(content), { mode: 0o600 });
    await storeUpload(context, upload, temporaryPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }

  const [file] = await context.db
    .select(mediaFileFields)
    .from(mediaFiles)
    .where(and(eq(mediaFiles.key, upload.key), eq(mediaFiles.uploaderId, upload.uploaderId)));
  if (!file) throw createConflictError('This key is already in use.');
  return file;
}
