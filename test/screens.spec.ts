import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { listDefects } from './screens/defects';
import { test } from './screens/samples';
import { getRouteName, openView, returnToTabs } from './screens/steps';
import { TOURS } from './screens/tours';
import { expect, signInAsSample } from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** WCAG's minimum. Seven days share 320 px, and an event is as high as it is long. */
const MIN_CALENDAR_TARGET_SIZE = 24;

/**
 * Overlapping events divide a day's width, and which samples overlap depends on the weekday. WCAG
 * exempts such a tile in the week view, because the day view has an equivalent, wide target.
 */
function isNarrowEventTile(defect: string) {
  const [, height] = /^target of \d+x(\d+): .* \| \d\d:\d\d – \d\d:\d\d/.exec(defect) ?? [];
  return Number(height) >= MIN_CALENDAR_TARGET_SIZE;
}

async function expectNoDefects(page: Page, view: string) {
  const minTargetSize = getRouteName(view) === 'Calendar' ? MIN_CALENDAR_TARGET_SIZE : undefined;
  const defects = (await listDefects(page, minTargetSize)).filter(
    (defect) => !(view === 'Calendar: week' && isNarrowEventTile(defect)),
  );
  expect.soft(defects, view).toEqual([]);
}

/** Reads the features' source, because their modules need React Native to load. */
function listRegisteredScreens() {
  return readdirSync('mobile/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('index.ts'))
    .flatMap((path) => {
      const source = readFileSync(`mobile/app/${path}`, 'utf8');
      return source.match(/\w+(?=: {\s+Component:)/g) ?? [];
    });
}

// The tours run in order on one worker, so the sample accounts are seeded once.
test.describe.configure({ mode: 'default', timeout: 240_000 });
test.use(SMALL_PHONE);

test('the tours reach every registered screen', () => {
  const registeredScreens = listRegisteredScreens();
  const touredRoutes = TOURS.flatMap(({ views }) => Object.keys(views).map(getRouteName));

  expect(registeredScreens).toContain('Settings');
  expect(registeredScreens.filter((name) => !touredRoutes.includes(name))).toEqual([]);
});

for (const { name, handle, views } of TOURS) {
  test(`${name}: each view is accessible at 320 px`, async ({ stack, samples, openPhone }) => {
    const user = handle ? await signInAsSample(stack, handle) : await stack.createUser();
    const phone = await openPhone(user, SMALL_PHONE);

    for (const [view, steps] of Object.entries(views)) {
      await test.step(view, async () => {
        await openView(phone, samples, view, steps);
        await expectNoDefects(phone.page, view);
        await returnToTabs(phone);
      });
    }
  });
}

test('sign-in and onboarding are accessible at 320 px', async ({ stack, openPhone }) => {
  const handle = `kim${randomUUID().slice(0, 6)}`;
  const email = `${handle}@example.com`;
  const phone = await openPhone(undefined, SMALL_PHONE);
  await expectNoDefects(phone.page, 'sign-in');

  await phone.tapButton('Sign in');
  const popupOpened = phone.page.waitForEvent('popup');
  await phone.tapButton('Email code: the real flow');
  const popup = await popupOpened;
  await popup.setViewportSize(SMALL_PHONE.viewport);
  await popup.getByLabel('Email').fill(email);
  await expectNoDefects(popup, 'email page');

  await popup.getByRole('button', { name: 'Send code' }).click();
  await popup.getByLabel('Code').waitFor();
  await expectNoDefects(popup, 'code page');

  const [mail] = stack.standIns.mailbox.listMail(email);
  await popup.getByLabel('Code').fill(mail.subject.slice(0, 6));
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await phone.fillField('Name', 'Kim Okafor');
  await phone.fillField('Handle', handle);
  await expectNoDefects(phone.page, 'profile step');

  await phone.tapButton('Continue');
  await phone.getButton('Allow').waitFor();
  await expectNoDefects(phone.page, 'permission step');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the server's pages are accessible at 320 px in ${colorScheme} mode`, async ({
    stack,
    samples: { links },
    page,
  }) => {
    const morgan = await signInAsSample(stack, 'morgan');
    const urls = [
      ...['terms', 'privacy', 'contact', 'delete-account'].map((path) => `${stack.url}/${path}`),
      (await morgan.call<{ url: string }>('GET', `${links.quote}/link`)).url,
      (await morgan.call<{ url: string }>('GET', `${links.invoice}/link`)).url,
    ];
    await page.emulateMedia({ colorScheme });

    for (const url of urls) {
      expect((await page.goto(url))?.status()).toBe(200);
      await expectNoDefects(page, url);
    }
  });
}
