import {
  CALENDAR_ROLES,
  GRANTED_ROLES,
  PARTICIPANT_STATUSES,
  TRAVEL_MODES,
  type SharedFields,
} from '@daycomb/core/calendar';
import { INVITE_TYPES } from '@daycomb/core/chat';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { events, sharedCalendars } from '../calendar/tables';
import { messages } from '../chat/tables';
import { instant, parentId } from '../db/columns';

function createParticipantColumns() {
  return {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    status: text({ enum: PARTICIPANT_STATUSES }).notNull(),
  };
}

export const eventAttendees = pgTable(
  'event_attendees',
  { ...createParticipantColumns(), eventId: parentId(() => events.id) },
  (table) => [index().on(table.eventId), index().on(table.userId)],
);

export const calendarMembers = pgTable(
  'calendar_members',
  {
    ...createParticipantColumns(),
    calendarId: parentId(() => sharedCalendars.id),
    role: text({ enum: CALENDAR_ROLES }).notNull(),
  },
  (table) => [index().on(table.calendarId), index().on(table.userId)],
);

export const calendarPreferences = pgTable(
  'calendar_preferences',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    /** An event, a shared calendar or a hand-over. */
    targetId: uuid().notNull(),
    /** Not a foreign key: a deleted category is read as the default one. */
    categoryId: uuid().notNull(),
    reminders: jsonb().$type<number[]>().notNull(),
    travelAlert: boolean().notNull(),
    travelMode: text({ enum: TRAVEL_MODES }).notNull(),
  },
  (table) => [index().on(table.targetId), index().on(table.userId)],
);

export const handovers = pgTable(
  'handovers',
  {
    id: uuid().primaryKey(),
    eventId: parentId(() => events.id),
    originalStart: text(),
    senderId: parentId(() => users.id),
    assigneeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    details: jsonb().$type<SharedFields>().notNull(),
  },
  (table) => [index().on(table.eventId), index().on(table.senderId), index().on(table.assigneeId)],
);

/** What a card grants. Its message holds the sender, the conversation and the time. */
export const invitations = pgTable(
  'invitations',
  {
    id: parentId(() => messages.id).primaryKey(),
    type: text({ enum: INVITE_TYPES }).notNull(),
    targetId: uuid().notNull(),
    role: text({ enum: GRANTED_ROLES }),
  },
  (table) => [index().on(table.targetId)],
);

export const invitationDeclines = pgTable(
  'invitation_declines',
  { invitationId: parentId(() => invitations.id), userId: parentId(() => users.id) },
  (table) => [
    primaryKey({ columns: [table.invitationId, table.userId] }),
    index().on(table.userId),
  ],
);

/** The series that were split off a card's event after the card was sent. An answer covers them too. */
export const invitationSplits = pgTable(
  'invitation_splits',
  { invitationId: parentId(() => invitations.id), eventId: parentId(() => events.id) },
  (table) => [
    primaryKey({ columns: [table.invitationId, table.eventId] }),
    index().on(table.eventId),
  ],
);

/** When a user was last removed from an event or a calendar. Older cards no longer admit them. */
export const removals = pgTable(
  'removals',
  { userId: parentId(() => users.id), targetId: uuid().notNull(), removedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.targetId] })],
);
