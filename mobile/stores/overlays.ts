import { create } from 'zustand';
import type { Unsubscribe } from '@/services/interfaces/device';

export const useOverlays = create(() => ({ openCount: 0 }));

/** Counts an overlay as open until the returned function is called. */
export function registerOverlay(): Unsubscribe {
  useOverlays.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useOverlays.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
