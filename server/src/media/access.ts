import { createInputError, createNotFoundError } from '@daycomb/core/errors';
import type { MediaFile, MediaKind } from '@daycomb/core/media';
import { and, eq, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { MediaReference } from '../feature';
import { includesUser } from '../sync/syncedTable';
import type { UserWrite } from '../sync/write';
import { mediaFiles } from './tables';

/** A `UserWrite`, or the same three fields outside a transaction. */
type MediaCaller = Pick<UserWrite, 'context' | 'db' | 'userId'>;

export const mediaFileFields = {
  key: mediaFiles.key,
  kind: mediaFiles.kind,
  contentType: mediaFiles.contentType,
  sizeBytes: mediaFiles.sizeBytes,
  width: mediaFiles.width,
  height: mediaFiles.height,
};

export function listMediaReferences({ features }: ServerContext): MediaReference[] {
  return features.flatMap((feature) => feature.mediaReferences ?? []);
}

/**
 * Returns a file that the user uploaded, or that a row they can see references; throws a 404 for any
 * other. Call it before storing a `key` that a user sent, because a reference grants access.
 */
export async function requireMedia(
  { context, db, userId }: MediaCaller,
  key: string,
  expectedKind?: MediaKind,
): Promise<MediaFile> {
  const referenceConditions = listMediaReferences(context).map(
    ({ column, viewers }) =>
      sql`exists (select from ${column.table} where ${column} = ${key} and ${includesUser(viewers, userId)})`,
  );
  const [file] = await db
    .select(mediaFileFields)
    .from(mediaFiles)
    .where(
      and(eq(mediaFiles.key, key), or(eq(mediaFiles.uploaderId, userId), ...referenceConditions)),
    );
  if (!file) throw createNotFoundError('This file is no longer available.');
  if (expectedKind === 'image' && file.kind !== 'image') {
    throw createInputError({ key: 'This file is not a photo.' });
  }
  return file;
}
