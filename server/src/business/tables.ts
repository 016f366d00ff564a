import { JOB_STATUSES, MEMBER_STATUSES, TEAM_ROLES } from '@daycomb/core/business';
import { TRAVEL_MODES } from '@daycomb/core/calendar';
import { isNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

/** A user whose work stays with the business after their account is deleted. */
function optionalUserId() {
  return uuid().references(() => users.id, { onDelete: 'set null' });
}

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey(),
    ownerId: parentId(() => users.id),
    name: text().notNull(),
    currency: text().notNull(),
    taxRatePct: numeric({ mode: 'number' }).notNull(),
    timeZone: text().notNull(),
    address: text(),
    email: text(),
    phone: text(),
    taxNumber: text(),
    bankDetails: text(),
    logoKey: uuid(),
    paymentTermsDays: integer().notNull(),
    hourlyRate: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.logoKey)],
);

export const documentNumbers = pgTable('document_numbers', {
  id: parentId(() => businesses.id).primaryKey(),
  nextQuoteNo: integer().notNull(),
  nextInvoiceNo: integer().notNull(),
  lastQuoteNo: integer().notNull(),
  lastInvoiceNo: integer().notNull(),
});

export const teamMembers = pgTable(
  'team_members',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    userId: parentId(() => users.id),
    role: text({ enum: TEAM_ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    invitedAt: instant().notNull(),
    invitedById: optionalUserId(),
  },
  (table) => [
    uniqueIndex().on(table.businessId, table.userId),
    index().on(table.userId),
    index().on(table.invitedById),
  ],
);

export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    name: text().notNull(),
    email: text(),
    phone: text(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    taxNumber: text(),
    notes: text(),
    archived: boolean().notNull(),
    externalAccountingId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId)],
);

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    clientId: parentId(() => clients.id),
    title: text().notNull(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    status: text({ enum: JOB_STATUSES }).notNull(),
    scheduledAt: instant(),
    durationMinutes: integer().notNull(),
    notes: text(),
    reminders: jsonb().$type<number[]>().notNull(),
    travelAlert: boolean().notNull(),
    travelMode: text({ enum: TRAVEL_MODES }).notNull(),
    closedAt: instant(),
    scheduledById: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId), index().on(table.clientId)],
);

export const jobAssignees = pgTable(
  'job_assignees',
  { jobId: parentId(() => jobs.id), userId: parentId(() => users.id) },
  (table) => [primaryKey({ columns: [table.jobId, table.userId] }), index().on(table.userId)],
);

export const checklistItems = pgTable(
  'checklist_items',
  {
    id: uuid().primaryKey(),
    jobId: parentId(() => jobs.id),
    authorId: optionalUserId(),
    text: text().notNull(),
    done: boolean().notNull(),
    sortOrder: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.jobId), index().on(table.authorId)],
);

export const jobNotes = pgTable(
  'job_notes',
  {
    id: uuid().primaryKey(),
    jobId: parentId(() => jobs.id),
    authorId: optionalUserId(),
    text: text().notNull(),
    writtenAt: instant().notNull(),
  },
  (table) => [index().on(table.jobId), index().on(table.authorId)],
);

export const jobPhotos = pgTable(
  'job_photos',
  {
    id: uuid().primaryKey(),
    jobId: parentId(() => jobs.id),
    authorId: optionalUserId(),
    storageKey: uuid().notNull(),
    takenAt: instant().notNull(),
    sourceLink: text(),
  },
  (table) => [index().on(table.jobId), index().on(table.authorId), index().on(table.storageKey)],
);

export const signatures = pgTable(
  'signatures',
  {
    id: uuid().primaryKey(),
    jobId: parentId(() => jobs.id),
    signerName: text().notNull(),
    imageKey: uuid().notNull(),
    signedAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.jobId), index().on(table.imageKey)],
);

export const timeEntries = pgTable(
  'time_entries',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    jobId: parentId(() => jobs.id),
    userId: optionalUserId(),
    startedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex('time_entries_one_running_per_user').on(table.userId).where(isNull(table.endedAt)),
    index().on(table.userId, table.endedAt),
    index().on(table.jobId),
    index().on(table.businessId),
  ],
);
