import { documentKind, getDocumentStatus } from '@daycomb/core/documents';
import { updateRecord } from '@daycomb/core/records';
import { toLocalDate, type LocalDate } from '@daycomb/core/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { businesses } from '../business/tables';
import type { ServerContext } from '../context';
import { runSystemWrite } from '../sync/runWrite';
import type { Write } from '../sync/write';
import type { Task } from '../tasks/task';
import { lockDocument } from './loadDocument';
import { documents } from './tables';

async function storeCurrentStatus(write: Write, id: string): Promise<void> {
  const { document, today } = await lockDocument(write, id);
  await write.apply([
    updateRecord(documentKind, id, { status: getDocumentStatus(document, today) }),
  ]);
}

/** Stores `overdue` or `expired` on each sent document whose date has passed in its business's zone. */
export async function markPassedDeadlines(context: ServerContext): Promise<void> {
  const now = context.adapters.clock.now().toISOString();
  const deadline = sql<LocalDate>`coalesce(${documents.dueDate}, ${documents.validUntil})`;
  // No zone is more than a day ahead of UTC, so a later deadline has not passed anywhere.
  const candidates = await context.db
    .select({ id: documents.id, deadline, timeZone: businesses.timeZone })
    .from(documents)
    .innerJoin(businesses, eq(businesses.id, documents.businessId))
    .where(and(eq(documents.status, 'sent'), lte(deadline, toLocalDate(now, 'UTC'))));

  for (const candidate of candidates) {
    if (candidate.deadline < toLocalDate(now, candidate.timeZone)) {
      await runSystemWrite(context, (write) => storeCurrentStatus(write, candidate.id));
    }
  }
}

export const markPassedDeadlinesTask: Task<object> = {
  name: 'mark_passed_document_deadlines',
  // Midnight falls on a quarter hour in every zone.
  schedule: '*/15 * * * *',
  run: markPassedDeadlines,
};
