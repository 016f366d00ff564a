import { randomUUID } from 'node:crypto';
import { createCalendarWithMembers } from '../dev/server/sharing/sharingClient';
import { createContacts } from './support/chat';
import { expect, test } from './support/fixtures';

test('a new user signs in with an emailed code and completes onboarding', async ({
  openPhone,
  stack,
}) => {
  const handle = `kim_${randomUUID().slice(0, 6)}`;
  const email = `${handle}@example.com`;
  const phone = await openPhone();

  await phone.tapButton('Sign in');
  const popupOpened = phone.page.waitForEvent('popup');
  await phone.tapButton('Email code: the real flow');
  const popup = await popupOpened;
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Send code' }).click();
  await expect(popup.getByLabel('Code')).toBeVisible();
  const [mail] = stack.standIns.mailbox.listMail(email);
  await popup.getByLabel('Code').fill(mail.subject.slice(0, 6));
  await popup.getByRole('button', { name: 'Sign in' }).click();

  await phone.fillField('Name', 'Kim Okafor');
  await phone.fillField('Handle', `@${handle.toUpperCase()}`);
  await phone.tapButton('Continue');
  await phone.tapButton('Allow');
  await expect(phone.getText('Know when to leave')).toBeVisible();
  await phone.tapButton('Skip');

  await phone.tapButton('Settings');
  await expect(phone.getText(`@${handle} | ${email}`)).toBeVisible();
});

test('the chosen theme survives a restart', async ({ openPhone, stack }) => {
  const phone = await openPhone(await stack.createUser());
  await phone.tapButton('Settings');
  await phone.selectOption('Theme', 'Dark');

  await phone.restartApp();

  await expect(phone.page.getByRole('heading').first()).toHaveCSS('color', 'rgb(201, 192, 255)');
});

test('deleting the account returns to Sign-in and ends its sessions', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);

  await phone.tapButton('Settings');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  expect((await user.request('GET', '/sync')).status).toBe(401);
});

test('deleting the account first names the calendars that others would lose', async ({
  openPhone,
  stack,
}) => {
  const { ada, ben } = await createContacts(stack);
  await createCalendarWithMembers(ada, 'Home', [[ben, 'edit']]);
  const phone = await openPhone(ada);

  await phone.tapButton('Settings');
  await phone.tapButton('Delete account');

  await expect(phone.getText(/^Everyone loses Home /)).toBeVisible();
});
