import {
  answerQuote,
  convertQuoteToInvoice,
  convertQuoteToJob,
  createDocument,
  getReissueId,
  invoiceJob,
  reissueDocument,
  updateDocument,
  voidDocument,
} from '@daycomb/core/documents';
import { and, eq, or } from 'drizzle-orm';
import { loadMembership, readBusinessId } from '../business/access';
import { loadDocumentNumbers } from '../business/documentNumbers';
import { syncedClients, syncedJobs, syncedTimeEntries } from '../business/synced';
import { jobs, timeEntries } from '../business/tables';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { loadDocument, loadDocumentWithPayments } from './loadDocument';
import { syncedDocuments, syncedPayments } from './synced';
import { documents, payments } from './tables';

interface References {
  clientId?: string;
  jobId?: string | null;
}

async function loadReferences(write: UserWrite, { clientId, jobId }: References): Promise<void> {
  if (clientId) await write.load(syncedClients, clientId, 'share');
  if (jobId) await write.load(syncedJobs, jobId, 'share');
}

/** The number counter's lock runs a business's conversions one at a time, so none bills twice. */
async function lockConversions(
  write: UserWrite,
  table: typeof documents | typeof jobs,
  id: string,
) {
  const businessId = await readBusinessId(write, table, id);
  await loadMembership(write, businessId);
  await loadDocumentNumbers(write, businessId);
}

async function prepareQuoteConversion(write: UserWrite, { id }: { id: string }): Promise<void> {
  await lockConversions(write, documents, id);
  await loadReferences(write, await write.load(syncedDocuments, id));
  await write.loadWhere(syncedDocuments, eq(documents.quoteId, id));
}

async function prepareJobInvoice(write: UserWrite, { jobId }: { jobId: string }): Promise<void> {
  await lockConversions(write, jobs, jobId);
  await write.load(syncedJobs, jobId, 'share');
  await write.loadWhere(syncedDocuments, eq(documents.jobId, jobId));
  await write.loadWhere(syncedTimeEntries, eq(timeEntries.jobId, jobId));
}

async function prepareReissue(write: UserWrite, { id }: { id: string }): Promise<void> {
  await lockConversions(write, documents, id);
  const document = await write.load(syncedDocuments, id);
  const { businessId, jobId, quoteId } = document;
  const isRelated = or(
    eq(documents.id, getReissueId(document)),
    jobId ? eq(documents.jobId, jobId) : undefined,
    quoteId ? eq(documents.quoteId, quoteId) : undefined,
  );
  await write.loadWhere(syncedDocuments, and(eq(documents.businessId, businessId), isRelated));
  await write.loadWhere(syncedPayments, eq(payments.documentId, id));
}

export const documentCommands = [
  serveCommand(createDocument, {
    async prepare(write, input) {
      await loadMembership(write, input.businessId, 'admin');
      await loadReferences(write, input);
    },
  }),
  serveCommand(updateDocument, {
    async prepare(write, input) {
      await loadDocument(write, input.id);
      await loadReferences(write, input);
    },
  }),
  serveCommand(answerQuote, { prepare: (write, { id }) => loadDocument(write, id) }),
  serveCommand(voidDocument, { prepare: (write, { id }) => loadDocumentWithPayments(write, id) }),
  serveCommand(reissueDocument, { prepare: prepareReissue }),
  serveCommand(convertQuoteToInvoice, { prepare: prepareQuoteConversion }),
  serveCommand(convertQuoteToJob, { prepare: prepareQuoteConversion }),
  serveCommand(invoiceJob, { prepare: prepareJobInvoice }),
];
