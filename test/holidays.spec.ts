import { expect, test } from './support/fixtures';

const ST_ANDREWS_DAY = '2027-11-30T09:00:00Z';

async function openPhoneInScotland(openPhone, stack) {
  const phone = await openPhone(await stack.createUser(), { now: ST_ANDREWS_DAY });
  await phone.tapButton('Settings');
  await phone.selectOption('Holiday country', 'United Kingdom');
  await phone.selectOption('Holiday region', 'Scotland');
  await phone.tapButton('Back');
  await expect(phone.getText('St Andrew’s Day')).toBeVisible();
  return phone;
}

test('the holidays of the chosen region show in the calendar offline', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhoneInScotland(openPhone, stack);

  await phone.goOffline();
  await phone.restartApp();
  await phone.tapTab('Calendar');

  await expect(phone.getText('St Andrew’s Day').last()).toBeVisible();
});

test('choosing no country removes the holidays', async ({ openPhone, stack }) => {
  const phone = await openPhoneInScotland(openPhone, stack);

  await phone.tapButton('Settings');
  await phone.selectOption('Holiday country', 'None');
  await phone.tapButton('Back');

  await expect(phone.getText('Nothing planned today')).toBeVisible();
});
