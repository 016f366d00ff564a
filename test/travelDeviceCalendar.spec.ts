import { expect, test } from './support/fixtures';

async function openPhoneWithOverlay(openPhone, stack) {
  const phone = await openPhone(await stack.createUser(), { now: '2027-03-02T09:00:00Z' });
  await phone.tapButton('Settings');
  await phone.tapSwitch('Show phone calendars');
  await phone.restartApp();
  await expect(phone.getText('Team check-in')).toBeVisible();
  return phone;
}

test('an event of a phone calendar opens read-only', async ({ openPhone, stack }) => {
  const phone = await openPhoneWithOverlay(openPhone, stack);

  await phone.getText('Team check-in').click();

  await expect(phone.getText('Read-only')).toBeVisible();
  await expect(phone.getButton('Edit')).toHaveCount(0);
});

test('hiding a phone calendar removes its events', async ({ openPhone, stack }) => {
  const phone = await openPhoneWithOverlay(openPhone, stack);

  await phone.tapButton('Settings');
  await phone.toggleOptions('Phone calendars', ['Office']);
  await phone.tapButton('Back');

  await expect(phone.getText('Nothing planned today')).toBeVisible();
});
