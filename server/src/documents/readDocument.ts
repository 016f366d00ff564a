import {
  copyParties,
  getDatesOnSending,
  getDocumentStatus,
  type BusinessDocument,
  type DocumentDates,
  type Parties,
  type Payment,
} from '@daycomb/core/documents';
import { toLocalDate } from '@daycomb/core/time';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { businesses, clients } from '../business/tables';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/connect';
import { readRecords } from '../sync/readRecords';
import { documentColumns, frozenColumns, syncedPayments } from './synced';
import { documents, payments } from './tables';

const replacedDocuments = alias(documents, 'replaced');

export interface DocumentDetails {
  /** With today's status. */
  document: BusinessDocument;
  /** For a draft, the dates that it would get if it were sent today. */
  printedDates: DocumentDates;
  parties: Parties;
  logoKey: string | null;
  replacedNumber: string | null;
  payments: Payment[];
}

async function readDetails(db: Queryable, id: string, now: string) {
  const [row] = await db
    .select({
      ...frozenColumns,
      document: documentColumns,
      business: businesses,
      client: clients,
      replacedNumber: replacedDocuments.number,
    })
    .from(documents)
    .innerJoin(businesses, eq(businesses.id, documents.businessId))
    .innerJoin(clients, eq(clients.id, documents.clientId))
    .leftJoin(replacedDocuments, eq(replacedDocuments.id, documents.replacedId))
    .where(eq(documents.id, id));
  if (!row) return undefined;

  const { document, business, client, frozenParties, frozenLogoKey, replacedNumber } = row;
  const today = toLocalDate(now, business.timeZone);
  const isDraft = document.status === 'draft';
  return {
    document: { ...document, status: getDocumentStatus(document, today) },
    printedDates: isDraft ? getDatesOnSending(document, business, today) : document,
    parties: frozenParties ?? copyParties(business, client),
    logoKey: frozenParties ? frozenLogoKey : business.logoKey,
    replacedNumber,
    payments: await readRecords(db, syncedPayments, eq(payments.documentId, id)),
  };
}

/** Makes no access check. One snapshot is read, so that the payments add up to `amountPaid`. */
export function findDocumentDetails(
  { db, adapters }: ServerContext,
  id: string,
): Promise<DocumentDetails | undefined> {
  const now = adapters.clock.now().toISOString();
  return db.transaction((transaction) => readDetails(transaction, id, now), {
    isolationLevel: 'repeatable read',
  });
}
