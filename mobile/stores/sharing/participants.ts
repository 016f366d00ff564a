import {
  attendeeKind,
  calendarMemberKind,
  findCalendarRole,
  PARTICIPANT_STATUSES,
  sharedCalendarKind,
  type Attendee,
  type CalendarMember,
  type Participant,
  type SharedCalendar,
} from '@daycomb/core/calendar';
import { profileKind, type Profile } from '@daycomb/core/chat';
import { sortBy } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';
import { inviteAttendee, leaveEvent, removeAttendee } from '@daycomb/core/sharing';
import { normalizeText } from '@daycomb/core/text';
import { t } from 'i18next';
import { askConfirmation } from '../dialog';
import { goBack } from '../navigation';
import { runCommand, runCommandOnline } from '../records';
import { getSession } from '../session';

function sortParticipants<Item extends Participant>(participants: Item[]): Item[] {
  return sortBy(
    participants,
    ({ status }) => PARTICIPANT_STATUSES.indexOf(status),
    ({ displayName }) => normalizeText(displayName),
  );
}

export function listAttendees(records: RecordReader, eventId: string): Attendee[] {
  return sortParticipants(records.listBy(attendeeKind, 'eventId', eventId));
}

export function listCalendarMembers(records: RecordReader, calendarId: string): CalendarMember[] {
  return sortParticipants(records.listBy(calendarMemberKind, 'calendarId', calendarId));
}

export function listSharedCalendars(records: RecordReader): SharedCalendar[] {
  const calendars = records
    .list(sharedCalendarKind)
    .filter(({ id }) => findCalendarRole(records, id, getSession().userId));
  return sortBy(calendars, ({ name }) => normalizeText(name));
}

/** Has only a name if the user shares no conversation with the participant. */
export function getParticipantProfile(records: RecordReader, participant: Participant): Profile {
  const { userId: id, displayName } = participant;
  return records.get(profileKind, id) ?? { id, displayName, handle: null, avatarKey: null };
}

/** The value of the editor's Invitees field. Choosing someone who declined invites them again. */
export function listInvitees(records: RecordReader, eventId: string): Profile[] {
  return listAttendees(records, eventId)
    .filter(({ status }) => status !== 'declined')
    .map((attendee) => getParticipantProfile(records, attendee));
}

function listMissingIds(profiles: Profile[], otherProfiles: Profile[]): string[] {
  return profiles
    .map(({ id }) => id)
    .filter((id) => !otherProfiles.some((other) => other.id === id));
}

/** One command for each person, so that one refusal does not undo the other invitations. */
export function saveInvitees(
  eventId: string,
  initialInvitees: Profile[],
  invitees: Profile[],
): void {
  for (const userId of listMissingIds(initialInvitees, invitees)) {
    runCommand(removeAttendee, { eventId, userId });
  }
  for (const userId of listMissingIds(invitees, initialInvitees)) {
    runCommand(inviteAttendee, { eventId, userId });
  }
}

export async function confirmLeavingEvent(eventId: string, title: string): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('sharing.leaveQuestion', { title }),
    message: t('sharing.event.leaveMessage'),
    confirmLabel: t('sharing.leave'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runCommandOnline(leaveEvent, { eventId });
  goBack();
}
