import { eq } from 'drizzle-orm';
import { clients } from '../business/tables';
import { isAnyOf } from '../db/columns';
import { documentColumns } from '../documents/synced';
import { documents } from '../documents/tables';
import { exportInvoice, type LocalInvoice } from './exportInvoice';
import type { RemoteInvoice } from './ports';
import { getExternalIds, separateRejections, type Push, type PushResult } from './push';
import { pushPayments } from './pushPayments';

/** The maps are keyed by record id. */
interface InvoicePush extends Push {
  invoices: Map<string, LocalInvoice>;
  remotes: Map<string, RemoteInvoice>;
  errors: PushResult['errors'];
}

function isCancelled({ status }: RemoteInvoice): boolean {
  return status === 'void' || status === 'deleted';
}

async function readLocalInvoices({ db, batch }: Push): Promise<Map<string, LocalInvoice>> {
  const ids = batch.map(({ id }) => id);
  const invoices = await db
    .select({ ...documentColumns, contactId: clients.externalAccountingId })
    .from(documents)
    .innerJoin(clients, eq(clients.id, documents.clientId))
    .where(isAnyOf(documents.id, ids))
    .orderBy(documents.createdAt);
  return new Map(invoices.map((invoice) => [invoice.id, invoice]));
}

/** An invoice with no external id is looked up by number, in case its creation went unanswered. */
async function findRemoteInvoices({ ledger, invoices, remotes, errors }: InvoicePush) {
  const externalIds = [...invoices.values()].flatMap(({ externalId }) => externalId ?? []);
  const unlinkedInvoices = [...invoices.values()].filter(({ externalId }) => !externalId);
  const numbers = unlinkedInvoices.flatMap(({ number }) => number ?? []);
  const candidates = await ledger.findInvoices(externalIds, numbers);

  for (const [id, invoice] of invoices) {
    const remote = candidates.find(
      ({ externalId, localId }) => externalId === invoice.externalId || localId === id,
    );
    if (remote) remotes.set(id, remote);
    if (invoice.status === 'void') continue;

    const isNumberTaken = candidates.some(
      ({ number, status }) => number === invoice.number && status !== 'deleted',
    );
    if (!remote && isNumberTaken) {
      errors.set(id, 'Xero has a different invoice with this number. Renumber that one in Xero.');
    } else if (remote && isCancelled(remote)) {
      errors.set(id, 'It was voided or deleted in Xero. Void it here too, then re-issue it.');
    }
  }
}

/** Sending locks an invoice, so once it is issued on both sides it is left as it is. */
function isUpToDate(invoice: LocalInvoice, remote: RemoteInvoice | undefined): boolean {
  return (
    invoice.status !== 'draft' && remote?.status === 'issued' && remote.total === invoice.total
  );
}

async function saveInvoices({ ledger, connection, invoices, remotes, errors }: InvoicePush) {
  const outdatedInvoices = [...invoices.values()]
    .filter((invoice) => invoice.status !== 'void' && !errors.has(invoice.id))
    .filter((invoice) => !isUpToDate(invoice, remotes.get(invoice.id)));
  const exportResults = new Map(
    outdatedInvoices.map((invoice) => [
      invoice.id,
      exportInvoice(connection, invoice, remotes.get(invoice.id)),
    ]),
  );
  const exports = [...separateRejections(exportResults, errors).values()];

  for (const [id, remote] of separateRejections(await ledger.saveInvoices(exports), errors)) {
    remotes.set(id, remote);
    if (remote.total !== invoices.get(id)?.total) {
      errors.set(id, 'Xero worked out a different total. Check its tax rates.');
    }
  }
}

async function cancelInvoices({ ledger, invoices, remotes, errors }: InvoicePush) {
  const cancellations = [...remotes]
    .filter(([id, remote]) => invoices.get(id)?.status === 'void' && !isCancelled(remote))
    .filter(([id]) => !errors.has(id))
    .map(([id, remote]) => ({ id, remote }));
  separateRejections(await ledger.cancelInvoices(cancellations), errors);
}

/** Reads what the ledger holds and writes only the difference, so repeating it changes nothing. */
export async function pushInvoices(push: Push): Promise<PushResult> {
  const invoices = await readLocalInvoices(push);
  const invoicePush: InvoicePush = { ...push, invoices, remotes: new Map(), errors: new Map() };
  const { remotes, errors } = invoicePush;

  await findRemoteInvoices(invoicePush);
  await saveInvoices(invoicePush);
  const linkedInvoices = [...invoices.values()].flatMap((invoice) => {
    const remote = remotes.get(invoice.id);
    return remote && !errors.has(invoice.id) ? { invoice, remote } : [];
  });
  await pushPayments(push, linkedInvoices, errors);
  await cancelInvoices(invoicePush);
  return { externalIds: getExternalIds(remotes), errors };
}
