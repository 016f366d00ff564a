import { clientKind } from '@daycomb/core/business';
import { paymentKind } from '@daycomb/core/documents';
import { expect, test } from 'vitest';
import { ACCOUNTS } from '../../../dev/server/accounting/chart';
import { setUpTestServer } from '../support/testServer';
import { DEFAULT_LINE } from '../terminal/testBusiness';
import { createConnectedBusiness, prepareXero } from './support';

const server = setUpTestServer();

function getAccountId(code: string) {
  return ACCOUNTS.find(({ Code }) => Code === code)?.AccountID;
}

test('a draft is pushed as a draft, with the default account and tax rate', async () => {
  const business = await createConnectedBusiness(server);

  const id = await business.createDraft();

  const line = { Quantity: 1, UnitAmount: 83.33, AccountCode: '200', TaxType: 'OUTPUT2' };
  await business.waitForInvoices([
    { InvoiceNumber: 'INV-0001', Status: 'DRAFT', Total: 100, LineItems: [line] },
  ]);
  await expect
    .poll(() => business.getDocument(id))
    .toMatchObject({ externalId: business.books.listInvoices()[0]?.InvoiceID });
});

test('editing, sending and paying an invoice update the same one in Xero', async () => {
  const business = await createConnectedBusiness(server);
  const id = await business.createDraft();
  await business.waitForInvoices([{ Total: 100 }]);

  await business.owner.call('PATCH', `/documents/${id}`, { pricesIncludeTax: true });
  await business.waitForInvoices([{ Status: 'DRAFT', Total: 83.33 }]);
  await business.owner.call('POST', `/documents/${id}/send`);
  await business.waitForInvoices([{ Status: 'AUTHORISED' }]);
  await business.recordPayment(id, 8333);
  await business.waitForInvoices([{ Status: 'PAID' }]);
});

test('a changed client updates its contact', async () => {
  const { owner, clientId, books } = await createConnectedBusiness(server);

  await owner.call('PATCH', `/clients/${clientId}`, { name: 'Quay Bakery', email: 'a@quay.test' });

  await expect
    .poll(() => books.listContacts())
    .toMatchObject([{ Name: 'Quay Bakery', EmailAddress: 'a@quay.test' }]);
});

test('connecting pushes earlier clients, invoices and payments in order, and no quotes', async () => {
  const business = await prepareXero(server);
  await business.recordPayment(await business.createSentInvoice(), 4000);
  await business.createDraft({ kind: 'quote' });
  await business.createDraft();

  await business.connect();

  const routes = business.organisation.requests.map(({ route }) => route);
  expect(routes.filter((route) => !route.startsWith('GET'))).toEqual([
    'PUT /Contacts',
    'PUT /Invoices',
    'PUT /Payments',
  ]);
  await business.waitForInvoices([{ AmountDue: 60 }, { InvoiceNumber: 'INV-0002' }]);
});

test('a reversed payment is deleted in Xero', async () => {
  const business = await createConnectedBusiness(server);
  const paymentId = await business.recordPayment(await business.createSentInvoice(), 10000);
  await business.waitForInvoices([{ Status: 'PAID' }]);

  await business.owner.call('POST', `/payments/${paymentId}/reverse`);

  await business.waitForInvoices([{ Status: 'AUTHORISED', Payments: [] }]);
});

test('voiding deletes the payments first, and a carried payment moves to the re-issue', async () => {
  const { owner, ...business } = await createConnectedBusiness(server);
  const id = await business.createSentInvoice();
  await business.recordPayment(id, 4000);
  await business.waitForInvoices([{ AmountDue: 60 }]);

  await owner.call('POST', `/documents/${id}/void`);
  await business.waitForInvoices([{ Status: 'VOIDED', Payments: [] }]);
  const reissue = await owner.call('POST', `/documents/${id}/reissue`);
  await owner.call('POST', `/documents/${reissue.id}/send`);
  await owner.call('POST', `/documents/${reissue.id}/carry-payments`);

  await business.waitForInvoices([{ Status: 'VOIDED' }, { AmountDue: 60 }]);
});

test('a voided draft is deleted in Xero', async () => {
  const business = await createConnectedBusiness(server);
  const id = await business.createDraft();
  await business.waitForInvoices([{ Status: 'DRAFT' }]);

  await business.owner.call('POST', `/documents/${id}/void`);

  await business.waitForInvoices([{ Status: 'DELETED' }]);
});

