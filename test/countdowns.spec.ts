import { expect, test } from './support/fixtures';

let phone;
test.beforeEach(async ({ openPhone, stack }) => {
  phone = await openPhone(await stack.createUser(), { now: '2027-12-23T21:30:00Z' });
});

async function addCountdown(title) {
  await phone.tapButton('Add');
  await phone.tapButton('Countdown');
  await phone.fillField('Title', title);
  await phone.page.getByRole('radio', { name: '🎄' }).click();
  await phone.pickDateOrTime('Date', '2027-12-25');
  await phone.tapButton('Save');
}

test('a countdown to 25 December shows 2 days on the 23rd and is archived on the day', async () => {
  await addCountdown('Christmas');
  await phone.tapButton('2 days 🎄 Christmas');

  await phone.advanceClockTo('2027-12-25T00:00:00Z');

  await expect(phone.getText('0 coming up')).toBeVisible();
  await phone.tapButton('Archive (1)');
  await expect(phone.getText('🎄 Christmas')).toBeVisible();
});

test('giving a countdown a time counts down to that time', async () => {
  await addCountdown('Late film');
  await phone.tapButton(/Late film/);
  await phone.tapButton(/Late film Sat 25 Dec/);

  await phone.pickDateOrTime('Time', '23:00');
  await phone.tapButton('Save');

  await expect(phone.getButton('3 days 🎄 Late film Sat 25 Dec | 23:00')).toBeVisible();
});

test('a fourth countdown on Free opens Plans, offline too', async () => {
  await phone.goOffline();
  for (const title of ['Presents', 'Lunch', 'Walk']) await addCountdown(title);

  await phone.tapButton('Add');
  await phone.tapButton('Countdown');

  await expect(phone.getText(/The Free plan allows up to 3 countdowns/)).toBeVisible();
});
