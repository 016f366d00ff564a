import { businessKind, clientKind, jobKind } from '@daycomb/core/business';
import {
  addJobPhoto,
  createBusiness,
  createTeam,
  inviteUser,
  startTimer,
} from '../server/test/business/support';
import { choosePhoto, openJob } from './support/business';
import { expect, test } from './support/fixtures';

test('on Free, the Business tab explains business mode and leads to Plans', async ({
  stack,
  openPhone,
}) => {
  const phone = await openPhone(await stack.createUser());
  await phone.tapTab('Business');
  await expect(phone.getText('Business mode comes with Pro and Max.')).toBeVisible();
  await phone.tapButton('See plans');
  await expect(phone.page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('an owner sets up a business and books a job for a new client', async ({
  stack,
  openPhone,
}) => {
  const owner = await stack.createUser('pro');
  const phone = await openPhone(owner);
  await phone.tapTab('Business');
  await phone.tapButton('Set up your business');
  await phone.fillField('Name', 'Bright Sparks');
  await phone.openField('Currency');
  await phone.fillField('Search', 'sterling');
  await phone.dialog.getByRole('radio', { name: /^GBP/ }).click();
  await phone.fillField('Tax rate %', '17,5');
  await phone.fillField('Hourly rate', '48.50');
  await phone.fillField('Next invoice number', '1200');
  await phone.openField('Logo');
  await choosePhoto(phone);
  await expect(phone.getButton('Clear Logo')).toBeVisible();
  await phone.tapButton('Save');

  await phone.tapButton('New job');
  await phone.fillField('Title', 'Hall lights');
  await phone.openField('Client');
  await phone.tapButton('New client');
  await phone.fillField('Name', 'School office');
  await phone.openField('Address');
  await phone.fillField('Place or address', 'Hillside');
  await phone.tapButton(/^Hillside School/);
  await phone.tapButton('Save');
  await expect(phone.getButton('Client: School office')).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getButton('Start timer')).toBeVisible();
  await expect
    .poll(() => owner.listRecords(jobKind))
    .toMatchObject([{ title: 'Hall lights', lat: 51.46, assigneeIds: [owner.id] }]);
  expect(await owner.listRecords(businessKind)).toMatchObject([
    {
      currency: 'GBP',
      taxRatePct: 17.5,
      hourlyRate: 4850,
      timeZone: 'Europe/London',
      logoKey: expect.any(String),
    },
  ]);
});

test('a client is edited, called and archived', async ({ stack, openPhone }) => {
  const { owner } = await createTeam(stack);
  const phone = await openPhone(owner);
  const openedUrls = [];
  await phone.page.exposeFunction('recordOpenedUrl', (url) => openedUrls.push(url));
  await phone.page.evaluate('void (window.open = window.recordOpenedUrl)');
  await phone.tapTab('Business');
  await phone.tapTab('Clients');
  await phone.tapButton(/^Corner Cafe/);
  await expect(phone.getButton(/^Rewire kitchen/)).toBeVisible();

  await phone.tapButton('More');
  await phone.tapButton('Edit');
  await phone.fillField('Email', 'cafe@example.com');
  await phone.tapButton('Save');
  await phone.tapButton('Call');
  await phone.tapButton('Email');
  await expect.poll(() => openedUrls).toEqual(['tel:01632960100', 'mailto:cafe@example.com']);

  await phone.tapButton('More');
  await phone.tapButton('Archive');
  await expect.poll(() => owner.listRecords(clientKind)).toMatchObject([{ archived: true }]);
});

test('a worker on Free is invited by handle, accepts and is promoted', async ({
  stack,
  openPhone,
}) => {
  const [owner, worker] = [await stack.createUser('pro'), await stack.createUser()];
  await createBusiness(owner);
  await worker.call('PATCH', '/me', { displayName: 'Alex' });
  const [ownerPhone, workerPhone] = [await openPhone(owner), await openPhone(worker)];

  await ownerPhone.tapTab('Business');
  await ownerPhone.tapTab('Team');
  await ownerPhone.tapButton('Invite someone');
  await ownerPhone.fillField('Handle', worker.session.user.handle);
  await ownerPhone.tapButton(/^Alex/);
  await ownerPhone.tapButton('Invite as worker');
  await expect(ownerPhone.getButton(/^Alex.*Invited/)).toBeVisible();

  await workerPhone.notifications.getByText('Team invitation').click();
  await workerPhone.tapButton('Accept');
  await expect(workerPhone.page.getByRole('heading', { name: 'Sparks' })).toBeVisible();
  await expect(workerPhone.getButton('New job')).toBeHidden();

  await ownerPhone.tapButton(/^Alex/);
  await ownerPhone.tapButton('Make admin');
  await expect(ownerPhone.dialog).toContainText('An admin also sees');
  await ownerPhone.tapButton('Make admin');
  await expect(workerPhone.getButton('New job')).toBeVisible();
});

test('an invitation is declined', async ({ stack, openPhone }) => {
  const [owner, invitee] = [await stack.createUser('pro'), await stack.createUser()];
  await inviteUser(owner, await createBusiness(owner), invitee);
  const phone = await openPhone(invitee);
  await phone.tapTab('Business');
  await phone.tapButton('Decline');
  await expect(phone.getButton('Accept')).toBeHidden();
  await expect(phone.getButton('See plans')).toBeVisible();
});

test("removing a worker clears the job and the timer from the worker's phone", async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, job } = await createTeam(stack);
  await startTimer(worker, job);
  const [ownerPhone, workerPhone] = [await openPhone(owner), await openPhone(worker)];
  await openJob(workerPhone, 'Rewire kitchen');

  await ownerPhone.tapTab('Business');
  await ownerPhone.tapTab('Team');
  await ownerPhone.tapButton(/Worker \| On Rewire kitchen/);
  await ownerPhone.tapButton('Remove from team');
  await ownerPhone.tapButton('Remove');
  await expect(workerPhone.getText('No longer available')).toBeVisible();

  await workerPhone.goOffline();
  await workerPhone.restartApp();
  await expect(workerPhone.getButton('Stop timer')).toBeHidden();
  await workerPhone.tapTab('Business');
  await expect(workerPhone.getButton('See plans')).toBeVisible();
});

