import { accountingConnectionKind } from '@daycomb/core/accounting';
import { documentKind } from '@daycomb/core/documents';
import { connectXero } from '../dev/server/accounting/consent';
import type { Stack } from '../dev/web/stack';
import { createTestBusiness } from '../server/test/terminal/testBusiness';
import { expect, test, type OpenPhone } from './support/fixtures';
import { openIntegrations } from './terminalSupport';

async function openConnectedIntegrations(stack: Stack, openPhone: OpenPhone) {
  const business = await createTestBusiness(stack, 'max');
  const organisation = stack.standIns.accounting.createOrganisation('Ash Books');
  await connectXero(business.owner, business.id, organisation);
  const phone = await openPhone(business.owner);
  await openIntegrations(phone);
  return { business, organisation, phone };
}

test('acceptance 12: a new invoice gets an externalId and the last sync time updates', async ({
  stack,
  openPhone,
}) => {
  const { id, owner } = await createTestBusiness(stack, 'max');
  const { name, books } = stack.standIns.accounting.createOrganisation(`Books ${id}`);
  const phone = await openPhone(owner);
  await openIntegrations(phone);

  const browserOpened = phone.page.context().waitForEvent('page');
  await phone.tapButton('Connect Xero');
  const consentPage = await browserOpened;
  await consentPage.getByRole('button', { name: `Allow access to ${name}` }).click();
  await consentPage.getByRole('button', { name: `Connect ${name}` }).click();
  await expect(phone.getText(/^Last sync /)).toBeVisible();
  const [connectionBefore] = await owner.listRecords(accountingConnectionKind);

  await phone.tapButton('Back');
  await phone.tapTab('Invoices');
  await phone.tapButton('New invoice');
  await phone.selectOption('Client', 'Harbour Bakery');
  await phone.fillField('Description', 'New radiator');
  await phone.fillField('Price', '250');
  await phone.tapButton('Save');

  await expect(phone.getText(/^In Xero /)).toBeVisible();
  expect(books.listInvoices()).toMatchObject([{ Status: 'DRAFT', Total: 300 }]);
  expect(await owner.listRecords(documentKind)).toMatchObject([
    { externalId: books.listInvoices()[0]?.InvoiceID },
  ]);
  const [connectionAfter] = await owner.listRecords(accountingConnectionKind);
  expect(Date.parse(connectionAfter?.lastSyncAt ?? '')).toBeGreaterThan(
    Date.parse(connectionBefore?.lastSyncAt ?? ''),
  );
});

test('a duplicate client is fixed from the list of sync errors', async ({ stack, openPhone }) => {
  const { business, organisation, phone } = await openConnectedIntegrations(stack, openPhone);
  await business.createClient('Harbour Bakery');

  await phone.tapButton('1 record needs attention');
  await phone.tapButton('Edit client');
  await phone.fillField('Name', 'Harbour Bakery East');
  await phone.tapButton('Save');

  await expect(phone.getText('No errors')).toBeVisible();
  expect(organisation.books.listContacts()).toHaveLength(2);
});

test('the sales account that the owner picks is used for the next invoice', async ({
  stack,
  openPhone,
}) => {
  const { business, organisation, phone } = await openConnectedIntegrations(stack, openPhone);

  await phone.tapButton('Accounts and tax rates');
  await phone.selectOption('Sales account', '210 | Call-outs');
  await expect(phone.getButton('Sales account: 210 | Call-outs')).toBeVisible();
  await business.createDraft();

  await expect
    .poll(() => organisation.books.listInvoices())
    .toMatchObject([{ LineItems: [{ AccountCode: '210' }] }]);
});

test('the owner disconnects Xero', async ({ stack, openPhone }) => {
  const { organisation, phone } = await openConnectedIntegrations(stack, openPhone);

  await phone.tapButton('Disconnect');
  await phone.dialog.getByRole('button', { name: 'Disconnect' }).click();

  await expect(phone.getText('Not connected')).toBeVisible();
  await expect.poll(() => organisation.isConnected).toBe(false);
});

test('on Pro, Xero offers the Max plan in place of connecting', async ({ stack, openPhone }) => {
  const phone = await openPhone((await createTestBusiness(stack, 'pro')).owner);

  await openIntegrations(phone);

  await expect(phone.getText('Needs Max')).toBeVisible();
  await expect(phone.getButton('Connect Xero')).toBeHidden();
});
