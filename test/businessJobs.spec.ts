import { jobKind, signatureKind } from '@daycomb/core/business';
import sharp from 'sharp';
import { getSamplePlace } from '../dev/server/travel/gazetteer';
import { addJobPhoto, createJob, createTeam } from '../server/test/business/support';
import { downloadBytes, signMedia } from '../server/test/media/support';
import { choosePhoto, drawSignature, openJob } from './support/business';
import { expect, test } from './support/fixtures';

const NOW = '2025-01-15T08:00:00Z';

test('a worker does a whole job offline, restarts and reconnects, and the owner sees all of it', async ({
  stack,
  openPhone,
}) => {
  test.slow();
  const { owner, worker } = await createTeam(stack, {
    scheduledAt: NOW,
    checklist: ['Isolate the supply'],
  });
  const phone = await openPhone(worker, { now: NOW });
  await openJob(phone, 'Rewire kitchen');
  await phone.goOffline();

  await phone.tapButton('Start timer');
  await phone.page.getByRole('checkbox', { name: 'Isolate the supply' }).click();
  await phone.tapButton('Edit checklist');
  await phone.fillField('New item', 'Replace cooker cable');
  await phone.tapButton('Add');
  await phone.tapButton('Back');
  await phone.page.getByRole('checkbox', { name: 'Replace cooker cable' }).click();
  await phone.tapButton('Add a note');
  await phone.fillField('Note', 'The old circuit had no earth.');
  await phone.tapButton('Save');
  await phone.tapButton('Add photos');
  await choosePhoto(phone);
  await expect(phone.getText('Retry')).toBeVisible();

  await phone.restartApp();
  await phone.advanceClockTo('2025-01-15T09:30:00Z');
  await expect(phone.page.getByRole('timer')).toHaveText(/^1:(29|30):/);
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('Complete job');
  await phone.tapButton('Get signature');
  await phone.fillField('Name', 'Priya Nair');
  await drawSignature(phone);
  await phone.tapButton('Save');
  await expect(phone.getText('Signed by Priya Nair')).toBeVisible();
  await phone.restartApp();
  expect(await owner.listRecords(jobKind)).toMatchObject([{ status: 'scheduled' }]);
  await phone.goOnline();

  const ownerPhone = await openPhone(owner, { now: '2025-01-15T12:00:00Z' });
  await openJob(ownerPhone, 'Rewire kitchen');
  await expect(ownerPhone.getText('Completed')).toBeVisible();
  await expect(ownerPhone.getText('2 of 2')).toBeVisible();
  await expect(ownerPhone.getText('The old circuit had no earth.')).toBeVisible();
  await expect(ownerPhone.getButton(/08:00 – 09:30.*1 h 30 min/)).toBeVisible();
  await expect(ownerPhone.getButton('Photo 1').locator('img')).toBeVisible();
  await expect(ownerPhone.getText('Signed by Priya Nair')).toBeVisible();
});

test('a signature needs a name and ink, and is stored once as an image', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker } = await createTeam(stack);
  const phone = await openPhone(worker, { colorScheme: 'dark' });
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('Get signature');
  await phone.tapButton('Save');
  await expect(phone.getText('Name is needed.')).toBeVisible();
  await expect(phone.getText('Sign in the box.')).toBeVisible();

  await phone.fillField('Name', 'Priya Nair');
  await drawSignature(phone);
  await phone.tapButton('Save');
  await expect(phone.getText('Signed by Priya Nair')).toBeVisible();
  await expect(phone.getButton('Get signature')).toBeHidden();

  await expect.poll(() => owner.listRecords(signatureKind)).toHaveLength(1);
  const [{ imageKey }] = await owner.listRecords(signatureKind);
  const { channels } = await sharp(
    await downloadBytes((await signMedia(owner, imageKey)).url),
  ).stats();
  expect(channels[0].min, 'the darkest pixel is ink').toBeLessThan(50);
  expect(channels[0].mean, 'the background is white').toBeGreaterThan(240);
});

test("the owner's photo of an assigned job opens offline without having been viewed", async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, job } = await createTeam(stack);
  const phone = await openPhone(worker);
  const download = phone.page.waitForResponse(
    (response) => response.headers()['content-type'] === 'image/png',
  );
  await addJobPhoto(owner, job);
  await (await download).finished();

  await phone.goOffline();
  await phone.restartApp();
  await openJob(phone, 'Rewire kitchen');
  await expect(phone.getButton('Photo 1').locator('img')).toBeVisible();
});

