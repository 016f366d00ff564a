import { randomUUID } from 'node:crypto';

const LINES = [{ description: 'Work', qty: 1, unitPrice: 1000 }];
const WEEKLY_EVENT = {
  title: 'Swimming',
  start: '2027-03-02T15:00:00Z',
  end: '2027-03-02T16:00:00Z',
  rrule: 'FREQ=WEEKLY',
};
const OCCURRENCES = ['2027-03-09T15:00:00', '2027-03-16T15:00:00', '2027-03-23T15:00:00'];

/**
 * The requests that a user could send next, each as `[weight, method, path, body]`. `pickRecord`
 * chooses among the records on their device, and gives an empty object if there are none.
 */
export function listRequests({ user, otherUser, cardId, name, pickItem, pickRecord }) {
  const id = randomUUID();
  const otherId = otherUser.id;
  const conversationId = pickRecord('conversation').id;
  const chatPath = `/conversations/${conversationId}`;
  const eventId = pickRecord('event').id;
  const calendarId = pickRecord('sharedCalendar').id;
  const calendarMember = pickRecord('calendarMember');
  const calendarMemberPath = `/calendars/${calendarMember.calendarId}/members/${calendarMember.userId}`;
  const attendee = pickRecord('eventAttendee');
  const occurrence = pickItem(OCCURRENCES);
  const occurrencePath = `/events/${eventId}/occurrences/${occurrence}`;
  const handoverPath = `/handovers/${pickRecord('handover').id}`;
  const businessId = pickRecord('business').id;
  const member = pickRecord('teamMember');
  const client = pickRecord('client');
  const clientFields = { businessId: client.businessId, clientId: client.id };
  const jobId = pickRecord('job').id;
  const documentId = pickRecord('document').id;
  const teamRole = pickItem(['worker', 'worker', 'admin']);
  const groupInvitation = { type: 'group', targetId: pickRecord('conversation').id };

  return [
    [3, 'PATCH', '/me', { displayName: name }],
    [1, 'POST', '/dev/session', { handle: user.handle, plan: pickItem(['free', 'pro', 'max']) }],
    [1, 'DELETE', '/account'],

    [2, 'POST', '/conversations', { id, type: 'group', memberIds: [otherId] }],
    [6, 'POST', `${chatPath}/accept`],
    [2, 'POST', `${chatPath}/${pickItem(['decline', 'leave'])}`],
    [3, 'POST', `${chatPath}/members`, { memberIds: [otherId] }],
    [2, 'PATCH', `${chatPath}/members/${otherId}`, { isAdmin: true }],
    [2, 'DELETE', `${chatPath}/members/${otherId}`],
    [1, 'PUT', `/blocks/${otherId}`],
    [4, 'DELETE', `/blocks/${pickRecord('block').blockedUserId}`],
    [1, 'DELETE', `/contacts/${otherId}`],

    [2, 'POST', '/calendars', { id, name }],
    [4, 'PUT', `/calendars/${calendarId}/members/${otherId}`, { role: 'edit' }],
    [1, 'PATCH', calendarMemberPath, { role: 'view' }],
    [2, 'DELETE', calendarMemberPath],
    [1, 'DELETE', `/calendars/${calendarId}`],
    [4, 'POST', '/events', { id, ...WEEKLY_EVENT, calendarId }],
    [2, 'PATCH', `/events/${eventId}`, { calendarId: pickItem([calendarId, null]) }],
    [2, 'PATCH', `${occurrencePath}/following`, { newId: id, title: name }],
    [1, 'DELETE', `${occurrencePath}/${pickItem(['this', 'following', 'all'])}`],
    [4, 'PUT', `/events/${eventId}/attendees/${otherId}`],
    [1, 'DELETE', `/events/${attendee.eventId}/attendees/${attendee.userId}`],
    [1, 'POST', `/events/${attendee.eventId}/leave`],
    [4, 'POST', '/handovers', { id, eventId, occurrence, conversationId }],
    [2, 'POST', `${handoverPath}/release`],
    [1, 'DELETE', handoverPath],
    [2, 'POST', '/invitations', { conversationId, ...groupInvitation }],
    [20, 'POST', `/invitations/${cardId}/accept`],
    [2, 'POST', `/invitations/${cardId}/decline`],

    [businessId ? 0 : 3, 'POST', '/businesses', { id, name, currency: 'GBP', bankDetails: name }],
    [2, 'PATCH', `/businesses/${businessId}`, { name }],
    [2, 'POST', `/businesses/${member.businessId}/transfer`, { userId: member.userId }],
    [6, 'POST', '/team-members', { businessId, handle: otherUser.handle, role: teamRole }],
    [10, 'POST', `/team-members/${member.id}/accept`],
    [4, 'PATCH', `/team-members/${member.id}`, { role: teamRole }],
    [2, 'DELETE', `/team-members/${member.id}`],
    [3, 'POST', '/clients', { id, businessId, name, notes: name }],
    [5, 'POST', '/jobs', { id, ...clientFields, title: name, checklist: [name] }],
    [8, 'PATCH', `/jobs/${jobId}`, { assigneeIds: [member.userId] }],
    [2, 'PATCH', `/jobs/${jobId}`, { clientId: client.id }],
    [2, 'PATCH', `/jobs/${jobId}`, { status: pickItem(['scheduled', 'completed']) }],
    [1, 'DELETE', `/jobs/${jobId}`],
    [2, 'POST', '/job-notes', { id, jobId, text: name }],
    [4, 'POST', '/time-entries', { id, jobId, startedAt: new Date().toISOString() }],
    [3, 'POST', '/documents', { id, ...clientFields, jobId, kind: 'invoice', lines: LINES }],
    [4, 'POST', `/documents/${documentId}/send`, { carryPayments: true }],
    [1, 'POST', `/documents/${documentId}/reissue`],
    [3, 'POST', '/payments', { id, documentId, amount: 400, method: 'cash' }],
  ].filter(([, , path]) => !path.includes('undefined'));
}
