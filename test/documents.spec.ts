import { createLine, createTestBusiness, getRelativeDate } from '../server/test/documents/support';
import { expect, test } from './support/fixtures';

async function openSection(phone, name) {
  await phone.tapTab('Business');
  await phone.tapTab(name);
}

async function recordPayment(phone, amountText) {
  await phone.tapButton('Record payment');
  await phone.fillField('Amount', amountText);
  await phone.tapButton('Save');
}

async function markAsSent(phone) {
  await phone.tapButton('Send');
  await phone.tapButton('Mark as sent');
}

test('acceptance 10: 40.00 part-pays an invoice of 100.00, and 70.00 more is rejected', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack);
  const phone = await openPhone(business.owner);
  await openSection(phone, 'Invoices');
  await phone.tapButton('New invoice');
  await phone.selectOption('Client', 'Harbour Bakery');
  await phone.fillField('Description', 'Oven repair');
  await phone.fillField('Price', '100.00');
  await phone.tapButton('Save');
  await markAsSent(phone);

  await recordPayment(phone, '40.00');
  await expect(phone.getText('Partially paid')).toBeVisible();

  await recordPayment(phone, '70.00');
  await expect(phone.getText('This is more than the £60.00 still to pay.').first()).toBeVisible();
  expect(await business.listDocuments()).toMatchObject([
    { status: 'partially_paid', total: 10000, amountPaid: 4000 },
  ]);
});

test('a mailed quote is accepted by the client, and becomes a job and an invoice with hours', async ({
  stack,
  openPhone,
  page: clientPage,
}) => {
  const business = await createTestBusiness(stack, { taxRatePct: 20 });
  const phone = await openPhone(business.owner);
  await openSection(phone, 'Quotes');
  await phone.tapButton('New quote');
  await phone.selectOption('Client', 'Harbour Bakery');
  await phone.fillField('Description', 'New fuse board');
  await phone.fillField('Price', '465,20');
  await phone.tapButton('Add discount');
  await phone.fillField('Amount off', '15.20');
  await expect(phone.getText('£540.00')).toBeVisible();
  await phone.tapButton('Save');
  await phone.tapButton('Send');
  await phone.tapButton('Send by email');
  await phone.fillField('Message', 'As discussed.');
  await phone.tapButton('Send');
  await expect(phone.getText(/^Mailed to /)).toBeVisible();

  const [mail] = stack.standIns.mailbox.listMail(business.clientEmail);
  await clientPage.goto(/http\S+/.exec(mail.text)[0]);
  await clientPage.getByRole('button', { name: 'Accept quote' }).click();
  await expect(clientPage.getByRole('status')).toHaveText('This quote is accepted. Thank you.');

  await expect(phone.notifications).toContainText('Harbour Bakery accepted QUO-0001');
  await phone.tapButton('Convert to job');
  await expect.poll(business.listDocuments).toMatchObject([{ jobId: expect.any(String) }]);
  await business.logTime((await business.listDocuments())[0].jobId, 90);
  await expect(phone.getText('1 h 30 min unbilled')).toBeVisible();
  await phone.tapButton('Create invoice');

  await expect(phone.getText('INV-0001')).toBeVisible();
  await expect(phone.getText('1.5 × £60.00 | 20%')).toBeVisible();
  await expect(phone.getText('£648.00')).toBeVisible();
});

test('a part-paid invoice is voided and re-issued, and its payment is carried over', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack);
  const invoice = await business.createSent();
  await business.postPayment(invoice, 4000);
  const phone = await openPhone(business.owner);
  await openSection(phone, 'Invoices');
  await phone.tapButton(/INV-0001/);
  await phone.tapButton('More');
  await phone.tapButton('Void and re-issue');
  await expect(phone.dialog).toContainText('The £40.00 already paid');
  await phone.tapButton('Void and re-issue');

  await phone.tapButton('Edit');
  await phone.tapButton(/^Work/);
  await phone.fillField('Price', '90');
  await phone.tapButton('Save');
  await markAsSent(phone);

  await expect(phone.getText('Carried over')).toBeVisible();
  await expect(phone.getText('£50.00')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('Void')).toBeVisible();
  await expect(phone.getText('£40.00 carried to the re-issue')).toBeVisible();
});

