import { readFile } from 'node:fs/promises';
import { timeEntryKind } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { createJob, createTeam, setPlan, startTimer } from '../server/test/business/support';
import { openJob } from './support/business';
import { expect, test } from './support/fixtures';

test('acceptance 11: starting the timer on job B ends the entry on job A', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, client, job: jobA } = await createTeam(stack, { title: 'Job A' });
  const jobB = await createJob(owner, client, { title: 'Job B', assigneeIds: [worker.id] });
  const phone = await openPhone(worker, { now: '2025-01-15T09:00:00Z' });
  await openJob(phone, 'Job A');
  await phone.tapButton('Start timer');
  await phone.tapButton('Back');

  await phone.advanceClockTo('2025-01-15T09:45:00Z');
  await openJob(phone, 'Job B');
  await phone.tapButton('Start timer');
  await expect(phone.getButton(/09:45 – now/)).toBeVisible();
  await expect(phone.getButton('Stop timer')).toBeVisible();
  await phone.tapButton('Back');
  await openJob(phone, 'Job A');
  await expect(phone.getButton(/09:00 – 09:45/)).toBeVisible();
  await expect(phone.getButton('Start timer')).toBeVisible();

  await expect.poll(() => owner.listRecords(timeEntryKind)).toHaveLength(2);
  const [entryA, entryB] = sortBy(
    await owner.listRecords(timeEntryKind),
    (entry) => entry.startedAt,
  );
  expect(entryA).toMatchObject({ jobId: jobA.id, endedAt: entryB.startedAt });
  expect(entryB).toMatchObject({ jobId: jobB.id, endedAt: null });
});

test('time is added and corrected by hand, and exported on its local day', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, business } = await createTeam(stack);
  const timezoneId = 'America/Los_Angeles';
  await owner.call('PATCH', `/businesses/${business.id}`, { timeZone: timezoneId });
  await worker.call('PATCH', '/me', { displayName: 'Alex' });
  const phone = await openPhone(worker, { timezoneId, now: '2025-06-26T21:00:00-07:00' });
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('Add time');
  await phone.pickDateOrTime('Start time', '18:00');
  await phone.tapButton('Save');
  await phone.tapButton(/18:00 – 21:00/);
  await phone.pickDateOrTime('End time', '19:30');
  await phone.tapButton('Save');
  await phone.tapButton('Back');

  await phone.tapButton('Business menu');
  await phone.tapButton('Timesheet');
  await expect(phone.getText('Thursday 26 June')).toBeVisible();
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tapButton('Export');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Timesheet Alex 2025-06-23.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Alex,2025-06-26,18:00,19:30,90,1.5,Rewire kitchen,Corner Cafe',
  );
});

test('the owner ends a timer that a worker forgot', async ({ stack, openPhone }) => {
  const { owner, worker, job } = await createTeam(stack);
  await startTimer(worker, job, '2025-01-15T09:00:00Z');
  const phone = await openPhone(owner, { now: '2025-01-15T21:00:00Z' });
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton(/09:00 – now/);
  await phone.pickDateOrTime('End time', '17:00');
  await phone.tapButton('Save');
  await expect
    .poll(() => worker.listRecords(timeEntryKind))
    .toMatchObject([{ endedAt: '2025-01-15T17:00:00.000Z' }]);
});

test('after a downgrade the timer still stops, and adding a job opens Plans', async ({
  stack,
  openPhone,
}) => {
  const { owner, job } = await createTeam(stack);
  await startTimer(owner, job);
  await setPlan(owner, 'free');
  const phone = await openPhone(owner);
  await phone.tapButton('Stop timer');
  await expect
    .poll(() => owner.listRecords(timeEntryKind))
    .toMatchObject([{ endedAt: expect.any(String) }]);

  await phone.tapTab('Business');
  await expect(phone.getText('Read-only')).toBeVisible();
  await phone.tapButton('New job');
  await expect(phone.page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});