test('an assignee is told of a new and a moved job, which has a reminder and a leave-by alert', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, client } = await createTeam(stack);
  const phone = await openPhone(worker, { now: NOW });
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('Back');
  await phone.tapTab('Today');

  const { locationName: address, lat, lng } = getSamplePlace('school');
  const job = await createJob(owner, client, {
    title: 'Hall lights',
    scheduledAt: '2025-01-15T10:00:00Z',
    assigneeIds: [worker.id],
    reminders: [60],
    address,
    lat,
    lng,
  });
  await expect(phone.notifications.filter({ hasText: 'New job: Hall lights' })).toBeVisible();
  await expect(phone.getButton(/Hall lights.*Job \| Hillside School/)).toBeVisible();

  await owner.call('PATCH', `/jobs/${job.id}`, { scheduledAt: '2025-01-15T14:00:00Z' });
  await expect(phone.notifications.filter({ hasText: 'Job moved: Hall lights' })).toBeVisible();
  await expect
    .poll(async () =>
      JSON.stringify(await phone.listPendingReminders())
        .match(/(?<="fireAt":")[^"]+/g)
        ?.sort(),
    )
    .toEqual(['2025-01-15T13:00:00.000Z', '2025-01-15T13:30:00.000Z']);
});

test('a duplicate has the client and an unticked checklist, and none of the work', async ({
  stack,
  openPhone,
}) => {
  const { owner } = await createTeam(stack, { checklist: ['Isolate the supply'] });
  const phone = await openPhone(owner);
  await openJob(phone, 'Rewire kitchen');
  await phone.page.getByRole('checkbox').click();
  await phone.tapButton('Complete job');

  await phone.tapButton('More');
  await phone.tapButton('Duplicate');
  await phone.fillField('Title', 'Rewire bathroom');
  await phone.tapButton('Save');

  await expect(phone.page.getByRole('heading', { name: 'Rewire bathroom' })).toBeVisible();
  await expect(phone.getButton('Corner Cafe')).toBeVisible();
  await expect(phone.page.getByRole('checkbox', { name: 'Isolate the supply' })).not.toBeChecked();
  await expect(phone.getButton('Complete job')).toBeVisible();
});

test('an edit changes only the edited fields of a job', async ({ stack, openPhone }) => {
  const { owner, job } = await createTeam(stack, { scheduledAt: NOW });
  const phone = await openPhone(owner);
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('More');
  await phone.tapButton('Edit');
  await phone.pickDateOrTime('Starts time', '14:30');
  await phone.selectOption('Length', /^3 h$/);
  await owner.call('PATCH', `/jobs/${job.id}`, { title: 'Renamed elsewhere' });
  await phone.tapButton('Save');

  await expect
    .poll(() => owner.listRecords(jobKind))
    .toMatchObject([
      { title: 'Renamed elsewhere', scheduledAt: '2025-01-15T14:30:00.000Z', durationMinutes: 180 },
    ]);
});

test('checklist text that is still being typed is kept on leaving', async ({
  stack,
  openPhone,
}) => {
  const { owner } = await createTeam(stack, { checklist: ['Isolate', 'Obsolete'] });
  const phone = await openPhone(owner);
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('Edit checklist');
  await phone.tapButton('Delete Obsolete');
  await phone.fillField('New item', 'Tidy up');
  await phone.fillField('Item 1', 'Isolate the supply');
  await phone.tapButton('Back');
  await expect(phone.page.getByRole('checkbox')).toHaveText(['Isolate the supply', 'Tidy up']);
});

test('jobs are filtered by status, and a search covers every status', async ({
  stack,
  openPhone,
}) => {
  const { owner, client } = await createTeam(stack);
  const oldJob = await createJob(owner, client, { title: 'Façade lights' });
  await owner.call('PATCH', `/jobs/${oldJob.id}`, { status: 'completed' });
  const phone = await openPhone(owner);
  const jobRows = phone.getButton(/Corner Cafe/);
  await phone.tapTab('Business');
  await expect(jobRows).toHaveText([/Rewire kitchen/]);

  await phone.fillField('Search', 'facade');
  await expect(jobRows).toHaveText([/Façade lights/]);
  await phone.fillField('Search', '');
  await expect(jobRows).toHaveText([/Rewire kitchen/]);

  await phone.openField('Show');
  await phone.tapButton('Completed');
  await expect(jobRows).toHaveText([/Façade lights/]);
});

test('a job search follows a client that is renamed on another device', async ({
  stack,
  openPhone,
}) => {
  const { owner, client } = await createTeam(stack);
  const phone = await openPhone(owner);
  await phone.tapTab('Business');
  await phone.fillField('Search', 'pizzeria');
  await expect(phone.getButton(/Rewire kitchen/)).toBeHidden();

  await owner.call('PATCH', `/clients/${client.id}`, { name: 'Pizzeria Zia' });
  await expect(phone.getButton(/Rewire kitchen/)).toBeVisible();
});

test('a segment shows what changed while another was selected', async ({ stack, openPhone }) => {
  const { owner, client } = await createTeam(stack);
  const phone = await openPhone(owner);
  await phone.tapTab('Business');
  await phone.tapTab('Clients');
  await owner.call('PATCH', `/clients/${client.id}`, { name: 'Pizzeria Zia' });
  await expect(phone.getButton(/^Pizzeria Zia/)).toBeVisible();

  await phone.tapTab('Jobs');
  await expect(phone.getButton(/Rewire kitchen.*Pizzeria Zia/)).toBeVisible();
});
