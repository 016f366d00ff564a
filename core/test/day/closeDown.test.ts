import { describe, expect, test } from 'vitest';
import { updateJob } from '../../src/business';
import { findFirstTrip, isEvening, listUninvoicedJobs, needsReminder } from '../../src/day';
import { documentKind } from '../../src/documents';
import { addMinutes, MINUTES_PER_DAY } from '../../src/time';
import { BUSINESS_ID, createTestBusiness, getInstantAt, NOW } from '../business/testBusiness';
import { createEntry, createRange, SCHOOL } from './support';

test.each([
  ['16:59', false],
  ['17:00', true],
  ['22:59', true],
  ['23:00', false],
])('isEvening at %s UTC in Paris is %s', (time, expected) => {
  expect(isEvening(getInstantAt(time), 'Europe/Paris')).toBe(expected);
});

describe('uninvoiced jobs', () => {
  function createCompletedJob() {
    const { records, addJob, runCommand } = createTestBusiness();
    addJob({ title: 'Still open' });
    return { records, jobId: runCommand(updateJob, { id: addJob(), status: 'completed' }) };
  }

  test('only a completed job is listed', () => {
    const { records, jobId } = createCompletedJob();
    expect(listUninvoicedJobs(records, BUSINESS_ID, NOW)).toMatchObject([{ id: jobId }]);
  });

  test.each([
    ['draft', 'invoice', 0],
    ['void', 'invoice', 1],
    ['sent', 'quote', 1],
  ])('with a %s %s, the list has length %i', (status, kind, expectedCount) => {
    const { records, jobId } = createCompletedJob();
    records.set(documentKind.name, 'document', { id: 'document', jobId, kind, status });

    expect(listUninvoicedJobs(records, BUSINESS_ID, NOW)).toHaveLength(expectedCount);
  });

  test('a job leaves the list after 30 days', () => {
    const { records } = createCompletedJob();
    const now = addMinutes(NOW, 30 * MINUTES_PER_DAY + 1);
    expect(listUninvoicedJobs(records, BUSINESS_ID, now)).toEqual([]);
  });
});

describe('needsReminder', () => {
  const INVOICE = {
    kind: 'invoice',
    status: 'sent',
    total: 100,
    amountPaid: 0,
    dueDate: '2027-03-01',
    mail: null,
  };
  const REMINDER = { isReminder: true, status: 'sent', requestedAt: '2027-03-04T18:00:00.000Z' };

  test.each([
    [true, 'partly paid', { amountPaid: 40 }],
    [false, 'paid', { amountPaid: 100 }],
    [false, 'due today', { dueDate: '2027-03-10' }],
    [false, 'reminded six days ago', { mail: REMINDER }],
    [
      true,
      'reminded seven days ago',
      { mail: { ...REMINDER, requestedAt: '2027-03-03T18:00:00.000Z' } },
    ],
    [true, 'reminded by a mail that failed', { mail: { ...REMINDER, status: 'failed' } }],
    [true, 'mailed but never reminded', { mail: { ...REMINDER, isReminder: false } }],
  ])('is %s for an invoice that is %s', (expected, _name, fields) => {
    expect(needsReminder({ ...INVOICE, ...fields }, NOW, 'UTC')).toBe(expected);
  });

  test('uses the date in the zone of the business', () => {
    expect(needsReminder({ ...INVOICE, dueDate: '2027-03-10' }, NOW, 'Pacific/Auckland')).toBe(
      true,
    );
  });
});

test('the first trip is the first entry with a place that starts in the range', () => {
  const entries = [
    createEntry('earlier', '06:00', '09:00', SCHOOL),
    createEntry('call', '08:15', '08:30'),
    createEntry('drop-off', '08:45', '09:00', SCHOOL),
  ];
  const trip = findFirstTrip(entries, createRange('08:00', '20:00'), getInstantAt('05:00'));
  expect(trip.key).toBe('drop-off');
});
