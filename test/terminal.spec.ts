import { TERMINAL_API_KEY } from '../dev/server/terminal/nexoEndpoint';
import type { Stack } from '../dev/web/stack';
import { createTestBusiness } from '../server/test/terminal/testBusiness';
import { expect, test, type OpenPhone } from './support/fixtures';
import type { Phone } from './support/phone';
import { openIntegrations } from './terminalSupport';

async function activateAndEnrol(phone: Phone, poiId: string) {
  await openIntegrations(phone);
  await phone.tapButton('Activate');
  await phone.fillField('Merchant account', 'AshHeatingPOS');
  await phone.fillField('API key', TERMINAL_API_KEY);
  await phone.tapButton('Save');
  await phone.tapButton('Enrol this phone');
  await phone.fillField('Terminal ID', poiId);
  await phone.tapButton('Enrol');
  await expect(phone.getText('Ready')).toBeVisible();
  await phone.tapButton('Back');
}

async function openInvoiceOnEnrolledPhone(stack: Stack, openPhone: OpenPhone) {
  const business = await createTestBusiness(stack, 'pro');
  const invoicePath = `/documents/${await business.createSentInvoice()}`;
  const phone = await openPhone(business.owner);
  await activateAndEnrol(phone, business.id);
  await phone.openLink(invoicePath);
  const terminal = stack.standIns.terminal.getTerminal(business.id);

  async function startCharge(amountText: string) {
    await phone.tapButton('Take payment');
    await phone.fillField('Amount', amountText);
    await phone.tapButton('Charge');
    await expect.poll(() => terminal.waitingTransaction).toBeDefined();
  }
  return { business, phone, terminal, invoicePath, startCharge };
}

test('a quote becomes an invoice that is paid by a declined and then an approved tap', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack, 'pro');
  await business.createSentInvoice({ kind: 'quote' });
  const phone = await openPhone(business.owner);
  await activateAndEnrol(phone, business.id);
  const terminalPage = await phone.page.context().newPage();
  await terminalPage.goto(`${stack.url}/dev/terminal`);
  const terminalForm = terminalPage.getByRole('form', { name: business.id });

  await phone.tapTab('Quotes');
  await phone.tapButton(/QUO-0001/);
  await phone.tapButton('Mark accepted');
  await phone.dialog.getByRole('button', { name: 'Mark accepted' }).click();
  await phone.tapButton('Convert to invoice');
  await phone.tapButton('Send');
  await phone.tapButton('Mark as sent');

  await phone.tapButton('Take payment');
  await phone.tapButton('Charge');
  await expect(phone.getText('Ready for the card')).toBeVisible();
  await terminalForm.getByRole('button', { name: 'Decline' }).click();
  await expect(phone.getText('Declined')).toBeVisible();

  await phone.tapButton('Try again');
  await phone.tapButton('Charge');
  await terminalForm.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(phone.getText('Approved')).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText('Paid in full')).toBeVisible();
  await expect(phone.getButton('Take payment')).toBeHidden();
});

test('Take payment is hidden on a phone that is not enrolled', async ({ stack, openPhone }) => {
  const { business, phone, invoicePath } = await openInvoiceOnEnrolledPhone(stack, openPhone);
  const otherPhone = await openPhone(business.owner);
  await otherPhone.openLink(invoicePath);

  await expect(phone.getButton('Take payment')).toBeVisible();
  await expect(otherPhone.getButton('Record payment')).toBeVisible();
  await expect(otherPhone.getButton('Take payment')).toBeHidden();
});

test('a payment in progress is reopened after an app restart, and cancelled', async ({
  stack,
  openPhone,
}) => {
  const { phone, invoicePath, startCharge } = await openInvoiceOnEnrolledPhone(stack, openPhone);
  await startCharge('100');

  await phone.restartApp();
  await phone.openLink(invoicePath);
  await phone.tapButton('Card payment in progress');
  await phone.tapButton('Cancel payment');

  await expect(phone.getText('Cancelled')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('Take payment')).toBeVisible();
});

test('a phone that loses its signal during a tap shows checking, then the result', async ({
  stack,
  openPhone,
}) => {
  const { phone, terminal, startCharge } = await openInvoiceOnEnrolledPhone(stack, openPhone);
  await startCharge('40');
  await expect(phone.getText('Ready for the card')).toBeVisible();

  await phone.goOffline();
  terminal.finishPayment('loseReply');
  await expect(phone.getText('Checking the payment')).toBeVisible();
  await phone.goOnline();

  await phone.tapButton('Done');
  await expect(phone.getText('Partially paid')).toBeVisible();
});
