import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { readPdfPages } from './pdfText';
import { createLine, createTestBusiness } from './support';

const server = setUpTestServer();
let business;
beforeEach(async () => {
  business = await createTestBusiness(server, {
    address: '9 Forge Yard',
    taxNumber: 'GB123456789',
    bankDetails: 'Account 12345678',
  });
});

function downloadPdf({ id }) {
  return business.owner.call('GET', `/documents/${id}/pdf`);
}

async function readTextLines(document) {
  return readPdfPages(await downloadPdf(document)).flat();
}

test('an invoice prints both parties, its dates, tax by rate, payments and bank details', async () => {
  const lines = [createLine(10000, { taxRatePct: 20 }), createLine(5000, { taxRatePct: 5 })];
  const invoice = await business.createSent({ lines, issueDate: '2024-03-01' });
  await business.postPayment(invoice, 4000, { date: '2024-03-05' });
  expect(await readTextLines(invoice)).toEqual(
    expect.arrayContaining([
      'Tax invoice',
      'INV-0001',
      'Bright Sparks',
      '9 Forge Yard',
      'Tax number GB123456789',
      'Harbour Bakery',
      '1 Old Quay',
      '1 March 2024',
      '15 March 2024',
      'Tax at 20% on £100.00',
      'Tax at 5% on £50.00',
      '£172.50',
      'Paid in cash, 5 March 2024',
      '£132.50',
      'Account 12345678',
    ]),
  );
});

test('a draft says that it is one', async () => {
  expect(await readTextLines(await business.createDraft())).toContainEqual(
    expect.stringContaining('DRAFT'),
  );
});

test('a sent invoice keeps the details that both parties had when it was sent', async () => {
  const { owner, businessId, clientId } = business;
  const invoice = await business.createSent();
  await owner.call('PATCH', `/clients/${clientId}`, { address: '2 New Road' });
  await owner.call('PATCH', `/businesses/${businessId}`, { address: '3 New Yard' });
  await business.postAction(invoice, 'send');
  expect(await readTextLines(invoice)).toEqual(
    expect.arrayContaining(['1 Old Quay', '9 Forge Yard']),
  );
});

test.each(['Żółć Řeka İş', 'Ηλεκτρική εγκατάσταση', 'Замена проводки'])(
  'the embedded font covers %s',
  async (description) => {
    const draft = await business.createDraft({ lines: [createLine(100, { description })] });
    expect(await readTextLines(draft)).toContain(description);
  },
);

test('200 lines run over numbered pages that repeat the headings', async () => {
  const lines = Array.from({ length: 200 }, (_, index) =>
    createLine(100, { description: `Item ${index}` }),
  );
  const pages = readPdfPages(await downloadPdf(await business.createSent({ lines })));
  expect(pages.flat().filter((text) => text.startsWith('Item'))).toEqual(
    lines.map(({ description }) => description),
  );
  expect(pages[1]).toEqual(expect.arrayContaining(['Description', `Page 2 of ${pages.length}`]));
});

test('a description taller than a page is printed in full', async () => {
  const description = Array(150).fill('Row').join('\n');
  const draft = await business.createDraft({ lines: [createLine(100, { description })] });
  expect((await readTextLines(draft)).filter((text) => text === 'Row')).toHaveLength(150);
});

test('a sent invoice keeps its logo after the business removes it', async () => {
  const { owner, businessId } = business;
  const logoKey = randomUUID();
  const logo = await sharp({ create: { width: 80, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await owner.call('POST', `/media?key=${logoKey}&kind=image`, logo, {
    'content-type': 'image/png',
  });
  await owner.call('PATCH', `/businesses/${businessId}`, { logoKey });
  const invoice = await business.createSent();
  await owner.call('PATCH', `/businesses/${businessId}`, { logoKey: null });
  expect((await downloadPdf(invoice)).includes('/Subtype /Image')).toBe(true);
});

test('a letter keeps its text after an earlier PDF used its glyph inside an accented one', async () => {
  await downloadPdf(
    await business.createDraft({ lines: [createLine(100, { description: 'ώй' })] }),
  );
  const draft = await business.createDraft({ lines: [createLine(100, { description: 'ωи' })] });
  expect(await readTextLines(draft)).toContain('ωи');
});
