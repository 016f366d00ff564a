import { useEffect, useState } from 'react';
import { reportError } from '../feedback';
import { getSession } from '../session';

/** False on the first render, and until the cached records of past months are in memory. */
export function useIsHistoryLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    getSession().sync.fullyLoaded.then(() => setIsLoaded(true), reportError);
  }, []);
  return isLoaded;
}
