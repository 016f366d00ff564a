import { randomUUID } from 'node:crypto';
import { attendeeKind, preferenceKind } from '@daycomb/core/calendar';
import { conversationKind } from '@daycomb/core/chat';
import { describe, expect, test } from 'vitest';
import { createDirectChat } from '../../../dev/server/chat/chatClient';
import { setUpTestServer } from '../support/testServer';
import {
  acceptCard,
  addEvent,
  captureChanges,
  createActiveGroup,
  createUsers,
  findLastMessageId,
  listEventIds,
  readCard,
  SECOND_OCCURRENCE,
  sendDirectCard,
  WEEKLY,
} from './support';

const server = setUpTestServer();

async function inviteGuest(eventFields = {}) {
  const [host, guest] = await createUsers(server, 2);
  const eventId = await addEvent(host, eventFields);
  const attendeePath = `/events/${eventId}/attendees/${guest.id}`;
  await host.call('PUT', attendeePath);
  const conversationId = await createDirectChat(host, guest);
  const cardId = await findLastMessageId(guest, conversationId);
  return { host, guest, eventId, conversationId, cardId, attendeePath };
}

async function splitSeries(host, eventId: string) {
  const newId = randomUUID();
  const path = `/events/${eventId}/occurrences/${SECOND_OCCURRENCE}/following`;
  await host.call('PATCH', path, { newId, title: 'Diving' });
  return newId;
}

describe('an event card', () => {
  test('shows the details without sharing the event', async () => {
    const { guest, cardId } = await inviteGuest({ notes: 'Gate code 1234' });
    const card = await readCard(guest, cardId);
    expect(card).toMatchObject({ status: 'open', details: { title: 'Swimming' } });
    expect(JSON.stringify(card)).not.toContain('Gate code');
    expect(await listEventIds(guest)).toEqual([]);
  });

  test.each([
    ['accept', 'accepted', 1],
    ['decline', 'declined', 0],
  ])('%s marks the attendee as %s', async (answer, status, eventCount) => {
    const { host, guest, cardId } = await inviteGuest();
    await guest.call('POST', `/invitations/${cardId}/${answer}`);
    expect(await host.listRecords(attendeeKind)).toMatchObject([{ userId: guest.id, status }]);
    expect(await listEventIds(guest)).toHaveLength(eventCount);
  });

  test('can be accepted after it was declined', async () => {
    const { guest, cardId } = await inviteGuest();
    await guest.call('POST', `/invitations/${cardId}/decline`);
    expect(await acceptCard(guest, cardId)).toMatchObject({ status: 'joined' });
  });

  test.each([
    ['the event is deleted', ({ host, eventId }) => host.call('DELETE', `/events/${eventId}`)],
    ['the invitee is removed', ({ host, attendeePath }) => host.call('DELETE', attendeePath)],
    ['the sender blocks the invitee', ({ host, guest }) => host.call('PUT', `/blocks/${guest.id}`)],
  ])('is unavailable after %s', async (_description, revoke) => {
    const invitation = await inviteGuest();
    const { guest, cardId } = invitation;
    await revoke(invitation);
    expect(await readCard(guest, cardId)).toMatchObject({ status: 'unavailable', details: null });
    expect((await guest.request('POST', `/invitations/${cardId}/accept`)).status).toBe(404);
  });

  test('admits a removed attendee if it was sent after the removal', async () => {
    const { host, guest, conversationId, attendeePath } = await inviteGuest();
    await host.call('DELETE', attendeePath);
    await host.call('PUT', attendeePath);
    const newCardId = await findLastMessageId(guest, conversationId);
    expect(await acceptCard(guest, newCardId)).toMatchObject({ status: 'joined' });
  });

  test('covers both parts of a series that was split before the answer', async () => {
    const { host, guest, eventId, cardId } = await inviteGuest(WEEKLY);
    const tailId = await splitSeries(host, eventId);
    await acceptCard(guest, cardId);
    expect((await listEventIds(guest)).sort()).toEqual([eventId, tailId].sort());
  });

  test.each(['nobody', 'contacts'])('is refused under the policy "%s"', async (messagePolicy) => {
    const [host, guest] = await createUsers(server, 2);
    await guest.call('PATCH', '/me', { messagePolicy });
    const eventId = await addEvent(host);
    const { status } = await host.request('PUT', `/events/${eventId}/attendees/${guest.id}`);
    expect(status).toBe(403);
    expect(await host.listRecords(attendeeKind)).toEqual([]);
  });
});

