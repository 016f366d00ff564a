import { randomUUID } from 'node:crypto';
import * as calendar from '@daycomb/core/calendar';
import { onTestFinished } from 'vitest';
import { AccountStorage } from '@/services/accountStorage';
import { ApiClient } from '@/services/api/apiClient';
import { ConnectionError } from '@/services/api/http';
import { SyncEngine } from '@/services/sync/syncEngine';
import { createMemoryStorage } from './memoryStorage';

const CALENDAR_COMMANDS = Object.values(calendar).filter((value) => value.getChanges);

/** The app's sync engine against a real server, over a network that the test controls. */
class SimulatedDevice {
  network: 'online' | 'offline' | 'losesResponses' = 'online';
  clockOffsetMs = 0;
  storage = createMemoryStorage();
  sync: SyncEngine;

  constructor(
    private readonly user,
    private readonly commands = CALENDAR_COMMANDS,
  ) {
    onTestFinished(() => this.sync.stop());
  }

  get records() {
    return this.sync.records.reader;
  }

  async start() {
    this.sync = new SyncEngine({
      userId: this.user.id,
      api: this.createApiClient(),
      storage: new AccountStorage(this.storage, this.user.id),
      kinds: [calendar.eventKind],
      commands: this.commands,
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      createId: randomUUID,
      onError: () => undefined,
    });
    await this.sync.load();
    await this.sync.fullyLoaded;
    this.sync.outbox.start();
  }

  /** The old engine keeps the old storage, so work that it has in progress is lost. */
  async restart() {
    await this.sync.outbox.save();
    this.sync.stop();
    const entries = [...this.storage.values];
    this.storage = createMemoryStorage();
    await this.storage.write(entries);
    await this.start();
  }

  async synchronize() {
    this.network = 'online';
    // The first flush can end with an attempt that had started on the failing network.
    await this.sync.outbox.flush();
    await this.sync.outbox.flush();
    await this.sync.pull();
  }

  private createApiClient() {
    const api = new ApiClient({ apiUrl: this.user.serverUrl, tokens: this.user.session });
    const sendRequest = api.request.bind(api);
    api.request = async (method, ...rest) => {
      if (this.network === 'offline') throw new ConnectionError('offline');
      const response = await sendRequest(method, ...rest);
      if (this.network === 'losesResponses' && method !== 'GET') throw new ConnectionError('lost');
      return response;
    };
    return api;
  }
}

export async function startDevice(user, commands?) {
  const device = new SimulatedDevice(user, commands);
  await device.start();
  await device.synchronize();
  return device;
}
