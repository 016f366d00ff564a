import type { Readable } from 'node:stream';
import type { MediaVariant } from '@daycomb/core/media';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { mediaFiles, type MediaRow } from './tables';

export function getObjectName(objectId: string, variant: MediaVariant): string {
  return `${objectId}.${variant}`;
}

/** Opens a stored file without an access check. Undefined if `key` has no such `variant`. */
export async function openMedia(
  { db, adapters }: ServerContext,
  key: string,
  variant: MediaVariant = 'full',
): Promise<(MediaRow & { content: Readable }) | undefined> {
  const [row] = await db.select().from(mediaFiles).where(eq(mediaFiles.key, key));
  if (!row || (variant === 'thumbnail' && row.kind !== 'image')) return undefined;
  return { ...row, content: await adapters.mediaStore.read(getObjectName(row.objectId, variant)) };
}
