import { create } from 'zustand';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import { reportError } from './feedback';

const STORAGE_KEY = 'capabilities';

type Capabilities = Record<string, boolean | undefined>;

/** Which optional services the server has configured, as last reported. */
export const useCapabilities = create<Capabilities>(() => ({}));

export function monitorCapabilities({ api, socket, storage }: Session): Unsubscribe {
  async function loadStoredCapabilities() {
    useCapabilities.setState((await storage.readJson<Capabilities>(STORAGE_KEY)) ?? {}, true);
  }

  async function fetchCapabilities() {
    const capabilities = await api.get<Capabilities>('/capabilities');
    useCapabilities.setState(capabilities, true);
    await storage.writeJson(STORAGE_KEY, capabilities);
  }

  loadStoredCapabilities().catch(reportError);
  return socket.onFrame('ready', () => fetchCapabilities().catch(reportError));
}
