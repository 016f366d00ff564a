import {
  businessKind,
  clientKind,
  jobKind,
  teamMemberKind,
  timeEntryKind,
} from '@daycomb/core/business';
import { contactKind } from '@daycomb/core/chat';
import { describe, expect, test } from 'vitest';
import { businessFeature } from '../../src/business';
import { setUpTestServer } from '../support/testServer';
import { addMember, createJob, createTeam, inviteUser, setPlan, startTimer } from './support';

const server = setUpTestServer();

/** The business records that a device holds after it has applied `pages` of the feed in order. */
function listCachedRecords(...pages) {
  const kindNames = businessFeature.syncedTables.map(({ kind }) => kind.name);
  const changes = pages
    .flatMap((page) => page.changes)
    .filter(({ kind }) => kindNames.includes(kind));
  const changesByKey = new Map(changes.map((change) => [`${change.kind} ${change.id}`, change]));
  return [...changesByKey.values()].filter(({ record }) => record !== null);
}

/** Runs `action`, and returns the records of a device of `user` that was in sync before it. */
async function syncAcross(user, action) {
  const pageBefore = await user.pullChanges();
  await action();
  return listCachedRecords(pageBefore, await user.pullChanges(pageBefore.cursor));
}

function filterByKind(changes, { name }) {
  return changes.filter(({ kind }) => kind === name).map(({ record }) => record);
}

describe('invitations', () => {
  test('a handle is accepted with an @ and capitals', async () => {
    const { owner, business } = await createTeam(server);
    const invitee = await server.createUser();
    const handle = `@${invitee.session.user.handle.toUpperCase()}`;
    await owner.call('POST', '/team-members', { businessId: business.id, handle });
    expect(await invitee.listRecords(teamMemberKind)).toMatchObject([
      { status: 'invited', role: 'worker', businessName: 'Sparks' },
    ]);
  });

  test('an unknown handle is named in the refusal', async () => {
    const { owner, business } = await createTeam(server);
    const response = await owner.request('POST', '/team-members', {
      businessId: business.id,
      handle: 'nobody',
    });
    expect(response.body.error.message).toBe('Nobody has the handle @nobody.');
  });

  test('accepting makes the inviter a contact', async () => {
    const { owner, worker } = await createTeam(server);
    expect(await worker.listRecords(contactKind)).toMatchObject([{ contactUserId: owner.id }]);
  });

  test('a declined invitation cannot be accepted later', async () => {
    const { owner, business } = await createTeam(server);
    const invitee = await server.createUser();
    const { id } = (await inviteUser(owner, business, invitee)).body;
    await invitee.call('DELETE', `/team-members/${id}`);
    expect((await invitee.request('POST', `/team-members/${id}/accept`)).status).toBe(404);
  });

  test('a user who has blocked the inviter cannot be invited', async () => {
    const { owner, business } = await createTeam(server);
    const invitee = await server.createUser();
    await invitee.call('PUT', `/blocks/${owner.id}`);
    expect((await inviteUser(owner, business, invitee)).body.error.code).toBe('not_accepting');
  });

  test('an admin cannot invite another admin', async () => {
    const { owner, business } = await createTeam(server);
    const admin = await server.createUser();
    await addMember(owner, business, admin, 'admin');
    expect((await inviteUser(admin, business, await server.createUser(), 'admin')).status).toBe(
      403,
    );
  });

  test.each([
    ['pro', 1],
    ['max', 4],
  ])(
    'on %s, a team of two gains %i of four simultaneous invitations',
    async (plan, expectedCount) => {
      const { owner, business } = await createTeam(server);
      const admin = await server.createUser();
      await addMember(owner, business, admin, 'admin');
      await setPlan(owner, plan);

      const responses = await Promise.all(
        [owner, admin, owner, admin].map(async (inviter) =>
          inviteUser(inviter, business, await server.createUser()),
        ),
      );
      expect(responses.filter(({ status }) => status === 200)).toHaveLength(expectedCount);
    },
  );
});

