import { MEDIA_KINDS } from '@daycomb/core/media';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const mediaFiles = pgTable(
  'media_files',
  {
    key: uuid().primaryKey(),
    /** Null after the account is deleted. The file then lasts only while a row references it. */
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Random for each upload attempt, so that a repeated `key` cannot replace stored bytes. */
    objectId: uuid().notNull().unique(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    /** Chosen by the server, never by the uploader. */
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

export type MediaRow = typeof mediaFiles.$inferSelect;
