import { useEffect, useState } from 'react';
import { isTransientError } from '@/services/api/http';
import { reportError } from '../feedback';
import { getSession } from '../session';

const POLL_INTERVAL_MS = 700;

interface PolledStatus<Status> {
  /** The latest response. It is kept while later requests fail. */
  status?: Status;
  error?: unknown;
}

/** Requests `path` until `isFinal`, which must be stable, accepts the response. */
export function usePolledStatus<Status>(
  path: string | undefined,
  isFinal: (status: Status) => boolean,
): PolledStatus<Status> {
  const [latest, setLatest] = useState<PolledStatus<Status> & { path?: string }>({});

  useEffect(() => {
    const { api } = getSession();
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollStatus() {
      if (!path) return;
      try {
        const status = await api.get<Status>(path);
        if (isCurrent) setLatest({ path, status });
        if (isFinal(status)) return;
      } catch (error) {
        reportError(error);
        if (isCurrent)
          setLatest((last) => (last.path === path ? { ...last, error } : { path, error }));
        if (!isTransientError(error)) return;
      }
      if (isCurrent) timer = setTimeout(pollStatus, POLL_INTERVAL_MS);
    }

    void pollStatus();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [path, isFinal]);

  return latest.path === path ? latest : {};
}
