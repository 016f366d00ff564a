import { expect, test } from 'vitest';
import { findPackUpTrip, getPackUpRange } from '../../src/day';
import { getInstantAt } from '../business/testBusiness';
import { createEntry, SCHOOL, SITE } from './support';

const PICK_UP = createEntry('pick-up', '15:15', '16:00', SCHOOL);

test.each([
  ['has started', createEntry('assembly', '11:00', '13:00', SCHOOL)],
  ['has no coordinates', createEntry('call', '13:00', '13:30')],
  ['is at the address of the job', createEntry('inspection', '13:00', '13:30', SITE)],
  ['was handed over', createEntry('swim', '13:00', '14:00', { ...SCHOOL, assigneeId: 'sam' })],
])('pack-up skips an entry that %s', (_name, entry) => {
  expect(findPackUpTrip(SITE, [entry, PICK_UP], getInstantAt('12:00'))).toBe(PICK_UP);
});

test('in the morning, the range ends at local midnight', () => {
  expect(getPackUpRange(getInstantAt('08:00'), 'Europe/Paris').end).toBe(getInstantAt('23:00'));
});

test('at night, the range extends past midnight', () => {
  expect(getPackUpRange(getInstantAt('23:00'), 'UTC').end).toBe('2027-03-11T05:00:00.000Z');
});
