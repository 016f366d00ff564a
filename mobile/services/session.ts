import type { AnyCommand, RecordKind } from '@daycomb/core/records';
import { AccountStorage } from './accountStorage';
import { ApiClient, type ApiClientOptions } from './api/apiClient';
import { SocketClient } from './api/socketClient';
import type { DeviceServices } from './interfaces/device';
import { SyncEngine } from './sync/syncEngine';

/** The connections and data of the signed-in account. */
export interface Session {
  userId: string;
  api: ApiClient;
  socket: SocketClient;
  sync: SyncEngine;
  /** Cleared at sign-out. */
  storage: AccountStorage;
}

interface SessionOptions extends Pick<
  ApiClientOptions,
  'tokens' | 'saveTokens' | 'onSessionExpired' | 'onAccountDeleted'
> {
  userId: string;
  kinds: RecordKind[];
  commands: AnyCommand[];
  onError(error: unknown): void;
}

export function createSession(services: DeviceServices, options: SessionOptions): Session {
  const { apiUrl, files, clock, createId, createSocket } = services;
  const { userId, kinds, commands, onError } = options;
  const storage = new AccountStorage(services.storage, userId);
  const api = new ApiClient({ ...options, apiUrl, files });
  const sync = new SyncEngine({ userId, api, storage, kinds, commands, clock, createId, onError });
  const url = `${apiUrl.replace(/^http/, 'ws')}/socket`;
  const socket = new SocketClient({ url, api, createSocket, onError });

  socket.onFrame('pull', () => sync.requestPull());
  socket.onFrame('ready', () => {
    sync.outbox.skipBackoff();
    sync.requestPull();
  });
  return { userId, api, socket, sync, storage };
}

/** Catches up at once, after the network has returned or the app has been resumed. */
export function resumeSession({ socket, sync }: Session): void {
  socket.connect();
  sync.outbox.skipBackoff();
  sync.requestPull();
}
