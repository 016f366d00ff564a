import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { ApiClient, signInAs, type UserClient } from '../../dev/server/apiClient';
import { createPhonePage } from '../../dev/web/browser';
import { startStack, type Stack } from '../../dev/web/stack';
import { Phone } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  /** Starts the phone's clock at this instant. The server's clock is not changed. */
  now?: string;
}

export type OpenPhone = (user?: UserClient, options?: PhoneOptions) => Promise<Phone>;

export const test = baseTest.extend<{ openPhone: OpenPhone }, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens a device. The test fails if any device throws or reports a crash. */
  async openPhone({ browser, stack }, provide) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (user, { now, ...contextOptions } = {}) => {
      const page = await createPhonePage(browser, stack, user, {
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      if (now) await page.clock.install({ time: now });
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
      return new Phone(page, stack);
    });
    for (const page of pages) await page.context().close();
    expect(pageErrors).toEqual([]);
  },
});

/** Signs in a sample account. Tests of one worker share these accounts, so only read them. */
export async function signInAsSample(stack: Stack, handle: 'robin' | 'sam' | 'morgan' | 'alex') {
  await new ApiClient(stack.url).call('POST', '/dev/samples', { zone: 'Europe/London' });
  return signInAs(stack.url, handle);
}

export { expect };
