import type { MediaVariant } from '@daycomb/core/media';
import { t } from 'i18next';
import { useCallback, useEffect } from 'react';
import { useRemoteData } from '../remoteData';
import { getServices } from '../runtime';
import { getSession } from '../session';
import { getMediaClient } from './uploads';

const BYTES_PER_KILOBYTE = 1024;

/** The local URI of an image. A failed download is repeated when the connection returns. */
export function useMediaUri(key: string, variant: MediaVariant) {
  const loadUri = useCallback(async () => {
    const { uri } = await getMediaClient().loadFile(key, variant);
    return { key, uri };
  }, [key, variant]);
  const remote = useRemoteData(loadUri);
  const { data, error, reload } = remote;

  useEffect(
    () => (error ? getSession().socket.onFrame('ready', reload) : undefined),
    [error, reload],
  );
  // A recycled list row still holds the previous key's result while it loads.
  return { ...remote, data: data?.key === key ? data.uri : undefined };
}

/** Downloads the file if necessary, and opens the system's sheet to view, save or send it. */
export async function shareMedia(key: string, fileName?: string): Promise<void> {
  await getServices().files.share(await getMediaClient().loadFile(key, 'full', fileName));
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return t('media.kilobytes', { size: kilobytes });
  return t('media.megabytes', { size: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
}
