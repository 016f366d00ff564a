import { carryPayments, createPayment, paymentKind, reversePayment } from '@daycomb/core/documents';
import { createNotFoundError } from '@daycomb/core/errors';
import { requireRecord } from '@daycomb/core/records';
import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { readInput, respondWithWrite, serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { startCardPayment } from '../terminal/startCardPayment';
import { loadDocumentWithPayments, loadWithReplacedInvoices } from './loadDocument';
import { syncedPayments } from './synced';
import { payments } from './tables';

function addCreatePaymentRoute(router: Router, context: ServerContext): void {
  router.post(createPayment.path, (request, response) => {
    const input = readInput(request, createPayment.schema);
    return respondWithWrite(context, response, async (write) => {
      await loadDocumentWithPayments(write, input.documentId);
      const [firstChange] = await write.applyCommand(createPayment, input);
      const payment = requireRecord(write.records, paymentKind, input.id);
      // A repeated request must not charge the card again.
      if (firstChange?.type === 'create' && payment.method === 'card_tap') {
        await startCardPayment(write, payment, input.terminalId);
      }
      return payment;
    });
  });
}

async function prepareReversal(write: UserWrite, { id }: { id: string }): Promise<void> {
  const [payment] = await write.loadWhere(syncedPayments, eq(payments.id, id));
  if (!payment) throw createNotFoundError();
  await loadDocumentWithPayments(write, payment.documentId);
}

export const paymentCommands = [
  addCreatePaymentRoute,
  serveCommand(reversePayment, { prepare: prepareReversal }),
  serveCommand(carryPayments, { prepare: (write, { id }) => loadWithReplacedInvoices(write, id) }),
];
