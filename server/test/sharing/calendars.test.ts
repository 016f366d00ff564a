import {
  calendarMemberKind,
  categoryKind,
  eventKind,
  preferenceKind,
} from '@daycomb/core/calendar';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import {
  acceptCard,
  addEvent,
  captureChanges,
  createCalendarWithMembers,
  createUsers,
  listEventIds,
  sendDirectCard,
} from './support';

const server = setUpTestServer();

async function inviteEditor() {
  const [owner, member] = await createUsers(server, 2);
  const calendarId = await createCalendarWithMembers(owner, 'Home');
  const invitation = { type: 'calendar', targetId: calendarId, role: 'edit' } as const;
  const cardId = await sendDirectCard(owner, member, invitation);
  const memberPath = `/calendars/${calendarId}/members/${member.id}`;
  return { owner, member, calendarId, cardId, memberPath };
}

async function addEditor() {
  const calendar = await inviteEditor();
  await acceptCard(calendar.member, calendar.cardId);
  return calendar;
}

test("a new member receives the calendar's events and none of the owner's others", async () => {
  const { owner, member, calendarId, cardId } = await inviteEditor();
  const sharedEventId = await addEvent(owner, { calendarId });
  await addEvent(owner);
  await acceptCard(member, cardId);
  expect(await listEventIds(member)).toEqual([sharedEventId]);
});

test('a member misses no event that is added while they join', async () => {
  const { owner, member, calendarId, cardId } = await inviteEditor();
  const additions = Array.from({ length: 8 }, () => addEvent(owner, { calendarId }));
  await Promise.all([...additions, acceptCard(member, cardId)]);
  expect(await listEventIds(member)).toHaveLength(8);
});

test('an event that is moved out of the calendar is removed from members', async () => {
  const { owner, member, calendarId } = await addEditor();
  const id = await addEvent(owner, { calendarId });
  const changes = await captureChanges(member, () =>
    owner.call('PATCH', `/events/${id}`, { calendarId: null }),
  );
  expect(changes).toEqual([{ kind: 'event', id, record: null }]);
});

test('a removed member loses the calendar, its members and its events', async () => {
  const { owner, member, calendarId, memberPath } = await addEditor();
  await addEvent(member, { calendarId });

  const changes = await captureChanges(member, () => owner.call('DELETE', memberPath));

  const removedKinds = changes.filter(({ record }) => !record).map(({ kind }) => kind);
  expect(removedKinds.sort()).toEqual([
    'calendarMember',
    'calendarMember',
    'event',
    'sharedCalendar',
  ]);
});

test('the events of a member who leaves pass to the owner', async () => {
  const { owner, member, calendarId, memberPath } = await addEditor();
  const eventId = await addEvent(member, { calendarId });
  const changes = await captureChanges(owner, () => member.call('DELETE', memberPath));
  expect(changes.find(({ id }) => id === eventId)?.record).toMatchObject({
    ownerId: owner.id,
    calendarId,
  });
});

test('a demoted member cannot regain their role by leaving and reusing the card', async () => {
  const { owner, member, cardId, memberPath } = await addEditor();
  await owner.call('PATCH', memberPath, { role: 'view' });
  await member.call('DELETE', memberPath);
  expect((await member.request('POST', `/invitations/${cardId}/accept`)).status).toBe(404);
});

test('an invitee gets the role that the owner set last', async () => {
  const { owner, member, cardId, memberPath } = await inviteEditor();
  await owner.call('PUT', memberPath, { role: 'view' });
  await acceptCard(member, cardId);
  expect(await member.listRecords(calendarMemberKind)).toContainEqual(
    expect.objectContaining({ userId: member.id, role: 'view' }),
  );
});

test.each([
  ['calendar', ({ calendarId }) => `/calendars/${calendarId}`],
  ["owner's account", () => '/account'],
])('deleting the %s leaves a member only the events that they added', async (_name, getPath) => {
  const calendar = await addEditor();
  const { owner, member, calendarId } = calendar;
  const ownerEventId = await addEvent(owner, { calendarId });
  const memberEventId = await addEvent(member, { calendarId });

  const changes = await captureChanges(member, () => owner.call('DELETE', getPath(calendar)));

  expect(changes).toContainEqual({ kind: 'event', id: ownerEventId, record: null });
  expect(await member.listRecords(eventKind)).toMatchObject([
    { id: memberEventId, calendarId: null },
  ]);
});

test("a member can leave after the owner has imported that member's export", async () => {
  const { owner, member, calendarId, memberPath } = await addEditor();
  await addEvent(member, { calendarId });
  const exportedCalendar = await member.call('GET', '/exports/calendar.ics');
  await owner.call('POST', '/imports/ics', exportedCalendar, { 'content-type': 'text/calendar' });
  expect((await member.request('DELETE', memberPath)).status).toBe(200);
});

test("the owner keeps their reminders for a former member's event", async () => {
  const { owner, member, calendarId, memberPath } = await addEditor();
  const eventId = await addEvent(member, { calendarId });
  const categoryId = (await owner.listRecords(categoryKind)).find(({ name }) => name === 'Work').id;
  const preference = { categoryId, reminders: [90], travelAlert: true, travelMode: 'cycling' };
  await owner.call('PUT', `/calendar-preferences/${eventId}`, preference);
  await member.call('DELETE', memberPath);
  expect(await owner.listRecords(eventKind)).toMatchObject([preference]);
});

test("deleting a calendar that has an event's id keeps the preferences for that event", async () => {
  const { owner, member, calendarId } = await addEditor();
  const eventId = await addEvent(owner, { calendarId });
  const [{ id: categoryId }] = await member.listRecords(categoryKind);
  const preference = { categoryId, reminders: [90], travelAlert: true, travelMode: 'cycling' };
  await member.call('PUT', `/calendar-preferences/${eventId}`, preference);
  const stranger = await server.createUser();
  await stranger.call('POST', '/calendars', { id: eventId, name: 'Copy' });
  await stranger.call('DELETE', `/calendars/${eventId}`);
  expect(await member.listRecords(preferenceKind)).toMatchObject([preference]);
});
