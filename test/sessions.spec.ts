import { eventKind } from '@daycomb/core/calendar';
import { signInAs, type UserClient } from '../dev/server/apiClient';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function addEvent(phone: Phone, title: string) {
  await phone.tapTab('Calendar');
  await phone.tapButton('Next week');
  await phone.tapButton('New event');
  await phone.fillField('Title', title);
  await phone.tapButton('Save');
}

/** Ends the session on the server while `phone` holds an unsent event with a reminder. */
async function expireWithUnsentEvent(phone: Phone, user: UserClient) {
  await phone.goOffline();
  await addEvent(phone, 'Dentist');
  await expect.poll(() => phone.listPendingReminders()).toHaveLength(1);
  await user.call('DELETE', '/auth/session');
  await phone.goOnline();
  await expect(phone.getButton('Sign in')).toBeVisible();
}

/** Signs in as `user` through the test login, which otherwise picks a random handle. */
async function signIn(phone: Phone, user: UserClient) {
  const postData = { handle: user.session.user.handle };
  await phone.page.route('**/dev/session', (route) => route.continue({ postData }));
  await phone.tapButton('Sign in');
  await phone.tapButton('Empty account');
  await expect(phone.getButton('Settings')).toBeVisible();
}

test("the next account gets none of an expired session's reminders", async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);
  await expireWithUnsentEvent(phone, user);

  await signIn(phone, await stack.createUser());

  expect(await phone.listPendingReminders()).toEqual([]);
});

test("the next account does not see an expired session's typed text", async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);
  await phone.tapTab('Lists');
  await phone.fillField('Add or search', 'Buy a ring');
  await expireWithUnsentEvent(phone, user);

  await signIn(phone, await stack.createUser());
  await phone.tapTab('Lists');

  await expect(phone.page.getByRole('textbox', { name: 'Add or search' })).toHaveValue('');
});

test("an expired session's unsent work outlasts another account's use of the device", async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);
  await expireWithUnsentEvent(phone, user);
  await signIn(phone, await stack.createUser());
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
  await phone.dialog.getByRole('button', { name: 'Sign out' }).click();

  await signIn(phone, user);

  const client = await signInAs(stack.url, user.session.user.handle);
  await expect.poll(() => client.listRecords(eventKind)).toMatchObject([{ title: 'Dentist' }]);
  await expect.poll(() => phone.listPendingReminders()).toMatchObject([{ title: 'Dentist' }]);
});

test('a refused change is listed with its subject and its typed text', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await stack.createUser());
  const error = { code: 'not_found', message: 'This is no longer available.' };
  await phone.page.route('**/events', (route) => route.fulfill({ status: 404, json: { error } }));
  await addEvent(phone, 'Dentist');

  await phone.tapButton('1 change not saved');

  await expect(phone.getText(/^Event \| /)).toBeVisible();
  await expect(phone.getText('Dentist')).toBeVisible();
});

test('an account deleted elsewhere leaves no reminders on the device', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);
  await addEvent(phone, 'Dentist');
  await expect.poll(() => phone.listPendingReminders()).toHaveLength(1);

  await user.call('DELETE', '/account');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => phone.listPendingReminders()).toEqual([]);
});
