import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const leasedJobs = pgTable(
  'leased_jobs',
  {
    name: text().notNull(),
    subjectId: uuid().notNull(),
    /** When the next run may start. Null during a run, unless another was requested meanwhile. */
    dueAt: instant(),
    workerId: uuid(),
    leasedUntil: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.name, table.subjectId] }),
    index('leased_jobs_claimable_index').on(table.name, sql`coalesce(leased_until, due_at)`),
  ],
);
