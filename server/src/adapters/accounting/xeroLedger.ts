import { createHash } from 'node:crypto';
import type { BatchResults, Ledger, LedgerAccess, Rejection } from '../../accounting/ports';
import { createXeroHttp } from './xeroHttp';
import { readOptions, type XeroAccount, type XeroTaxRate } from './xeroOptions';
import {
  fitsXeroPrecision,
  readContact,
  readInvoice,
  writeCancellation,
  writeContact,
  writeInvoice,
  writePayment,
  type XeroContact,
  type XeroInvoice,
} from './xeroRecords';

const REQUEST_TIMEOUT_MS = 60_000;
const PAGE_SIZE = 1000;
/** Statuses with which Xero refuses the content of a write. */
const REJECTION_STATUSES = [400, 404, 413];
const PRECISION_REJECTION = { error: 'Xero cannot hold amounts with three decimal places.' };

type Collection = 'Accounts' | 'TaxRates' | 'Contacts' | 'Invoices' | 'Payments';

interface Validated {
  ValidationErrors?: { Message: string }[];
}

type WriteResponse<Element> = Partial<Record<Collection | 'Elements', (Element & Validated)[]>> & {
  Message?: string;
};

interface BatchFormat<Item, Element, Saved> {
  collection: Collection;
  write(item: Item): object;
  read(element: Element): Saved;
}

function readValidationErrors({ ValidationErrors = [] }: Validated = {}): Rejection | undefined {
  const messages = new Set(ValidationErrors.map(({ Message }) => Message.replace(/\.?$/, '.')));
  return messages.size > 0 ? { error: [...messages].join(' ') } : undefined;
}

function readRejection({ Elements, Message }: WriteResponse<unknown>): Rejection {
  return readValidationErrors(Elements?.[0]) ?? { error: Message ?? 'Xero did not accept this.' };
}

export function createXeroLedger(apiUrl: string, access: LedgerAccess): Ledger {
  const http = createXeroHttp({
    baseURL: `${apiUrl}/api.xro/2.0`,
    headers: { Authorization: `Bearer ${access.accessToken}`, 'xero-tenant-id': access.tenantId },
    timeout: REQUEST_TIMEOUT_MS,
    signal: access.signal,
  });

  async function listElements<Element>(collection: Collection, params?: object) {
    const { data } = await http.get<Record<Collection, Element[]>>(collection, { params });
    return data[collection];
  }

  function sendWrite<Element>(method: 'PUT' | 'POST', url: string, data: object, params?: object) {
    const request = JSON.stringify([access.idempotencyScope, method, url, data]);
    return http.request<WriteResponse<Element>>({
      method,
      url,
      data,
      params,
      headers: { 'Idempotency-Key': createHash('sha256').update(request).digest('hex') },
      validateStatus: (status) => status === 200 || REJECTION_STATUSES.includes(status),
    });
  }

  /** PUT only creates. POST would overwrite another record that has the same name or number. */
  async function sendBatch<Item extends { id: string }, Element, Saved>(
    method: 'PUT' | 'POST',
    format: BatchFormat<Item, Element, Saved>,
    items: Item[],
  ): Promise<BatchResults<Saved>> {
    const results: BatchResults<Saved> = new Map();
    if (items.length === 0) return results;

    const { collection, write, read } = format;
    const params = { summarizeErrors: false, unitdp: collection === 'Invoices' ? 4 : undefined };
    const body = { [collection]: items.map(write) };
    const { status, data } = await sendWrite<Element>(method, collection, body, params);

    for (const [index, item] of items.entries()) {
      const element = status === 200 ? data[collection]?.[index] : undefined;
      if (element) {
        results.set(item.id, readValidationErrors(element) ?? read(element));
      } else if (status === 200 || items.length === 1) {
        results.set(item.id, readRejection(data));
      } else {
        // One unreadable record fails its whole batch, so each record is sent alone.
        for (const [id, result] of await sendBatch(method, format, [item])) results.set(id, result);
      }
    }
    return results;
  }

  async function listSalesInvoices(filter: 'IDs' | 'InvoiceNumbers', values: string[]) {
    if (values.length === 0) return [];
    // Only a paged response holds the full details of each invoice.
    const params = { [filter]: values.join(), page: 1, pageSize: PAGE_SIZE };
    const invoices = await listElements<XeroInvoice>('Invoices', params);
    return invoices.filter(({ Type }) => Type === 'ACCREC').map(readInvoice);
  }

  return {
    async readOptions(currency) {
      const accounts = await listElements<XeroAccount>('Accounts');
      return readOptions(accounts, await listElements<XeroTaxRate>('TaxRates'), currency);
    },

    async listContacts() {
      const contacts: XeroContact[] = [];
      for (let page = 1; ; page++) {
        const elements = await listElements<XeroContact>('Contacts', { page, pageSize: PAGE_SIZE });
        contacts.push(...elements);
        if (elements.length < PAGE_SIZE) return contacts.map(readContact);
      }
    },

    async saveContacts(clients) {
      const format = { collection: 'Contacts', write: writeContact, read: readContact } as const;
      const linkedClients = clients.filter((client) => client.externalAccountingId);
      const newClients = clients.filter((client) => !client.externalAccountingId);
      // Updates go first, because a rename can free the name that a new contact needs.
      return new Map([
        ...(await sendBatch('POST', format, linkedClients)),
        ...(await sendBatch('PUT', format, newClients)),
      ]);
    },

    async findInvoices(externalIds, numbers) {
      return [
        ...(await listSalesInvoices('IDs', externalIds)),
        ...(await listSalesInvoices('InvoiceNumbers', numbers)),
      ];
    },

    async saveInvoices(invoices) {
      const format = { collection: 'Invoices', write: writeInvoice, read: readInvoice } as const;
      const exactInvoices = invoices.filter(fitsXeroPrecision);
      const linkedInvoices = exactInvoices.filter((invoice) => invoice.externalId);
      const newInvoices = exactInvoices.filter((invoice) => !invoice.externalId);
      const results = new Map([
        ...(await sendBatch('POST', format, linkedInvoices)),
        ...(await sendBatch('PUT', format, newInvoices)),
      ]);
      return new Map(invoices.map(({ id }) => [id, results.get(id) ?? PRECISION_REJECTION]));
    },

    cancelInvoices: (invoices) =>
      sendBatch(
        'POST',
        {
          collection: 'Invoices',
          write: ({ remote }) => writeCancellation(remote),
          read: () => ({}),
        },
        invoices,
      ),

    createPayments: (payments) =>
      sendBatch('PUT', { collection: 'Payments', write: writePayment, read: () => ({}) }, payments),

    async deletePayment(externalId) {
      const response = await sendWrite('POST', `Payments/${externalId}`, { Status: 'DELETED' });
      return response.status === 200
        ? readValidationErrors(response.data.Payments?.[0])
        : readRejection(response.data);
    },
  };
}
