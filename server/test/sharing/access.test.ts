import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { setUpTestServer } from '../support/testServer';
import {
  acceptCard,
  addEvent,
  createActiveGroup,
  createCalendarWithMembers,
  findLastMessageId,
  SECOND_OCCURRENCE,
  sendCard,
  WEEKLY,
} from './support';

const ROLES = [
  'owner',
  'editor',
  'viewer',
  'attendee',
  'assignee',
  'invited',
  'removed',
  'stranger',
];
const EDITORS = ['owner', 'editor'];
const EVENT_VIEWERS = [...EDITORS, 'viewer', 'attendee'];
const GROUP_MEMBERS = ROLES.filter((role) => role !== 'stranger');

const server = setUpTestServer();

/** A series in a shared calendar, with a card and a hand-over in a group of all but the stranger. */
async function createScenario() {
  const entries = await Promise.all(ROLES.map(async (role) => [role, await server.createUser()]));
  const users = Object.fromEntries(entries);
  const { owner, editor, viewer, attendee, assignee, invited, removed } = users;
  const calendarId = await createCalendarWithMembers(owner, 'Home', [
    [editor, 'edit'],
    [viewer, 'view'],
    [removed, 'edit'],
  ]);
  const eventId = await addEvent(owner, { ...WEEKLY, calendarId });
  const conversationId = await createActiveGroup(owner, [
    editor,
    viewer,
    attendee,
    assignee,
    invited,
    removed,
  ]);
  const cardId = await sendCard(owner, { conversationId, type: 'event', targetId: eventId });
  await acceptCard(attendee, cardId);
  await owner.call('PUT', `/calendars/${calendarId}/members/${invited.id}`, { role: 'edit' });
  await owner.call('DELETE', `/calendars/${calendarId}/members/${removed.id}`);
  await owner.call('DELETE', `/events/${eventId}/attendees/${removed.id}`);

  const handover = { id: randomUUID(), eventId, conversationId, occurrence: SECOND_OCCURRENCE };
  await owner.call('POST', '/handovers', handover);
  await acceptCard(assignee, await findLastMessageId(owner, conversationId));

  const ids = {
    ...Object.fromEntries(entries.map(([role, user]) => [role, user.id])),
    calendar: calendarId,
    event: eventId,
    conversation: conversationId,
    card: cardId,
    handover: handover.id,
    occurrence: SECOND_OCCURRENCE,
  };
  /** Replaces each `<name>` with that id, and `<new>` with a random one. */
  function fillIds(text: string) {
    return text.replace(/<(\w+)>/g, (_match, name) => (name === 'new' ? randomUUID() : ids[name]));
  }
  return { users, fillIds };
}

const TIMING = { start: '2027-03-02T09:00:00Z', end: '2027-03-02T10:00:00Z' };
const PREFERENCE = { categoryId: '<new>', reminders: [], travelAlert: true, travelMode: 'walking' };
const IN_GROUP = { conversationId: '<conversation>' };

const ROUTES = [
  ['PATCH /calendars/<calendar>', ['owner'], { name: 'Flat' }],
  ['DELETE /calendars/<calendar>', ['owner']],
  ['PUT /calendars/<calendar>/members/<stranger>', ['owner'], { role: 'view' }],
  ['PATCH /calendars/<calendar>/members/<viewer>', ['owner'], { role: 'edit' }],
  ['DELETE /calendars/<calendar>/members/<viewer>', ['owner', 'viewer']],
  ['DELETE /calendars/<calendar>/members/<owner>', []],
  ['POST /events', EDITORS, { id: '<new>', title: 'Lunch', calendarId: '<calendar>', ...TIMING }],
  ['PATCH /events/<event>', EDITORS, { title: 'Diving' }],
  ['PATCH /events/<event>', ['owner'], { reminders: [5] }],
  ['PATCH /events/<event>', ['owner'], { calendarId: null }],
  ['DELETE /events/<event>', EDITORS],
  ['PATCH /events/<event>/occurrences/<occurrence>/this', EDITORS, { title: 'Gala' }],
  ['DELETE /events/<event>/occurrences/<occurrence>/this', EDITORS],
  ['PUT /events/<event>/attendees/<stranger>', EDITORS],
  ['DELETE /events/<event>/attendees/<attendee>', EDITORS],
  ['POST /events/<event>/leave', ['attendee']],
  ['PUT /calendar-preferences/<event>', EVENT_VIEWERS, PREFERENCE],
  ['PUT /calendar-preferences/<calendar>', [...EDITORS, 'viewer'], PREFERENCE],
  ['POST /invitations', EDITORS, { ...IN_GROUP, type: 'event', targetId: '<event>' }],
  ['POST /invitations', ['owner'], { ...IN_GROUP, type: 'calendar', targetId: '<calendar>' }],
  ['GET /invitations/<card>', GROUP_MEMBERS],
  ['POST /invitations/<card>/accept', ['editor', 'viewer', 'attendee', 'assignee', 'invited']],
  ['POST /invitations/<card>/decline', ['editor', 'viewer', 'attendee', 'assignee', 'invited']],
  [
    'POST /handovers',
    EDITORS,
    { ...IN_GROUP, id: '<new>', eventId: '<event>', occurrence: '2027-03-16T15:15:00' },
  ],
  ['DELETE /handovers/<handover>', ['owner']],
  ['POST /handovers/<handover>/release', ['assignee']],
];

test.for(ROUTES)('%s is allowed for %j only', async ([route, allowedRoles, body]) => {
  const { users, fillIds } = await createScenario();
  async function sendAs(client: ApiClient) {
    const [method, path] = fillIds(route).split(' ');
    return (await client.request(method, path, body && fillIds(JSON.stringify(body)))).status;
  }

  expect(await sendAs(new ApiClient(server.url))).toBe(401);
  for (const role of ROLES.filter((candidate) => !allowedRoles.includes(candidate))) {
    expect([403, 404, 409], role).toContain(await sendAs(users[role]));
  }
  // Some requests succeed only once, so only the least privileged allowed role sends it.
  for (const role of allowedRoles.slice(-1)) expect(await sendAs(users[role]), role).toBe(200);
});

test.each([
  ['sharedCalendar', [...EDITORS, 'viewer']],
  ['calendarMember', [...EDITORS, 'viewer']],
  ['event', EVENT_VIEWERS],
  ['eventAttendee', EVENT_VIEWERS],
  ['handover', [...EVENT_VIEWERS, 'assignee']],
  ['calendarPreference', ['attendee', 'assignee']],
])('records of kind %s reach %j only', async (kind, expectedRoles) => {
  const { users } = await createScenario();
  const actualRoles = [];
  for (const role of ROLES) {
    const records = await users[role].listRecords({ name: kind });
    if (records.length > 0) actualRoles.push(role);
  }
  expect(actualRoles).toEqual(expectedRoles);
});
