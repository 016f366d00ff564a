import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';
import type { UserClient } from '../server/apiClient';
import type { Stack } from './stack';

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}

/** A phone-sized page with storage of its own, signed in as `user` if given. It is still blank. */
export async function createPhonePage(
  browser: Browser,
  stack: Stack,
  user?: UserClient,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const credentials = user && { userId: user.id, tokens: user.session };
  const localStorage = credentials
    ? [{ name: 'credentials', value: JSON.stringify(credentials) }]
    : [];
  const context = await browser.newContext({
    baseURL: stack.appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    storageState: { cookies: [], origins: [{ origin: stack.appUrl, localStorage }] },
    ...options,
  });
  return context.newPage();
}

/** Flight mode. Unlike the browser's own offline mode, it lets the page be reloaded. */
export async function setFlightMode(page: Page, stack: Stack, isEnabled: boolean): Promise<void> {
  const apiPattern = `${stack.url}/**`;
  if (isEnabled) await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  else await page.unroute(apiPattern);
  await page.evaluate((isOffline) => {
    localStorage.setItem('flight-mode', String(isOffline));
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isEnabled);
}