test('removing a worker deletes the job photos that their phone had downloaded', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, member, job } = await createTeam(stack);
  await addJobPhoto(owner, job);
  const { page } = await openPhone(worker);

  function countStoredFiles() {
    return page.evaluate(async (databaseName) => {
      function waitForResult(request) {
        return new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      }
      const databases = await indexedDB.databases();
      if (!databases.some(({ name }) => name === databaseName)) return undefined;
      const database = await waitForResult(indexedDB.open(databaseName));
      return waitForResult(database.transaction('blobs').objectStore('blobs').count());
    }, `media-${worker.id}`);
  }

  await expect.poll(countStoredFiles).toBe(1);
  await owner.call('DELETE', `/team-members/${member.id}`);
  await expect.poll(countStoredFiles).toBe(0);
});

test('an owner transfers the business while deleting their account, and their hours stay', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker, job } = await createTeam(stack);
  await startTimer(owner, job);
  const ownerPhone = await openPhone(owner);
  await ownerPhone.tapButton('Settings');
  await ownerPhone.tapButton(/^Delete account/);
  await ownerPhone.tapButton('Transfer business');
  await ownerPhone.tapButton(new RegExp(worker.session.user.handle));
  await ownerPhone.tapButton('Transfer');
  await expect(ownerPhone.getText(/under “Former member”/)).toBeVisible();
  await ownerPhone.tapButton(/^Delete/);
  await ownerPhone.dialog.getByRole('button', { name: /^Delete/ }).click();
  await expect(ownerPhone.getButton('Sign in')).toBeVisible();

  const workerPhone = await openPhone(worker);
  await openJob(workerPhone, 'Rewire kitchen');
  await expect(workerPhone.getButton(/^Former member/)).toBeVisible();
});

test('an owner switches between two businesses and closes one', async ({ stack, openPhone }) => {
  const { owner } = await createTeam(stack);
  await createBusiness(owner, { name: 'Pipes' });
  const phone = await openPhone(owner);
  await phone.tapTab('Business');
  await phone.tapButton('Business menu');
  await phone.tapButton('Switch to Pipes');
  await expect(phone.getText('No jobs here')).toBeVisible();

  await phone.tapButton('Business menu');
  await phone.tapButton('Business details');
  await phone.tapButton('Close business');
  await phone.tapButton('Close and delete everything');
  await expect(phone.page.getByRole('heading', { name: 'Sparks' })).toBeVisible();
  expect(await owner.listRecords(businessKind)).toMatchObject([{ name: 'Sparks' }]);
});
