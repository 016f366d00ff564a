import { Readable } from 'node:stream';
import {
  calculateLineAmounts,
  getBalance,
  getDocumentStatus,
  type BusinessDocument,
} from '@daycomb/core/documents';
import { toMajorUnits } from '@daycomb/core/money';
import { toLocalDate } from '@daycomb/core/time';
import { ID_HEADER } from '@daycomb/core/transfer';
import { eq } from 'drizzle-orm';
import { renderPdf } from '../../documents/pdf/renderPdf';
import { findDocumentDetails } from '../../documents/readDocument';
import { syncedDocuments, syncedPayments } from '../../documents/synced';
import { documents, payments } from '../../documents/tables';
import { collectLabels } from './accountReader';
import type { BusinessScope } from './businessScope';

type DocumentLabels = Map<string, Pick<BusinessDocument, 'number' | 'currency'>>;

function readDocumentPages({ reader, business }: BusinessScope) {
  const isInBusiness = eq(documents.businessId, business.id);
  return reader.readPages(syncedDocuments, isInBusiness, documents.createdAt);
}

async function exportDocumentList(scope: BusinessScope): Promise<DocumentLabels> {
  const { reader, directory, business, clientNames } = scope;
  const today = toLocalDate(reader.context.adapters.clock.now().toISOString(), business.timeZone);
  const labels: DocumentLabels = new Map();
  const pages = collectLabels(readDocumentPages(scope), labels, ({ number, currency }) => ({
    number,
    currency,
  }));
  await directory.addCsv('documents.csv', pages, {
    Number: (document) => document.number,
    Kind: (document) => document.kind,
    Client: (document) => clientNames.get(document.clientId),
    Status: (document) => getDocumentStatus(document, today),
    Issued: (document) => document.issueDate,
    Due: (document) => document.dueDate,
    'Valid until': (document) => document.validUntil,
    Currency: (document) => document.currency,
    Subtotal: (document) => toMajorUnits(document.subtotal, document.currency),
    Tax: (document) => toMajorUnits(document.tax, document.currency),
    Total: (document) => toMajorUnits(document.total, document.currency),
    Paid: (document) => toMajorUnits(document.amountPaid, document.currency),
    Owed: (document) => toMajorUnits(getBalance(document), document.currency),
    Notes: (document) => document.notes,
    'Client ID': (document) => document.clientId,
    'Job ID': (document) => document.jobId,
    [ID_HEADER]: (document) => document.id,
  });
  return labels;
}

async function* readLinePages(scope: BusinessScope) {
  for await (const page of readDocumentPages(scope)) {
    for (const { number, currency, lines, pricesIncludeTax } of page) {
      yield lines.map((line) => {
        const amounts = calculateLineAmounts(line, pricesIncludeTax);
        return { ...line, ...amounts, number, currency, pricesIncludeTax };
      });
    }
  }
}

async function exportLines(scope: BusinessScope) {
  await scope.directory.addCsv('document-lines.csv', readLinePages(scope), {
    Document: (line) => line.number,
    Description: (line) => line.description,
    Quantity: (line) => line.qty,
    Currency: (line) => line.currency,
    'Unit price': (line) => toMajorUnits(line.unitPrice, line.currency),
    'Price includes tax': (line) => line.pricesIncludeTax,
    'Tax rate (%)': (line) => line.taxRatePct,
    Net: (line) => toMajorUnits(line.net, line.currency),
    Tax: (line) => toMajorUnits(line.tax, line.currency),
  });
}

async function exportPayments(
  { reader, directory, business }: BusinessScope,
  labels: DocumentLabels,
) {
  function getCurrency(documentId: string) {
    return labels.get(documentId)?.currency ?? business.currency;
  }

  const isInBusiness = eq(payments.businessId, business.id);
  const pages = reader.readPages(syncedPayments, isInBusiness, payments.createdAt);
  await directory.addCsv('payments.csv', pages, {
    Invoice: (payment) => labels.get(payment.documentId)?.number,
    Date: (payment) => payment.date,
    Currency: (payment) => getCurrency(payment.documentId),
    Amount: ({ amount, documentId }) => toMajorUnits(amount, getCurrency(documentId)),
    'Carried to another invoice': ({ carriedAmount, documentId }) =>
      toMajorUnits(carriedAmount, getCurrency(documentId)),
    Method: (payment) => payment.method,
    Status: (payment) => payment.status,
    Reference: (payment) => payment.processorRef,
    Reversed: (payment) => payment.reversedAt,
    'Reversal reason': (payment) => payment.reversalReason,
  });
}

async function exportPdfs({ reader, directory }: BusinessScope, documentIds: Iterable<string>) {
  const pdfDirectory = directory.addDirectory('documents');
  for (const id of documentIds) {
    const details = await findDocumentDetails(reader.context, id);
    // The business can be closed while the export runs.
    if (!details) continue;
    const { filename, content } = await renderPdf(reader.context, details);
    await pdfDirectory.addFile(filename, Readable.from(content));
  }
}

export async function exportDocuments(scope: BusinessScope): Promise<void> {
  const labels = await exportDocumentList(scope);
  await exportLines(scope);
  await exportPayments(scope, labels);
  await exportPdfs(scope, labels.keys());
}
