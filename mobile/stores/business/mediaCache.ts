import { jobPhotoKind, listOpenAssignedJobs } from '@daycomb/core/business';
import type { Unsubscribe } from '@/services/interfaces/device';
import { coalesceRuns } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { reportError } from '../feedback';
import { getMediaClient } from '../media/uploads';
import { useSession } from '../session';
import { listMemberships } from './membership';

const STORAGE_KEY = 'business/accessKeys';

/** Photos and signatures must not stay on the device of a removed or demoted member. */
async function clearMediaAfterLostAccess(
  { storage, sync }: Session,
  prefetchedKeys: Set<string>,
): Promise<void> {
  const accessKeys = listMemberships(sync.records.reader).flatMap(({ business, isAdmin }) =>
    isAdmin ? [business.id, `${business.id} admin`] : [business.id],
  );
  const previousKeys = (await storage.readJson<string[]>(STORAGE_KEY)) ?? [];
  if (previousKeys.join() === accessKeys.join()) return;
  if (previousKeys.some((key) => !accessKeys.includes(key))) {
    await getMediaClient().storage.clearCache();
    prefetchedKeys.clear();
  }
  await storage.writeJson(STORAGE_KEY, accessKeys);
}

/** Downloads the photos of the user's open jobs, so that they open on site with no signal. */
async function prefetchJobPhotos(
  { sync, userId }: Session,
  prefetchedKeys: Set<string>,
): Promise<void> {
  const records = sync.records.reader;
  const mediaClient = getMediaClient();
  const keys = listOpenAssignedJobs(records, userId)
    .flatMap(({ id }) => records.listBy(jobPhotoKind, 'jobId', id))
    .map(({ storageKey }) => storageKey);
  for (const key of keys.filter((candidate) => !prefetchedKeys.has(candidate))) {
    await mediaClient.loadFile(key, 'full');
    prefetchedKeys.add(key);
  }
}

export function monitorJobMedia(session: Session): Unsubscribe {
  const prefetchedKeys = new Set<string>();
  const refreshMediaCache = coalesceRuns(async () => {
    if (session !== useSession.getState().session) return;
    await clearMediaAfterLostAccess(session, prefetchedKeys);
    await prefetchJobPhotos(session, prefetchedKeys);
  });
  return session.sync.pullStatusChanged.subscribe((status) => {
    if (status === 'idle') refreshMediaCache().catch(reportError);
  });
}
