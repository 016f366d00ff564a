import type { BusinessDocument } from '@daycomb/core/documents';
import { createNotFoundError } from '@daycomb/core/errors';
import { toLocalDate, type LocalDate } from '@daycomb/core/time';
import { eq, inArray } from 'drizzle-orm';
import { loadMembership, readBusinessId } from '../business/access';
import { syncedBusinesses } from '../business/synced';
import { businesses } from '../business/tables';
import type { UserWrite, Write } from '../sync/write';
import { syncedDocuments, syncedPayments } from './synced';
import { documents, payments } from './tables';

// Every write locks the business before the document. The document's lock also guards its payments.

/** Locks and loads a document that the user may see, with its business and team. */
export async function loadDocument(write: UserWrite, id: string): Promise<BusinessDocument> {
  await loadMembership(write, await readBusinessId(write, documents, id));
  return write.load(syncedDocuments, id);
}

export async function loadDocumentWithPayments(
  write: UserWrite,
  id: string,
): Promise<BusinessDocument> {
  const document = await loadDocument(write, id);
  await write.loadWhere(syncedPayments, eq(payments.documentId, id));
  return document;
}

/** Loads an invoice and the chain of void invoices that it replaces, each with its payments. */
export async function loadWithReplacedInvoices(write: UserWrite, id: string): Promise<void> {
  const { replacedId } = await loadDocumentWithPayments(write, id);
  if (replacedId) await loadWithReplacedInvoices(write, replacedId);
}

/** For a write that no user makes. `today` is the date in the business's zone. */
export async function lockDocument(
  write: Write,
  id: string,
): Promise<{ document: BusinessDocument; today: LocalDate }> {
  const isDocument = eq(documents.id, id);
  const businessIds = write.db
    .select({ id: documents.businessId })
    .from(documents)
    .where(isDocument);
  const isBusiness = inArray(businesses.id, businessIds);
  const [business] = await write.loadWhere(syncedBusinesses, isBusiness, 'share');
  const [document] = await write.loadWhere(syncedDocuments, isDocument, 'no key update');
  if (!business || !document) throw createNotFoundError();
  return { document, today: toLocalDate(write.now, business.timeZone) };
}