test('a draft written offline from a suggested line gets its number on reconnecting', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack);
  await business.createDraft({ lines: [createLine(1450, { description: 'Double socket' })] });
  const phone = await openPhone(business.owner);
  await openSection(phone, 'Invoices');
  await expect(phone.getButton(/INV-0001/)).toBeVisible();
  await phone.goOffline();

  await phone.tapButton('New invoice');
  await phone.selectOption('Client', 'Harbour Bakery');
  await phone.fillField('Description', 'sock');
  await phone.tapButton(/^Double socket/);
  await phone.fillField('Quantity', '2');
  await phone.tapButton('Save');
  await expect(phone.getText('Draft invoice')).toBeVisible();

  await phone.goOnline();
  await expect(phone.getText('INV-0002')).toBeVisible();
  await expect(phone.getText('2 × £14.50 | 0%')).toBeVisible();
});

test('sending by sharing locks the invoice and hands over its PDF', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack);
  const draft = await business.createDraft();
  const phone = await openPhone(business.owner);
  await phone.openLink(`/documents/${draft.id}`);
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Send');
  await phone.tapButton('Share PDF');

  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');
  await expect(phone.getText('Sent')).toBeVisible();
});

test('a mistaken payment is reversed and stays in the log', async ({ stack, openPhone }) => {
  const business = await createTestBusiness(stack);
  const invoice = await business.createSent();
  await business.postPayment(invoice, 10000);
  const phone = await openPhone(business.owner);
  await phone.openLink(`/documents/${invoice.id}`);
  await phone.tapButton(/Cash/);
  await phone.tapButton('Reverse as a mistake');

  await expect(phone.getText('Reversed')).toBeVisible();
  await expect(phone.getText('Still to pay')).toBeVisible();
});

test('one tap on Business home mails a reminder for an overdue invoice', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack);
  await business.createSent({ dueDate: getRelativeDate(-40) });
  const phone = await openPhone(business.owner);
  await openSection(phone, 'Invoices');
  await expect(phone.getButton(/^Owed to you/)).toContainText('31–60 days£100.00');
  await phone.tapButton('Remind about INV-0001');

  await expect
    .poll(() => stack.standIns.mailbox.listMail(business.clientEmail))
    .toMatchObject([{ subject: 'Reminder: Invoice INV-0001 from Bright Sparks' }]);
});

test('Undo stops a reminder from being mailed', async ({ stack, openPhone }) => {
  const business = await createTestBusiness(stack);
  await business.createSent({ dueDate: getRelativeDate(-40) });
  const phone = await openPhone(business.owner, { now: new Date().toISOString() });
  await openSection(phone, 'Invoices');
  await phone.tapButton('Remind about INV-0001');
  await phone.tapButton('Undo');
  await phone.page.clock.fastForward('00:10');
  await phone.restartApp();

  await openSection(phone, 'Invoices');
  await expect(phone.getButton('Remind about INV-0001')).toBeVisible();
  expect(stack.standIns.mailbox.listMail(business.clientEmail)).toEqual([]);
});

test('Business home shows what is owed above the jobs', async ({ stack, openPhone }) => {
  const business = await createTestBusiness(stack);
  await business.createSent({ dueDate: getRelativeDate(-40) });
  await business.createSent({ dueDate: getRelativeDate(10) });
  const phone = await openPhone(business.owner);
  await phone.tapTab('Business');
  await phone.tapButton('Owed to you £100.00 overdue £200.00');

  await expect(phone.getButton('Remind about INV-0001')).toBeVisible();
});
