import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import type { Unsubscribe } from '@/services/interfaces/device';
import { MediaClient, type UploadProgress } from '@/services/media/mediaClient';
import type { Session } from '@/services/session';
import { reportError } from '../feedback';
import { getServices } from '../runtime';
import { getSession } from '../session';

const useUploadProgress = create<Record<string, UploadProgress>>(() => ({}));

let mediaClient: MediaClient | undefined;

export function startMediaClient(session: Session): Unsubscribe {
  mediaClient = new MediaClient(getServices(), session);
  mediaClient.releaseDiscardedFiles().catch(reportError);
  useUploadProgress.setState({}, true);
  return mediaClient.progressChanged.subscribe(({ key, ...progress }) =>
    useUploadProgress.setState({ [key]: progress }),
  );
}

export function getMediaClient(): MediaClient {
  if (!mediaClient) throw new Error('getMediaClient was called before a session started');
  return mediaClient;
}

/** Undefined once the server has confirmed `key`, and for a key from another device. */
export function useUpload(key: string): UploadProgress | undefined {
  const { outbox } = getSession().sync;
  const status = useSyncExternalStore(
    outbox.changed.subscribe,
    () => outbox.entries.find(({ id }) => id === key)?.status,
  );
  const progress = useUploadProgress((progressByKey) => progressByKey[key]);
  if (!status) return undefined;
  return {
    fraction: progress?.fraction ?? 0,
    hasFailed: status === 'refused' || (progress?.hasFailed ?? false),
  };
}

/** Sends the upload of `key` again now, followed by the writes that mention it. */
export function retryUpload(key: string): void {
  getSession().sync.outbox.retry(key);
}

/** Drops an unconfirmed upload together with the writes that mention it. */
export function discardUpload(key: string): void {
  getSession().sync.outbox.discard(key);
}
