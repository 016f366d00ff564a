import { createEventInput } from '../server/test/calendar/support';
import { NOW } from './calendarSupport';
import { expect, test } from './support/fixtures';

const NEXT_TUESDAY = { start: '2027-03-09T10:00:00Z', end: '2027-03-09T11:00:00Z' };

let user;
let phone;
test.beforeEach(async ({ openPhone, stack }) => {
  user = await stack.createUser();
  phone = await openPhone(user, { now: NOW });
  await phone.tapTab('Calendar');
  await expect(phone.page.getByText('Week 10')).toBeAttached();
});

async function dragLeft(distance) {
  await phone.page.mouse.move(350, 30);
  await phone.page.mouse.down();
  await phone.page.mouse.move(350 - distance, 30, { steps: 8 });
}

test('a swipe turns the page', async () => {
  await dragLeft(250);
  await phone.page.mouse.up();
  await expect(phone.getText('Week 10')).toBeInViewport({ ratio: 1 });
});

test('the next page follows the finger during a swipe', async () => {
  await user.call('POST', '/events', createEventInput({ title: 'Dentist', ...NEXT_TUESDAY }));
  await dragLeft(250);
  await expect(phone.page.getByText('Dentist')).toBeInViewport();
});

test('an arrow turns the page back after a swipe', async () => {
  await dragLeft(250);
  await phone.page.mouse.up();
  await phone.tapButton('Previous week');
  await expect(phone.getText('Week 9')).toBeInViewport({ ratio: 1 });
});

test('quick taps turn one page each', async () => {
  await phone.getButton('Next week').click({ clickCount: 5 });
  await expect(phone.getText('Week 14')).toBeInViewport({ ratio: 1 });
});

test('Today returns from a page that shares its slot', async () => {
  await phone.getButton('Next week').click({ clickCount: 3 });
  await phone.tapButton('Today');
  await expect(phone.getText('Week 9')).toBeInViewport({ ratio: 1 });
});

test('turning the page keeps the hours that are in view', async () => {
  await expect(phone.getText('23')).not.toBeInViewport();
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 2000);
  await expect(phone.getText('23')).toBeInViewport();

  await phone.tapButton('Next week');
  await expect(phone.getText('Week 10')).toBeInViewport();
  await expect(phone.getText('23')).toBeInViewport();
});

test('a screen reader finds only the current page', async () => {
  await expect(phone.getButton(/^Monday/)).toHaveAccessibleName('Monday 1 March');
});
