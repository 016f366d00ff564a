import { create } from 'zustand';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import { resumeSession, type Session } from '@/services/session';
import { COMMAND_TRANSPORT } from '@/services/sync/commands';
import { subscribeToResume } from './clock';
import { showError } from './feedback';
import { getServices } from './runtime';

/** A sync that finishes sooner than this is not shown. */
const SLOW_SYNC_DELAY_MS = 2000;

interface SyncStatus {
  /** False if the device has no network or the last pull failed. */
  isOnline: boolean;
  isSyncSlow: boolean;
  hasStorageError: boolean;
  queuedCount: number;
  refusedCount: number;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  isOnline: true,
  isSyncSlow: false,
  hasStorageError: false,
  queuedCount: 0,
  refusedCount: 0,
}));

/** Resumes `session` when the network or the app comes back, and keeps `useSyncStatus` current. */
export function monitorSync(session: Session): Unsubscribe {
  const { outbox, pullStatusChanged } = session.sync;
  let isPulling = false;
  let slowSyncTimer: ReturnType<typeof setTimeout> | undefined;

  function updateStatus() {
    const queuedCount = outbox.entries.filter(({ status }) => status === 'queued').length;
    const refusedCount = outbox
      .listEntries(COMMAND_TRANSPORT)
      .filter(({ refusal }) => refusal).length;
    useSyncStatus.setState({ queuedCount, refusedCount, hasStorageError: outbox.hasStorageError });

    if (isPulling || queuedCount > 0) {
      slowSyncTimer ??= setTimeout(
        () => useSyncStatus.setState({ isSyncSlow: true }),
        SLOW_SYNC_DELAY_MS,
      );
    } else {
      clearTimeout(slowSyncTimer);
      slowSyncTimer = undefined;
      useSyncStatus.setState({ isSyncSlow: false });
    }
  }

  updateStatus();
  return combineUnsubscribes([
    outbox.changed.subscribe(updateStatus),
    outbox.refused.subscribe(({ refusal }) => showError(refusal)),
    pullStatusChanged.subscribe((status) => {
      isPulling = status === 'pulling';
      if (!isPulling) useSyncStatus.setState({ isOnline: status === 'idle' });
      updateStatus();
    }),
    getServices().connectivity.subscribe((isOnline) => {
      useSyncStatus.setState({ isOnline });
      if (isOnline) resumeSession(session);
      else session.socket.disconnect();
    }),
    subscribeToResume(() => resumeSession(session)),
    () => clearTimeout(slowSyncTimer),
  ]);
}
