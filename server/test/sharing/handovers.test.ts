import { randomUUID } from 'node:crypto';
import { handoverKind } from '@daycomb/core/calendar';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import {
  acceptCard,
  addEvent,
  captureChanges,
  createActiveGroup,
  createCalendarWithMembers,
  createUsers,
  findLastMessageId,
  listEventIds,
  readCard,
  SECOND_OCCURRENCE,
  WEEKLY,
} from './support';

const server = setUpTestServer();

async function offerOccurrence(sender, eventId: string) {
  const members = await createUsers(server, 3);
  const conversationId = await createActiveGroup(sender, members);
  const body = { id: randomUUID(), eventId, occurrence: SECOND_OCCURRENCE, conversationId };
  const { id } = await sender.call('POST', '/handovers', body);
  const cardId = await findLastMessageId(sender, conversationId);
  const occurrencePath = `/events/${eventId}/occurrences/${SECOND_OCCURRENCE}`;
  return { id, sender, members, assignee: members[0], cardId, occurrencePath, body };
}

async function createOpenHandover() {
  const sender = await server.createUser();
  return offerOccurrence(sender, await addEvent(sender, WEEKLY));
}

async function createTakenHandover() {
  const handover = await createOpenHandover();
  await acceptCard(handover.assignee, handover.cardId);
  return handover;
}

test('of simultaneous answers, exactly one succeeds', async () => {
  const { members, cardId } = await createOpenHandover();
  const responses = await Promise.all(
    members.map((member) => member.request('POST', `/invitations/${cardId}/accept`)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('the card tells the other members who has it', async () => {
  const { members, assignee, cardId } = await createTakenHandover();
  const card = await readCard(members[1], cardId);
  expect(card).toMatchObject({ status: 'taken', details: { assigneeId: assignee.id } });
});

test('the assignee receives the occurrence and not the series', async () => {
  const { assignee } = await createTakenHandover();
  const [{ details }] = await assignee.listRecords(handoverKind);
  expect(details).toMatchObject({ title: 'Swimming', start: '2027-03-09T15:15:00.000Z' });
  expect(await listEventIds(assignee)).toEqual([]);
});

test.each(['this', 'following', 'all'])('it follows a move with scope "%s"', async (scope) => {
  const { id, sender, assignee, occurrencePath } = await createTakenHandover();
  const timing = { start: '2027-03-09T17:00:00.000Z', end: '2027-03-09T18:00:00.000Z' };
  const changes = await captureChanges(assignee, () =>
    sender.call('PATCH', `${occurrencePath}/${scope}`, { ...timing, newId: randomUUID() }),
  );
  expect(changes).toMatchObject([{ id, record: { details: timing } }]);
});

test.each(['this', 'following', 'all'])('it ends at a deletion with scope "%s"', async (scope) => {
  const { id, sender, assignee, occurrencePath } = await createTakenHandover();
  const changes = await captureChanges(assignee, () =>
    sender.call('DELETE', `${occurrencePath}/${scope}`),
  );
  expect(changes).toContainEqual({ kind: 'handover', id, record: null });
});

test('releasing it reopens the card', async () => {
  const { id, assignee, members, cardId } = await createTakenHandover();
  await assignee.call('POST', `/handovers/${id}/release`);
  expect(await readCard(members[1], cardId)).toMatchObject({ status: 'open' });
});

test('withdrawing it makes the card unavailable', async () => {
  const { id, sender, assignee, cardId } = await createTakenHandover();
  await sender.call('DELETE', `/handovers/${id}`);
  expect(await readCard(assignee, cardId)).toMatchObject({ status: 'unavailable' });
});

test('an occurrence cannot be offered twice', async () => {
  const { sender, body } = await createOpenHandover();
  const { status } = await sender.request('POST', '/handovers', { ...body, id: randomUUID() });
  expect(status).toBe(409);
});

test.each([
  ['removed from', 'DELETE', undefined],
  ['made a viewer of', 'PATCH', { role: 'view' }],
])("it ends when its sender is %s the event's calendar", async (_name, method, body) => {
  const [owner, editor] = await createUsers(server, 2);
  const calendarId = await createCalendarWithMembers(owner, 'Home', [[editor, 'edit']]);
  const eventId = await addEvent(owner, { ...WEEKLY, calendarId });
  const { assignee, cardId } = await offerOccurrence(editor, eventId);
  await acceptCard(assignee, cardId);

  await owner.call(method, `/calendars/${calendarId}/members/${editor.id}`, body);

  expect(await assignee.listRecords(handoverKind)).toEqual([]);
});
