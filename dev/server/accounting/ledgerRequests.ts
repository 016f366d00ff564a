import type { Request } from 'express';
import type { Books } from './books';
import { ACCOUNTS, TAX_RATES } from './chart';
import type { Reply } from './organisation';
import { ElementError } from './schemas';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

function listPage(collection: string, elements: object[], { query }: Request): Reply {
  const pageSize = Math.min(Number(query.pageSize ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const endIndex = Number(query.page) * pageSize;
  const page = query.page ? elements.slice(endIndex - pageSize, endIndex) : elements;
  return { status: 200, body: { [collection]: page } };
}

function listInvoices(books: Books, request: Request): Reply {
  const ids = request.query.IDs?.toString().split(',');
  const numbers = request.query.InvoiceNumbers?.toString().split(',');
  const invoices = books.listInvoices(
    ({ InvoiceID, InvoiceNumber }) =>
      (!ids || ids.includes(InvoiceID)) && (!numbers || numbers.includes(InvoiceNumber)),
  );
  return listPage('Invoices', invoices, request);
}

/** With `summarizeErrors=false` a refused element is reported inside a 200 response. */
function saveElements(
  collection: string,
  { body, query }: Request,
  save: (element: object) => object,
): Reply {
  const elements: object[] = body?.[collection] ?? [body];
  const results = elements.map((element) => {
    try {
      return { ...save(element), StatusAttributeString: 'OK' };
    } catch (error) {
      if (!(error instanceof ElementError)) throw error;
      const ValidationErrors = [{ Message: error.message }];
      return { ...element, StatusAttributeString: 'ERROR', ValidationErrors };
    }
  });
  const Elements = results.filter((result) => result.StatusAttributeString === 'ERROR');
  return Elements.length === 0 || query.summarizeErrors === 'false'
    ? { status: 200, body: { [collection]: results } }
    : { status: 400, body: { ErrorNumber: 10, Type: 'ValidationException', Elements } };
}

export function applyLedgerRequest(books: Books, request: Request): Reply {
  const { method, path } = request;
  const canUpdate = method === 'POST';
  const paymentId = /^\/Payments\/(.+)/.exec(path)?.[1];
  if (canUpdate && paymentId) {
    return saveElements('Payments', request, () =>
      books.deletePayment(paymentId, request.body?.Status),
    );
  }
  switch (`${method} ${path}`) {
    case 'GET /Accounts':
      return listPage('Accounts', ACCOUNTS, request);
    case 'GET /TaxRates':
      return listPage('TaxRates', TAX_RATES, request);
    case 'GET /Contacts':
      return listPage('Contacts', books.listContacts(), request);
    case 'GET /Invoices':
      return listInvoices(books, request);
    case 'PUT /Contacts':
    case 'POST /Contacts':
      return saveElements('Contacts', request, (element) => books.saveContact(element, canUpdate));
    case 'PUT /Invoices':
    case 'POST /Invoices':
      return saveElements('Invoices', request, (element) => books.saveInvoice(element, canUpdate));
    case 'PUT /Payments':
      return saveElements('Payments', request, (element) => books.createPayment(element));
    default:
      return { status: 404, body: { Message: 'The resource could not be found.' } };
  }
}
