import { defineKind, deriveId, type RecordReader } from '../records';
import type { CalendarEvent } from './event';

export const PARTICIPANT_STATUSES = ['accepted', 'invited', 'declined'] as const;
export type ParticipantStatus = (typeof PARTICIPANT_STATUSES)[number];

/** The roles that an invitation can grant. */
export const GRANTED_ROLES = ['view', 'edit'] as const;
export type GrantedRole = (typeof GRANTED_ROLES)[number];
export const CALENDAR_ROLES = ['owner', ...GRANTED_ROLES] as const;
export type CalendarRole = (typeof CALENDAR_ROLES)[number];

export interface Participant {
  id: string;
  userId: string;
  /** Carried here because two participants need not see each other's profiles. */
  displayName: string;
  status: ParticipantStatus;
}

export interface Attendee extends Participant {
  eventId: string;
}

export interface CalendarMember extends Participant {
  calendarId: string;
  role: CalendarRole;
}

export interface SharedCalendar {
  id: string;
  ownerId: string;
  name: string;
  /** The members who have accepted, including the owner. */
  memberIds: string[];
}

export const attendeeKind = defineKind<Attendee>('eventAttendee');
export const calendarMemberKind = defineKind<CalendarMember>('calendarMember');
export const sharedCalendarKind = defineKind<SharedCalendar>('sharedCalendar');

/** `targetId` is the id of an event or of a shared calendar. */
export function getParticipantId(targetId: string, userId: string): string {
  return deriveId('participant', targetId, userId);
}

/** Undefined unless `userId` is a member who has accepted. */
export function findCalendarRole(
  records: RecordReader,
  calendarId: string,
  userId: string,
): CalendarRole | undefined {
  const member = records.get(calendarMemberKind, getParticipantId(calendarId, userId));
  return member?.status === 'accepted' ? member.role : undefined;
}

export function canEditCalendar(
  records: RecordReader,
  calendarId: string,
  userId: string,
): boolean {
  const role = findCalendarRole(records, calendarId, userId);
  return role === 'owner' || role === 'edit';
}

/** Also decides who may delete the event, invite to it and hand it over. */
export function canEditEvent(
  records: RecordReader,
  { ownerId, calendarId }: Pick<CalendarEvent, 'ownerId' | 'calendarId'>,
  userId: string,
): boolean {
  return calendarId ? canEditCalendar(records, calendarId, userId) : ownerId === userId;
}
