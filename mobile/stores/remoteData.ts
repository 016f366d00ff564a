import { useEffect, useState } from 'react';
import { reportError } from './feedback';

export interface RemoteData<Data> {
  /** While loading, the result of the previous `load`, so that a list does not flicker. */
  data?: Data;
  error?: unknown;
  isLoading: boolean;
  reload(): void;
}

interface Outcome<Data> {
  load: () => Promise<Data>;
  attemptCount: number;
  data?: Data;
  error?: unknown;
}

/** Runs `load`, which must be stable, whenever it changes. `delayMs` debounces a search. */
export function useRemoteData<Data>(load: () => Promise<Data>, delayMs = 0): RemoteData<Data> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      try {
        const data = await load();
        if (isCurrent) setOutcome({ load, attemptCount, data });
      } catch (error) {
        reportError(error);
        if (isCurrent) setOutcome({ load, attemptCount, error });
      }
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [load, delayMs, attemptCount]);

  const isLoading = outcome?.load !== load || outcome.attemptCount !== attemptCount;
  return {
    data: outcome?.data,
    error: isLoading ? undefined : outcome.error,
    isLoading,
    reload: () => setAttemptCount(attemptCount + 1),
  };
}
