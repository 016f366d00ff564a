import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertScheduleToEvent, parseSchedule } from '../../src/capture';

/** Wednesday 9 June, 11:00 in London. */
const CONTEXT = { now: '2027-06-09T10:00:00.000Z', zone: 'Europe/London', isMonthFirst: false };
const NOTHING = { date: null, time: null, endDate: null, endTime: null, rrule: null };

test.each([
  ['Dentist Friday 3pm', { title: 'Dentist', date: '2027-06-11', time: '15:00' }],
  ['Friday dentist at 3', { title: 'dentist', date: '2027-06-11', time: '15:00' }],
  [
    'Lunch with Sam on Monday at 12:30',
    { title: 'Lunch with Sam', date: '2027-06-14', time: '12:30' },
  ],
  ['Call the bank at 4', { title: 'Call the bank', date: '2027-06-09', time: '16:00' }],
  ['Flight 05:30', { title: 'Flight', date: '2027-06-10', time: '05:30' }],
  ['Check the oven in 2 hours', { title: 'Check the oven', date: '2027-06-09', time: '13:00' }],
  ['Call Ana tomorrow 9am EDT', { title: 'Call Ana', date: '2027-06-10', time: '14:00' }],
  ['Renew passport 3 March', { title: 'Renew passport', date: '2028-03-03' }],
  ['Camping 12-14 July', { title: 'Camping', date: '2027-07-12', endDate: '2027-07-14' }],
  [
    'Bins every other Tuesday',
    { title: 'Bins', date: '2027-06-15', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU' },
  ],
  [
    'Gym every mon and thu 7-8am',
    {
      title: 'Gym',
      date: '2027-06-10',
      time: '07:00',
      endTime: '08:00',
      rrule: 'FREQ=WEEKLY;BYDAY=MO,TH',
    },
  ],
  ['Buy 3 lemons', { title: 'Buy 3 lemons' }],
  ['Call May now', { title: 'Call May now' }],
])('reads "%s"', (text, expected) => {
  expect(parseSchedule(text, CONTEXT)).toEqual({ ...NOTHING, ...expected });
});

test.each([
  [false, '2027-08-07'],
  [true, '2027-07-08'],
])('with isMonthFirst %s, 7/8 is %s', (isMonthFirst, expectedDate) => {
  expect(parseSchedule('Party 7/8', { ...CONTEXT, isMonthFirst }).date).toBe(expectedDate);
});

test('"tomorrow" follows the local date, not the UTC one', () => {
  const context = { ...CONTEXT, now: '2027-06-09T20:00:00.000Z', zone: 'Pacific/Auckland' };

  expect(parseSchedule('Run tomorrow', context).date).toBe('2027-06-11');
});

test('no combination of words gives an event that ends before it starts', () => {
  const words = [
    'Tea',
    'Friday',
    'monday',
    'tomorrow',
    'at',
    'to',
    '-',
    '3',
    '5',
    '11pm',
    '9am',
    '14:30',
    '7/8',
    '2 Jan',
    'every day',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 7 }), (chosenWords) => {
      const schedule = parseSchedule(chosenWords.join(' '), CONTEXT);
      const { start, end } = convertScheduleToEvent(schedule, '2027-06-09', CONTEXT.zone);
      expect(end >= start).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