test('of two clients with one name, the second shows an error and everything else syncs', async () => {
  const business = await prepareXero(server);
  const duplicateId = await business.createClient('harbour bakery');
  await business.createSentInvoice({ clientId: await business.createClient('Mill House') });

  await business.connect();

  await business.waitForErrors([{ id: duplicateId, message: expect.stringContaining('name') }]);
  expect(business.books.listContacts()).toHaveLength(2);
  await business.waitForInvoices([{ Status: 'AUTHORISED' }]);
});

test('renaming a duplicate client clears its error and releases its invoices', async () => {
  const business = await prepareXero(server);
  const clientId = await business.createClient('Harbour Bakery');
  await business.createSentInvoice({ clientId });
  await business.connect();
  expect(business.books.listInvoices()).toEqual([]);

  await business.owner.call('PATCH', `/clients/${clientId}`, { name: 'Harbour Bakery East' });

  await business.waitForInvoices([{ Status: 'AUTHORISED' }]);
  await business.waitForErrors([]);
});

test('a contact that is already in Xero is linked and keeps its details', async () => {
  const business = await prepareXero(server);
  const contact = business.books.saveContact({ Name: 'Harbour Bakery', EmailAddress: 'a@b.test' });

  await business.connect();

  expect(business.books.listContacts()).toEqual([contact]);
  expect(await business.owner.listRecords(clientKind)).toMatchObject([
    { externalAccountingId: contact.ContactID },
  ]);
});

test('another invoice with the same number is never overwritten, and Retry follows a fix', async () => {
  const business = await createConnectedBusiness(server);
  const Contact = { ContactID: business.books.listContacts()[0]?.ContactID };
  const fields = { Type: 'ACCREC', InvoiceNumber: 'INV-0001', CurrencyCode: 'GBP', Contact };
  const { InvoiceID } = business.books.saveInvoice(fields);

  const id = await business.createSentInvoice();
  await business.waitForErrors([{ id, message: expect.stringContaining('this number') }]);
  business.books.saveInvoice({ InvoiceID, InvoiceNumber: 'OLD-1' }, true);
  await business.retry(id);

  await business.waitForInvoices([{ InvoiceID, Total: 0 }, { Total: 100 }]);
});

test('a payment that was already entered in Xero is not counted twice', async () => {
  const business = await createConnectedBusiness(server);
  const id = await business.createSentInvoice();
  await business.recordPayment(id, 1000);
  await business.waitForInvoices([{ AmountDue: 90 }]);
  const [payment] = await business.owner.listRecords(paymentKind);
  const Invoice = { InvoiceID: business.books.listInvoices()[0]?.InvoiceID };
  const Account = { AccountID: getAccountId('090') };
  business.books.createPayment({ Invoice, Account, Date: payment?.date, Amount: 30 });

  await business.recordPayment(id, 3000);
  await business.recordPayment(id, 500);

  await business.waitForInvoices([{ AmountDue: 55 }]);
});

test('an invoice with an unmatched tax rate waits until a rate is chosen', async () => {
  const business = await createConnectedBusiness(server);
  const id = await business.createDraft({ lines: [{ ...DEFAULT_LINE, taxRatePct: 17.5 }] });
  await business.waitForErrors([{ id, message: 'Choose a Xero tax rate for 17.5%.' }]);

  await business.owner.call('PATCH', business.connectionPath, { taxTypes: { 17.5: 'OUTPUT2' } });

  await business.waitForInvoices([{ LineItems: [{ TaxType: 'OUTPUT2', TaxAmount: 14.58 }] }]);
});

test('the chosen sales and payment accounts are used', async () => {
  const business = await createConnectedBusiness(server);
  const mapping = { salesAccountId: getAccountId('210'), paymentAccountId: getAccountId('091') };
  await business.owner.call('PATCH', business.connectionPath, mapping);

  await business.recordPayment(await business.createSentInvoice(), 10000);

  await business.waitForInvoices([{ Status: 'PAID', LineItems: [{ AccountCode: '210' }] }]);
  expect(business.books.payments).toMatchObject([{ Account: { AccountID: getAccountId('091') } }]);
});

test('an expense account cannot be chosen for sales', async () => {
  const { owner, connectionPath } = await createConnectedBusiness(server);

  const response = await owner.request('PATCH', connectionPath, {
    salesAccountId: getAccountId('310'),
  });

  expect(response.status).toBe(400);
});

test('an amount that Xero would round is reported rather than sent', async () => {
  const business = await createConnectedBusiness(server, { currency: 'KWD' });

  const id = await business.createDraft();

  await business.waitForErrors([{ id, message: expect.stringContaining('three decimal') }]);
  expect(business.books.listInvoices()).toEqual([]);
});
