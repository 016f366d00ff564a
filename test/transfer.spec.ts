import { readFile } from 'node:fs/promises';
import { addDays, toLocalDate } from '@daycomb/core/time';
import { todoKind } from '@daycomb/core/todos';
import { createTestBusiness } from '../server/test/terminal/testBusiness';
import {
  CLIENTS_CSV,
  createLoopZip,
  importFile,
  TODOIST_CSV,
  unpackZip,
} from '../server/test/transfer/fixtures';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function chooseFile(phone: Phone, name: string, content: string | Buffer) {
  const chooserOpened = phone.page.waitForEvent('filechooser');
  await phone.tapButton(/^Choose (a|another) file$/);
  const chooser = await chooserOpened;
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function previewFile(...[phone, ...file]: Parameters<typeof chooseFile>) {
  await phone.tapButton('Settings');
  await phone.tapButton('Import from another app');
  await chooseFile(phone, ...file);
}

async function downloadArchive(phone: Phone) {
  const downloadStarted = phone.page.waitForEvent('download');
  await phone.tapButton('Export everything');
  const download = await downloadStarted;
  return unpackZip(await readFile(await download.path()));
}

test('moving in: a Todoist project is previewed, imported once, and its problem rows are named', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user);

  await previewFile(phone, 'Garden.csv', TODOIST_CSV);
  await expect(phone.getText('2 to-dos to import')).toBeVisible();
  await expect(phone.getText('It has no title.')).toBeVisible();
  await expect(phone.getText('Moved to its notes: Labels.')).toBeVisible();
  expect(await user.listRecords(todoKind)).toEqual([]);

  await phone.tapButton('Import 2 to-dos');
  await phone.tapButton('See my to-dos');
  await expect(phone.getText('Order bulbs')).toBeVisible();

  await phone.tapTab('Today');
  await previewFile(phone, 'Garden (1).csv', TODOIST_CSV);
  await expect(phone.getText('Nothing new to import')).toBeVisible();
  await expect(phone.getText('2 are already here')).toBeVisible();
});

test('moving in: Loop habits bring their history, up to the limit of the plan', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await stack.createUser());
  const today = toLocalDate(new Date().toISOString(), 'Europe/London');
  const names = ['Read', 'Stretch', 'Walk', 'Floss', 'Sketch', 'Swim'];

  await previewFile(phone, 'Loop.zip', await createLoopZip(names, [today, addDays(today, -1)]));
  await expect(phone.getText('10 ticked days')).toBeVisible();
  await expect(phone.getText(/^The Free plan allows up to 5 habits/)).toBeVisible();
  await phone.tapButton('Import 5 habits');
  await phone.tapButton('See my habits');

  await expect(phone.getText('Stretch').first()).toBeVisible();
  await expect(phone.getText('Swim')).toBeHidden();
});

test('moving in: a sheet of clients comes in once it is saved as UTF-8', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone((await createTestBusiness(stack, 'pro')).owner);
  const content = `Our clients\n\n${CLIENTS_CSV.replaceAll(',', ';')}`;

  await previewFile(phone, 'clients.csv', Buffer.from(content, 'latin1'));
  await expect(phone.getText(/^This file is not UTF-8 text/)).toBeVisible();
  await chooseFile(phone, 'clients.csv', content);
  await expect(phone.getText('For Ash Heating')).toBeVisible();
  await phone.tapButton('Import 2 clients');
  await phone.tapButton('Open Business');
  await phone.tapTab('Clients');

  await expect(phone.getText('Zoë Marsh')).toBeVisible();
});

test('moving out: a business owner saves one archive with their invoices', async ({
  openPhone,
  stack,
}) => {
  const business = await createTestBusiness(stack, 'pro');
  await business.createSentInvoice();
  const phone = await openPhone(business.owner);

  await phone.tapButton('Settings');
  await phone.tapButton('Export my account');
  const files = await downloadArchive(phone);

  expect(String(files['calendar.ics'])).toContain('BEGIN:VCALENDAR');
  expect(String(files['business/Ash Heating/clients.csv'])).toContain('Harbour Bakery');
  expect(String(files['business/Ash Heating/documents/INV-0001.pdf'])).toMatch(/^%PDF/);
});

test('moving out: the archive is offered before a Free account is deleted', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  await importFile(user, TODOIST_CSV);
  const phone = await openPhone(user);

  await phone.tapButton('Settings');
  await phone.tapButton('Delete account');
  const files = await downloadArchive(phone);

  expect(String(files['to-dos.csv'])).toContain('Order bulbs');
});

test("moving out: a refused export shows the server's reason", async ({ openPhone, stack }) => {
  const error = { code: 'rate_limited', message: 'Too many exports. Try again later.' };
  const phone = await openPhone(await stack.createUser());
  await phone.page.route('**/exports/account.zip', (route) =>
    route.fulfill({ status: 429, json: { error } }),
  );

  await phone.tapButton('Settings');
  await phone.tapButton('Export my account');
  await phone.tapButton('Export everything');

  await expect(phone.getText(error.message)).toBeVisible();
});
