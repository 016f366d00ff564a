import { expect, test } from 'vitest';
import {
  createCountdown,
  getDaysRemaining,
  partitionCountdowns,
  updateCountdown,
} from '../../src/countdowns';
import { toInstant } from '../../src/time';
import { createTestAccount, LONDON, PLAN_LIMIT_MESSAGE } from '../lists/testAccount';

const CHRISTMAS = { title: 'Christmas', targetDate: '2027-12-25', timeZone: LONDON };

function createAccountWithCountdowns(count, plan = 'free') {
  const account = createTestAccount(plan);
  const ids = Array.from({ length: count }, () => account.createItem(createCountdown, CHRISTMAS));
  return { account, ids };
}

test.each(
  [LONDON, 'America/Los_Angeles', 'Pacific/Auckland'].flatMap((zone) =>
    ['00:00:00', '12:00:00', '23:59:59'].map((time) => [time, zone]),
  ),
)('25 December is 2 days away at %s on the 23rd in %s', (time, zone) => {
  const { account } = createAccountWithCountdowns(1);
  const now = toInstant(`2027-12-23T${time}`, zone);
  const [countdown] = partitionCountdowns(account.records, now, zone).active;
  expect(getDaysRemaining(countdown, now)).toBe(2);
});

test('part of a day counts as a whole day', () => {
  const countdown = { targetAt: '2027-12-25T18:00:00.000Z' };
  expect(getDaysRemaining(countdown, '2027-12-23T17:59:00.000Z')).toBe(3);
});

test('a countdown is archived from its target on', () => {
  const { account, ids } = createAccountWithCountdowns(1);
  expect(partitionCountdowns(account.records, '2027-12-25T00:00:00.000Z', LONDON)).toMatchObject({
    active: [],
    archived: [{ id: ids[0] }],
  });
});

test('countdowns that have ended do not count towards the limit', () => {
  const { account } = createAccountWithCountdowns(3);
  account.now = '2027-12-26T00:00:00.000Z';
  account.createItem(createCountdown, { ...CHRISTMAS, targetDate: '2028-12-25' });
  expect(partitionCountdowns(account.records, account.now, LONDON).active).toHaveLength(1);
});

test('a new date cannot bring an ended countdown back above the limit', () => {
  const { account } = createAccountWithCountdowns(3);
  const id = account.createItem(createCountdown, { ...CHRISTMAS, targetDate: '2026-12-25' });
  expect(() => account.runCommand(updateCountdown, { id, ...CHRISTMAS })).toThrow(
    PLAN_LIMIT_MESSAGE,
  );
});

test('after a downgrade the newest countdown is read-only', () => {
  const { account, ids } = createAccountWithCountdowns(4, 'pro');
  account.setPlan('free');
  expect(() => account.runCommand(updateCountdown, { id: ids[3], title: 'Yule' })).toThrow(
    /read-only/,
  );
});
