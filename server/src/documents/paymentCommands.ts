import { carryPayments, createPayment, paymentKind, reversePayment } from '@daycomb/core/documents';
import { createNotFoundError } from '@daycomb/core/errors';
import { requireRecord } from '@daycomb/core/records';
import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { readInput, respondWithWrite, serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { loadDocumentWithPayments } from './loadDocument';
import { syncedPayments } from './synced';
import { payments } from './tables';

function addCreatePaymentRoute(router: Router, context: ServerContext): void {
  router.post(createPayment.path, (request, response) => {
    const input = readInput(request, createPayment.schema);
    return respondWithWrite(context, response, async (write) => {
      await loadDocumentWithPayments(write, input.documentId);
      await write.applyCommand(createPayment, input);
      const payment = requireRecord(write.records, paymentKind, input.id);
      return payment;
    });
  });
}

async function prepareReversal(write: UserWrite, { id }: { id: string }): Promise<void> {
  const [payment] = await write.loadWhere(syncedPayments, eq(payments.id, id));
  if (!payment) throw createNotFoundError();
  await loadDocumentWithPayments(write, payment.documentId);
}

async function loadWithReplacedInvoices(write: UserWrite, { id }: { id: string }): Promise<void> {
  const { replacedId } = await loadDocumentWithPayments(write, id);
  if (replacedId) await loadWithReplacedInvoices(write, { id: replacedId });
}

export const paymentCommands = [
  addCreatePaymentRoute,
  serveCommand(reversePayment, { prepare: prepareReversal }),
  serveCommand(carryPayments, { prepare: loadWithReplacedInvoices }),
];