describe('an attendee', () => {
  async function addAttendee(eventFields = {}) {
    const invitation = await inviteGuest(eventFields);
    await acceptCard(invitation.guest, invitation.cardId);
    return invitation;
  }

  test('receives edits', async () => {
    const { host, guest, eventId } = await addAttendee();
    const changes = await captureChanges(guest, () =>
      host.call('PATCH', `/events/${eventId}`, { title: 'Diving' }),
    );
    expect(changes).toMatchObject([{ id: eventId, record: { title: 'Diving' } }]);
  });

  test.each([
    ['is removed', ({ host, attendeePath }) => host.call('DELETE', attendeePath)],
    ['leaves', ({ guest, eventId }) => guest.call('POST', `/events/${eventId}/leave`)],
    ['sees the host delete their account', ({ host }) => host.call('DELETE', '/account')],
  ])('who %s loses the event', async (_description, revoke) => {
    const invitation = await addAttendee();
    const changes = await captureChanges(invitation.guest, () => revoke(invitation));
    expect(changes).toContainEqual({ kind: 'event', id: invitation.eventId, record: null });
  });

  test('keeps the series and their preference when it is split', async () => {
    const { host, guest, eventId } = await addAttendee(WEEKLY);
    const tailId = await splitSeries(host, eventId);
    const preferences = await guest.listRecords(preferenceKind);
    expect(await listEventIds(guest)).toContain(tailId);
    expect(preferences.map(({ targetId }) => targetId)).toContain(tailId);
  });

  test('has a preference that the host does not receive', async () => {
    const { host, guest } = await addAttendee();
    expect(await guest.listRecords(preferenceKind)).toMatchObject([{ travelAlert: true }]);
    expect(await host.listRecords(preferenceKind)).toEqual([]);
  });

  test('who changes their name is renamed on the event', async () => {
    const { host, guest } = await addAttendee();
    const changes = await captureChanges(host, () =>
      guest.call('PATCH', '/me', { displayName: 'Noor' }),
    );
    const attendeeChange = changes.find(({ kind }) => kind === attendeeKind.name);
    expect(attendeeChange?.record).toMatchObject({ displayName: 'Noor' });
  });
});

describe('a group card', () => {
  async function joinGroupByCard() {
    const [admin, member, guest] = await createUsers(server, 3);
    const groupId = await createActiveGroup(admin, [member]);
    const cardId = await sendDirectCard(admin, guest, { type: 'group', targetId: groupId });
    await acceptCard(guest, cardId);
    return { admin, member, guest, groupId, cardId };
  }

  test('adds its recipient to the group', async () => {
    const { member, guest } = await joinGroupByCard();
    const [group] = await member.listRecords(conversationKind);
    expect(group.memberIds).toContain(guest.id);
  });

  test('does not readmit a removed member', async () => {
    const { admin, guest, groupId, cardId } = await joinGroupByCard();
    await admin.call('DELETE', `/conversations/${groupId}/members/${guest.id}`);
    expect((await guest.request('POST', `/invitations/${cardId}/accept`)).status).toBe(404);
  });

  test('cannot be sent by a member who is not an admin', async () => {
    const { member, groupId } = await joinGroupByCard();
    const body = { conversationId: groupId, type: 'group', targetId: groupId };
    expect((await member.request('POST', '/invitations', body)).status).toBe(404);
  });
});
