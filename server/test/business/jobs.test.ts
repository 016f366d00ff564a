import { randomUUID } from 'node:crypto';
import {
  checklistItemKind,
  clientKind,
  signatureKind,
  timeEntryKind,
} from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { describe, expect, test } from 'vitest';
import { timeEntries } from '../../src/business/tables';
import { setUpTestServer } from '../support/testServer';
import {
  createBusiness,
  createClient,
  createJob,
  createTeam,
  startTimer,
  uploadImage,
} from './support';

const server = setUpTestServer();

describe('jobs', () => {
  test("a job without an address takes its client's", async () => {
    const { owner, business } = await createTeam(server);
    const address = { address: '14 Mill Lane', lat: 51.43, lng: -2.53 };
    expect(await createJob(owner, await createClient(owner, business, address))).toMatchObject(
      address,
    );
  });

  test("a client of another of the user's businesses is refused", async () => {
    const { owner, job } = await createTeam(server);
    const client = await createClient(owner, await createBusiness(owner));
    expect((await owner.request('PATCH', `/jobs/${job.id}`, { clientId: client.id })).status).toBe(
      404,
    );
  });

  test('a user outside the team cannot be assigned', async () => {
    const { owner, job } = await createTeam(server);
    const assigneeIds = [(await server.createUser()).id];
    const response = await owner.request('PATCH', `/jobs/${job.id}`, { assigneeIds });
    expect(response.body.error.fields).toHaveProperty('assigneeIds');
  });

  test.each([{ title: 'Renamed' }, { assigneeIds: [] }, { status: 'cancelled' }])(
    'a worker cannot set %j',
    async (fields) => {
      const { worker, job } = await createTeam(server);
      expect((await worker.request('PATCH', `/jobs/${job.id}`, fields)).status).toBe(403);
    },
  );

  test("a worker cannot delete the owner's checklist item", async () => {
    const { worker } = await createTeam(server, { checklist: ['Isolate'] });
    const [item] = await worker.listRecords(checklistItemKind);
    expect((await worker.request('DELETE', `/checklist-items/${item.id}`)).status).toBe(403);
  });

  test("unassigning removes the job, its checklist and its client from the worker's device", async () => {
    const { owner, worker, job } = await createTeam(server, { checklist: ['Isolate'] });
    const { cursor } = await worker.pullChanges();
    await owner.call('PATCH', `/jobs/${job.id}`, { assigneeIds: [] });

    const { changes } = await worker.pullChanges(cursor);
    const removedKinds = changes.filter(({ record }) => record === null).map(({ kind }) => kind);
    expect(removedKinds.sort()).toEqual(['checklistItem', 'client', 'job']);
  });

  test("changing the client replaces it on the worker's device", async () => {
    const { owner, worker, business, client, job } = await createTeam(server);
    const newClient = await createClient(owner, business);
    const { cursor } = await worker.pullChanges();
    await owner.call('PATCH', `/jobs/${job.id}`, { clientId: newClient.id });

    const changes = (await worker.pullChanges(cursor)).changes.filter(
      ({ kind }) => kind === clientKind.name,
    );
    expect(Object.fromEntries(changes.map(({ id, record }) => [id, record]))).toEqual({
      [client.id]: null,
      [newClient.id]: newClient,
    });
  });
});

describe('photos and signatures', () => {
  test("a stranger's upload cannot be attached", async () => {
    const { worker, job } = await createTeam(server);
    const storageKey = await uploadImage(await server.createUser());
    const response = await worker.request('POST', '/job-photos', {
      id: randomUUID(),
      jobId: job.id,
      storageKey,
    });
    expect(response.status).toBe(404);
  });

  test('a signature needs a name', async () => {
    const { worker, job } = await createTeam(server);
    const body = { signerName: ' ', imageKey: await uploadImage(worker) };
    const response = await worker.request('POST', `/jobs/${job.id}/signature`, body);
    expect(response.body.error.fields).toEqual({ signerName: 'Name is needed.' });
  });

  test('of two simultaneous signatures, one is stored and the other is refused', async () => {
    const { owner, worker, job } = await createTeam(server);
    const responses = await Promise.all(
      [owner, worker].map(async (user) =>
        user.request('POST', `/jobs/${job.id}/signature`, {
          signerName: user.id,
          imageKey: await uploadImage(user),
        }),
      ),
    );
    const [accepted, refused] = sortBy(responses, ({ status }) => status);
    expect(refused.status).toBe(409);
    expect(await owner.listRecords(signatureKind)).toEqual([accepted.body]);
  });
});

describe('timer', () => {
  test('a start responds with the new entry, not the one that it stopped', async () => {
    const { owner, client, job } = await createTeam(server);
    const secondJob = await createJob(owner, client);
    await startTimer(owner, job);
    expect(await startTimer(owner, secondJob)).toMatchObject({
      jobId: secondJob.id,
      endedAt: null,
    });
  });

  test('simultaneous starts in two businesses form one chain', async () => {
    const { owner, job } = await createTeam(server);
    const otherJob = await createJob(owner, await createClient(owner, await createBusiness(owner)));
    const starts = [14, 10, 17, 12, 11, 16, 13, 15].map((hour) => `2025-06-02T${hour}:00:00.000Z`);
    await Promise.all(
      starts.map((start, index) => startTimer(owner, index % 2 ? job : otherJob, start)),
    );

    const entries = sortBy(await owner.listRecords(timeEntryKind), ({ startedAt }) => startedAt);
    expect(entries.map(({ endedAt }) => endedAt)).toEqual([...starts.toSorted().slice(1), null]);
  });

  test('the database refuses a second running entry for one user', async () => {
    const { worker, job } = await createTeam(server);
    const entry = await startTimer(worker, job);
    await expect(
      server.context.db.insert(timeEntries).values({ ...entry, id: randomUUID() }),
    ).rejects.toMatchObject({
      cause: { constraint: 'time_entries_one_running_per_user' },
    });
  });

  test.each([{ status: 'completed' }, { status: 'cancelled' }, { assigneeIds: [] }])(
    "setting %j stops a worker's timer",
    async (fields) => {
      const { owner, worker, job } = await createTeam(server);
      await startTimer(worker, job);
      await owner.call('PATCH', `/jobs/${job.id}`, fields);
      expect(await worker.listRecords(timeEntryKind)).toMatchObject([
        { endedAt: expect.any(String) },
      ]);
    },
  );

  test("time added for a worker cannot overlap the worker's own", async () => {
    const { owner, worker, job } = await createTeam(server);
    await startTimer(worker, job, '2025-06-02T09:30:00Z');
    const response = await owner.request('POST', `/jobs/${job.id}/time-entries`, {
      id: randomUUID(),
      userId: worker.id,
      startedAt: '2025-06-02T09:00:00Z',
      endedAt: '2025-06-02T10:00:00Z',
    });
    expect(response.body.error.message).toBe('This overlaps time that is already logged.');
  });
});
