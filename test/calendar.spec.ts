import { readFile } from 'node:fs/promises';
import { categoryKind } from '@daycomb/core/calendar';
import { listSummaries } from '../server/test/calendar/support';
import { createUserWithEvents, NOW } from './calendarSupport';
import { expect, test } from './support/fixtures';

test('a custom repeat is created, then changed for one date and for the following ones', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user, { now: NOW });
  await phone.tapTab('Calendar');
  await phone.tapButton('New event');
  await phone.fillField('Title', 'Swim');
  await phone.selectOption('Repeats', 'Custom');
  await phone.dialog.getByRole('checkbox', { name: 'Thursday' }).click();
  await phone.selectOption('Stops', 'On a date');
  await phone.pickDateOrTime('Last day', '2027-03-11');
  await phone.tapButton('Done');
  await phone.tapButton('Save');

  await phone.tapButton(/^Swim.*Thu 4 Mar/);
  await phone.tapButton('Edit');
  await phone.pickDateOrTime('Starts date', '2027-03-05');
  await phone.tapButton('Save');
  await phone.tapButton('This event');
  await expect(phone.getText('Fri 5 Mar | 13:00 – 14:00')).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapButton('Next week');
  await phone.tapButton(/^Swim.*Tue 9 Mar/);
  await phone.tapButton('Edit');
  await phone.fillField('Title', 'Dive');
  await phone.tapButton('Save');
  await phone.tapButton('This and following events');
  await expect(phone.getButton(/^Dive/)).toHaveCount(2);
  await expect
    .poll(() => listSummaries(user))
    .toEqual([
      '2027-03-02T13:00 Swim',
      '2027-03-05T13:00 Swim',
      '2027-03-09T13:00 Dive',
      '2027-03-11T13:00 Dive',
    ]);
});

test('deleting the following events keeps the earlier ones', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, { rrule: 'FREQ=DAILY' }), {
    now: NOW,
  });
  await phone.tapTab('Calendar');
  await phone.tapButton(/^Swim.*Thu 4 Mar/);
  await phone.tapButton('Edit');
  await phone.tapButton('Delete event');
  await phone.tapButton('This and following events');
  await expect(phone.getButton(/^Swim/)).toHaveCount(2);
});

test('an end before the start is explained beside its field', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, {}), { now: NOW });
  await phone.tapButton(/Swim/);
  await phone.tapButton('Edit');
  await phone.pickDateOrTime('Ends time', '09:00');
  await phone.tapButton('Save');
  await expect(phone.page.getByRole('alert').first()).toHaveText(
    'The end cannot be before the start.',
  );
});

test("an event in another zone is shown in the phone's time", async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, {}), { now: NOW });
  await phone.tapButton(/Swim/);
  await phone.tapButton('Edit');
  await phone.openField('Time zone');
  await phone.fillField('Search', 'new york');
  await phone.dialog.getByRole('radio', { name: 'New York' }).click();
  await phone.tapButton('Save');
  await expect(phone.getText('Tue 2 Mar | 20:15 – 21:00')).toBeVisible();
  await expect(phone.getText('15:15 in New York')).toBeVisible();
});

test('a 14:00 London event reads 15:00 when the app resumes in Paris', async ({
  openPhone,
  stack,
}) => {
  const user = await createUserWithEvents(stack, { start: '2027-03-02T14:00Z' });
  const phone = await openPhone(user, { now: NOW, timezoneId: undefined });
  const devTools = await phone.page.context().newCDPSession(phone.page);
  async function resumeInZone(timezoneId) {
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  await resumeInZone('Europe/London');
  await expect(phone.getButton(/^14:00.*Swim/)).toBeVisible();
  await resumeInZone('Europe/Paris');
  await expect(phone.getButton(/^15:00.*Swim/)).toBeVisible();
});

test('the week start and the clock follow the locale', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, {}), {
    now: NOW,
    locale: 'en-US',
  });
  await phone.tapTab('Calendar');
  await expect(phone.getButton('Sunday, February 28')).toBeVisible();
  await expect(phone.getButton(/^Swim.*3:15 PM/)).toBeVisible();
});

test('a long press on an empty slot creates an event at that time', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await phone.tapTab('Calendar');
  const column = await phone.page.getByTestId('slots-2027-03-04').boundingBox();
  await phone.page.mouse.move(column.x + 10, column.y + (column.height * 10.6) / 24);
  await phone.page.mouse.down();
  await expect(phone.getButton('Starts date: Thu 4 Mar')).toBeVisible();
  await expect(phone.getButton('Starts time: 10:30')).toBeVisible();
});

test('the month view lists a multi-day event on each of its days', async ({ openPhone, stack }) => {
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await phone.tapTab('Calendar');
  await phone.tapTab('Month');
  await phone.tapButton(/^Saturday 13 March/);
  await phone.tapButton('New event');
  await phone.fillField('Title', 'Camping');
  await phone.tapSwitch('All day');
  await phone.pickDateOrTime('Ends', '2027-03-15');
  await phone.tapButton('Save');
  await expect(phone.getButton(/1 entry$/)).toHaveCount(3);
  await phone.tapButton(/^Monday 15 March/);
  await expect(phone.getButton(/^All day.*Camping/)).toBeVisible();
});

test('a category is created, renamed and recoloured', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);
  await phone.tapButton('Settings');
  await phone.tapButton('Categories');
  await phone.tapButton('New category');
  await phone.fillField('Name', 'Sport');
  await phone.tapButton('Save');
  await phone.tapButton('Sport');
  await phone.fillField('Name', 'Training');
  await phone.page.getByRole('radio', { name: 'Teal' }).click();
  await phone.tapButton('Save');
  await expect
    .poll(() => user.listRecords(categoryKind))
    .toContainEqual(expect.objectContaining({ name: 'Training', color: '#00697F' }));
});

test('deleting a category moves its events to the default one', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, {}), { now: NOW });
  await phone.tapButton(/Swim/);
  await phone.tapButton('Edit');
  await phone.selectOption('Category', 'Family');
  await phone.tapButton('Save');
  await phone.tapButton('Back');
  await expect(phone.getButton(/Swim.*Family/)).toBeVisible();

  for (const name of [
    'Settings',
    'Categories',
    'Family',
    'Delete category',
    'Delete',
    'Back',
    'Back',
  ])
    await phone.tapButton(name);
  await expect(phone.getButton(/Swim.*Self/)).toBeVisible();
});

test('the calendar is exported from Settings', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, {}));
  await phone.tapButton('Settings');
  await phone.tapButton('Import or export calendar');
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Export my calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Swim');
});
