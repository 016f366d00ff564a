import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addMember, createJob, createTeam } from '../business/support';
import { getRelativeDate } from '../documents/support';
import {
  acceptCard,
  addEvent,
  createActiveGroup,
  createCalendarWithMembers,
  findLastMessageId,
  sendDirectCard,
} from '../sharing/support';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function createRange(startTime, endTime, dayOffset = 2) {
  const date = getRelativeDate(dayOffset);
  return { start: `${date}T${startTime}:00.000Z`, end: `${date}T${endTime}:00.000Z` };
}

const DAY = createRange('00:00', '23:59');
const PERIOD = createRange('15:00', '16:00');
const APPOINTMENT = {
  ...PERIOD,
  timeZone: 'UTC',
  title: 'Clinic',
  locationName: 'Ward 4',
  lat: 51.4,
  lng: -2.5,
};
const NOT_SHARED = { isShared: false, intervals: [] };

function requestBusyTimes(user, member, range = DAY) {
  return user.request('GET', `/team-members/${member.id}/busy?${new URLSearchParams(range)}`);
}

function setSharing(user, member, isShared) {
  return user.request('PUT', `/team-members/${member.id}/busy-sharing`, { isShared });
}

async function createSharingTeam() {
  const team = await createTeam(server);
  await setSharing(team.worker, team.member, true);
  return team;
}

async function listIntervals({ owner, member }, range = DAY) {
  return (await requestBusyTimes(owner, member, range)).body.intervals;
}

describe('access', () => {
  test('nothing is disclosed before the worker opts in', async () => {
    const { owner, worker, member } = await createTeam(server);
    await addEvent(worker, APPOINTMENT);

    expect((await requestBusyTimes(owner, member)).body).toEqual(NOT_SHARED);
  });

  test('after the opt-in, an admin receives the times and nothing else', async () => {
    const { owner, worker, member, business } = await createSharingTeam();
    const admin = await server.createUser();
    await addMember(owner, business, admin, 'admin');
    await addEvent(worker, APPOINTMENT);

    expect((await requestBusyTimes(admin, member)).body).toEqual({
      isShared: true,
      intervals: [PERIOD],
    });
  });

  test('opting out stops the disclosure', async () => {
    const { owner, worker, member } = await createSharingTeam();
    await addEvent(worker, APPOINTMENT);
    await setSharing(worker, member, false);

    expect((await requestBusyTimes(owner, member)).body).toEqual(NOT_SHARED);
  });

  test('another worker gets a 404', async () => {
    const { owner, member, business } = await createSharingTeam();
    const colleague = await server.createUser();
    await addMember(owner, business, colleague);

    expect((await requestBusyTimes(colleague, member)).status).toBe(404);
  });

  test('the owner of another business gets a 404', async () => {
    const { member } = await createSharingTeam();
    const otherTeam = await createTeam(server);

    expect((await requestBusyTimes(otherTeam.owner, member)).status).toBe(404);
  });

  test('an opt-in applies to one business', async () => {
    const { worker } = await createSharingTeam();
    const { owner, business } = await createTeam(server);
    const member = await addMember(owner, business, worker);

    expect((await requestBusyTimes(owner, member)).body).toEqual(NOT_SHARED);
  });

  test('the owner cannot opt a worker in', async () => {
    const { owner, member } = await createTeam(server);
    expect((await setSharing(owner, member, true)).status).toBe(404);
  });

  test('a member who has left is not found', async () => {
    const { owner, worker, member } = await createSharingTeam();
    await worker.call('DELETE', `/team-members/${member.id}`);

    expect((await requestBusyTimes(owner, member)).status).toBe(404);
  });

  test('a member who rejoins is opted out', async () => {
    const { owner, worker, member, business } = await createSharingTeam();
    await owner.call('DELETE', `/team-members/${member.id}`);
    await addMember(owner, business, worker);

    expect((await requestBusyTimes(owner, member)).body).toEqual(NOT_SHARED);
  });

  test.each([
    ['is reversed', { start: DAY.end, end: DAY.start }],
    ['exceeds 35 days', { start: DAY.start, end: createRange('00:00', '00:00', 40).end }],
    ['is not made of instants', { start: 'today', end: 'tomorrow' }],
  ])('a range that %s gets a 400', async (_name, range) => {
    const { owner, member } = await createSharingTeam();
    expect((await requestBusyTimes(owner, member, range)).status).toBe(400);
  });
});

describe('intervals', () => {
  async function handOverEvent(sender, assignee) {
    const eventId = await addEvent(sender, APPOINTMENT);
    const conversationId = await createActiveGroup(sender, [assignee]);
    const occurrence = PERIOD.start.slice(0, 19);
    await sender.call('POST', '/handovers', {
      id: randomUUID(),
      eventId,
      occurrence,
      conversationId,
    });
    await acceptCard(assignee, await findLastMessageId(sender, conversationId));
  }

  test('the past is not disclosed', async () => {
    const team = await createSharingTeam();
    await addEvent(team.worker, createRange('15:00', '16:00', -3));

    expect(await listIntervals(team, createRange('00:00', '23:59', -3))).toEqual([]);
  });

  test('an occurrence of a series counts', async () => {
    const team = await createSharingTeam();
    await addEvent(team.worker, {
      ...APPOINTMENT,
      ...createRange('15:00', '16:00', -12),
      rrule: 'FREQ=DAILY',
    });

    expect(await listIntervals(team)).toEqual([PERIOD]);
  });

  test('an event of a shared calendar counts', async () => {
    const team = await createSharingTeam();
    const partner = await server.createUser();
    const calendarId = await createCalendarWithMembers(partner, 'Family', [[team.worker, 'view']]);
    await addEvent(partner, { ...APPOINTMENT, calendarId });

    expect(await listIntervals(team)).toEqual([PERIOD]);
  });

  test('an invitation counts only once it is accepted', async () => {
    const team = await createSharingTeam();
    const host = await server.createUser();
    const targetId = await addEvent(host, APPOINTMENT);
    const cardId = await sendDirectCard(host, team.worker, { type: 'event', targetId });
    expect(await listIntervals(team)).toEqual([]);

    await acceptCard(team.worker, cardId);

    expect(await listIntervals(team)).toEqual([PERIOD]);
  });

  test('an event that the worker handed over does not count', async () => {
    const team = await createSharingTeam();
    await handOverEvent(team.worker, await server.createUser());

    expect(await listIntervals(team)).toEqual([]);
  });

  test('an event that the worker took over counts', async () => {
    const team = await createSharingTeam();
    await handOverEvent(await server.createUser(), team.worker);

    expect(await listIntervals(team)).toEqual([PERIOD]);
  });

  test('only the jobs of other businesses count', async () => {
    const team = await createSharingTeam();
    const otherTeam = await createTeam(server);
    const assigneeIds = [team.worker.id];
    await addMember(otherTeam.owner, otherTeam.business, team.worker);
    await createJob(otherTeam.owner, otherTeam.client, { assigneeIds, scheduledAt: PERIOD.start });
    await createJob(team.owner, team.client, { assigneeIds, scheduledAt: DAY.start });

    expect(await listIntervals(team)).toEqual([PERIOD]);
  });
});
