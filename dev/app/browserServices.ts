import { setStringAsync } from 'expo-clipboard';
import * as indexedDb from 'idb-keyval';
import type { Services } from '@/services/interfaces';
import type { BackgroundScheduler, Connectivity, LinkService } from '@/services/interfaces/device';
import { apiUrl } from './apiUrl';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { readBrowserLocale } from './browserLocale';
import { businessServices } from './business';
import { documentsServices } from './documents';
import { createLocalPushGateway } from './localPush';
import { mediaServices } from './media';
import { plansServices } from './plans';
import { testLogins } from './testLogins';
import { travelServices } from './travel';

const TOKEN_KEY = 'credentials';
const BACKGROUND_INTERVAL_MS = 30 * 60_000;

/** Calls `listener` now and at each of the window's `eventNames`. */
function observeWindow(eventNames: string[], listener: () => void) {
  const controller = new AbortController();
  for (const name of eventNames)
    window.addEventListener(name, listener, { signal: controller.signal });
  listener();
  return () => controller.abort();
}

/** `setFlightMode` sets the flag and blocks HTTP; the socket is blocked here. */
function isOnline(): boolean {
  return navigator.onLine && localStorage.getItem('flight-mode') !== 'true';
}

function createSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  if (!isOnline()) socket.close();
  return socket;
}

const connectivity: Connectivity = {
  subscribe: (listener) => observeWindow(['online', 'offline'], () => listener(isOnline())),
};

const background: BackgroundScheduler = {
  async register(task) {
    setInterval(task, BACKGROUND_INTERVAL_MS);
  },
};

/** An in-app path travels in the URL's fragment: `/#/events/1`. */
const links: LinkService = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => window.alert("Change this in the browser's site settings."),
  createUrl: (path) => `${location.origin}/#${path}`,
  subscribe: (listener) =>
    observeWindow(['hashchange'], () => {
      const path = location.hash.slice(1);
      history.replaceState(null, '', '/');
      if (path) listener(path);
    }),
};

export const browserServices: Services = {
  apiUrl,
  clock: { now: () => new Date() },
  createId: () => crypto.randomUUID(),
  createSocket,
  readLocale: readBrowserLocale,
  signIn: testLogins,
  tokenStorage: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (text) => localStorage.setItem(TOKEN_KEY, text),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    listKeys: () => indexedDb.keys<string>(),
    read: async (keys) => (await indexedDb.getMany<string>(keys)).map((value) => value ?? null),
    write: (entries) => indexedDb.setMany(entries),
    remove: (keys) => indexedDb.delMany(keys),
  },
  connectivity,
  push: createLocalPushGateway(),
  background,
  crashReporter: { report: (error) => window.reportError(error) },
  links,
  files: browserFiles,
  clipboard: { copy: setStringAsync },
  haptics: { confirm: () => Promise.resolve() },
  splashScreen: { hide: () => undefined },
  DateTimePicker: BrowserDateTimePicker,
  ...businessServices,
  ...documentsServices,
  ...mediaServices,
  ...plansServices,
  ...travelServices,
};