describe('role changes', () => {
  test('a promotion delivers every job and the bank details', async () => {
    const { owner, worker, member, client } = await createTeam(server);
    await createJob(owner, client);
    const cache = await syncAcross(worker, () =>
      owner.call('PATCH', `/team-members/${member.id}`, { role: 'admin' }),
    );
    expect(filterByKind(cache, jobKind)).toHaveLength(2);
    expect(filterByKind(cache, businessKind)).toMatchObject([{ bankDetails: 'Account 12345678' }]);
  });

  test('a demotion withdraws unassigned jobs and restricted fields', async () => {
    const { owner, worker, member, client, job } = await createTeam(server);
    await createJob(owner, client);
    await owner.call('PATCH', `/team-members/${member.id}`, { role: 'admin' });
    const cache = await syncAcross(worker, () =>
      owner.call('PATCH', `/team-members/${member.id}`, { role: 'worker' }),
    );
    expect(filterByKind(cache, jobKind)).toMatchObject([{ id: job.id }]);
    expect(filterByKind(cache, businessKind)).toMatchObject([{ bankDetails: null }]);
    expect(filterByKind(cache, clientKind)).toMatchObject([{ notes: null }]);
  });

  test('the owner cannot leave', async () => {
    const { owner } = await createTeam(server);
    const { id } = (await owner.listRecords(teamMemberKind)).find(({ role }) => role === 'owner');
    expect((await owner.request('DELETE', `/team-members/${id}`)).status).toBe(409);
  });
});

describe('removal', () => {
  test("stops the member's timer", async () => {
    const { owner, worker, member, job } = await createTeam(server);
    await startTimer(worker, job);
    await owner.call('DELETE', `/team-members/${member.id}`);
    expect(await owner.listRecords(timeEntryKind)).toMatchObject([
      { userId: worker.id, endedAt: expect.any(String) },
    ]);
  });

  test("clears every business record from the member's device", async () => {
    const { owner, worker, member, client, job } = await createTeam(server, {
      checklist: ['Test'],
    });
    await createJob(owner, client, { assigneeIds: [worker.id], checklist: ['Isolate'] });
    await startTimer(worker, job);
    await worker.call('PATCH', `/jobs/${job.id}`, { status: 'completed' });
    expect(
      await syncAcross(worker, () => owner.call('DELETE', `/team-members/${member.id}`)),
    ).toEqual([]);
  });

  test.each([
    ['scheduled', 0],
    ['completed', 1],
  ])('leaves a %s job with %i assignees', async (status, expectedCount) => {
    const { owner, member, job } = await createTeam(server);
    await owner.call('PATCH', `/jobs/${job.id}`, { status });
    await owner.call('DELETE', `/team-members/${member.id}`);
    expect((await owner.listRecords(jobKind))[0].assigneeIds).toHaveLength(expectedCount);
  });
});

describe('derived fields', () => {
  test("a change of the owner's plan reaches a worker's device", async () => {
    const { owner, worker } = await createTeam(server);
    const cache = await syncAcross(worker, () => setPlan(owner, 'free'));
    expect(filterByKind(cache, businessKind)).toMatchObject([{ plan: 'free' }]);
  });

  test("a member's new name reaches the owner's device", async () => {
    const { owner, worker } = await createTeam(server);
    const cache = await syncAcross(owner, () =>
      worker.call('PATCH', '/me', { displayName: 'Alex' }),
    );
    expect(filterByKind(cache, teamMemberKind)).toContainEqual(
      expect.objectContaining({ displayName: 'Alex' }),
    );
  });
});

describe('account deletion', () => {
  test('is refused for an owner with a team', async () => {
    const { owner } = await createTeam(server);
    expect((await owner.request('DELETE', '/account')).body.error.code).toBe('business_has_team');
  });

  test('after a transfer, leaves the business with its new owner', async () => {
    const { owner, worker, business } = await createTeam(server);
    const cache = await syncAcross(worker, async () => {
      await owner.call('POST', `/businesses/${business.id}/transfer`, { userId: worker.id });
      await owner.call('DELETE', '/account');
    });
    expect(filterByKind(cache, businessKind)).toMatchObject([
      { ownerId: worker.id, plan: 'free', hourlyRate: 4800 },
    ]);
    expect(filterByKind(cache, teamMemberKind)).toMatchObject([{ role: 'owner' }]);
  });

  test("after closing, leaves nothing on the team's devices", async () => {
    const { owner, worker, business, job } = await createTeam(server);
    await startTimer(worker, job);
    const cache = await syncAcross(worker, async () => {
      await owner.call('DELETE', `/businesses/${business.id}`);
      await owner.call('DELETE', '/account');
    });
    expect(cache).toEqual([]);
  });

  test("keeps a worker's hours without their identity", async () => {
    const { owner, worker, job } = await createTeam(server);
    await startTimer(worker, job);
    const cache = await syncAcross(owner, () => worker.call('DELETE', '/account'));
    expect(filterByKind(cache, timeEntryKind)).toMatchObject([
      { userId: null, endedAt: expect.any(String) },
    ]);
    expect(JSON.stringify(cache)).not.toContain(worker.id);
  });
});
