import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  REVERSAL_REASONS,
  type DocumentLine,
  type DocumentMail,
  type Parties,
} from '@daycomb/core/documents';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses, clients, jobs } from '../business/tables';
import { instant, parentId } from '../db/columns';

function minorUnits() {
  return bigint({ mode: 'number' }).notNull();
}

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    clientId: parentId(() => clients.id),
    jobId: uuid().references(() => jobs.id, { onDelete: 'set null' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    number: text(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    currency: text().notNull(),
    lines: jsonb().$type<DocumentLine[]>().notNull(),
    pricesIncludeTax: boolean().notNull(),
    subtotal: minorUnits(),
    tax: minorUnits(),
    total: minorUnits(),
    amountPaid: minorUnits(),
    notes: text(),
    issueDate: date(),
    dueDate: date(),
    validUntil: date(),
    quoteId: uuid(),
    replacedId: uuid(),
    mail: jsonb().$type<DocumentMail>(),
    clientAnsweredAt: instant(),
    externalId: text(),
    syncedAt: instant(),
    createdAt: instant().notNull(),
    /** Set by sending, and kept from devices. */
    frozenParties: jsonb().$type<Parties>(),
    frozenLogoKey: uuid(),
  },
  (table) => [
    uniqueIndex().on(table.businessId, table.number),
    index().on(table.clientId),
    index().on(table.jobId).where(isNotNull(table.jobId)),
    index().on(table.quoteId).where(isNotNull(table.quoteId)),
    index().on(table.frozenLogoKey).where(isNotNull(table.frozenLogoKey)),
    index('documents_sent_deadline_index')
      .on(sql`coalesce(${table.dueDate}, ${table.validUntil})`)
      .where(sql`${table.status} = 'sent'`),
    check('documents_not_overpaid', sql`${table.amountPaid} between 0 and abs(${table.total})`),
  ],
);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    documentId: parentId(() => documents.id),
    amount: minorUnits(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    date: date().notNull(),
    processorRef: text(),
    reversalReason: text({ enum: REVERSAL_REASONS }),
    reversedAt: instant(),
    carriedAmount: minorUnits(),
    sourcePaymentId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId), index().on(table.documentId)],
);
