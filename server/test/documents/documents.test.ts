import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '@daycomb/core/time';
import { signInAs } from '../../../dev/server/apiClient';
import { markPassedDeadlines } from '../../src/documents/deadlines';
import { setUpTestServer } from '../support/testServer';
import { createLine, createTestBusiness, getRelativeDate } from './support';

const server = setUpTestServer();
let business;
beforeEach(async () => {
  business = await createTestBusiness(server);
});

function postDraft(fields) {
  const { owner, businessId, clientId } = business;
  return owner.request('POST', '/documents', {
    id: randomUUID(),
    businessId,
    clientId,
    kind: 'invoice',
    ...fields,
  });
}

describe('drafts', () => {
  test("a line without a rate takes the business's", async () => {
    const { createDraft } = await createTestBusiness(server, { taxRatePct: 20 });
    const draft = await createDraft({ lines: [{ description: 'Cable', qty: 4.1, unitPrice: 95 }] });
    expect(draft).toMatchObject({ status: 'draft', subtotal: 390, tax: 78, total: 468 });
  });

  test('an edit recalculates the totals', async () => {
    const { id } = await business.createDraft({ lines: [createLine(50000, { taxRatePct: 10 })] });
    const edited = await business.owner.call('PATCH', `/documents/${id}`, {
      pricesIncludeTax: true,
    });
    expect(edited).toMatchObject({ subtotal: 45455, tax: 4545, total: 50000 });
  });

  test.each([
    ['lines.0.unitPrice', { lines: [createLine(10.5)] }],
    ['lines.0.unitPrice', { lines: [createLine(9e11, { qty: 2 }), createLine(-9e11)] }],
    ['lines', { lines: [createLine(9e11), createLine(9e11)] }],
    ['lines.0.qty', { lines: [createLine(100, { qty: 1.00001 })] }],
    ['lines.0.taxRatePct', { lines: [createLine(100, { taxRatePct: -1 })] }],
    ['lines.0.description', { lines: [createLine(100, { description: ' ' })] }],
    ['lines', { lines: Array(501).fill(createLine(100)) }],
    ['dueDate', { issueDate: '2027-03-02', dueDate: '2027-03-01' }],
    ['issueDate', { issueDate: '9999-12-31' }],
    ['validUntil', { validUntil: '2027-03-01' }],
    ['total', { total: 1 }],
  ])('an invalid %s is named (%#)', async (field, fields) => {
    const { status, body } = await postDraft(fields);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test("a client of the owner's other business is refused", async () => {
    const otherBusiness = await business.owner.call('POST', '/businesses', {
      id: randomUUID(),
      name: 'Other',
      currency: 'GBP',
    });
    expect((await postDraft({ businessId: otherBusiness.id })).status).toBe(404);
  });
});

describe('numbers', () => {
  test('quotes and invoices count separately from the numbers in the settings', async () => {
    const { createDraft } = await createTestBusiness(server, { nextInvoiceNo: 1483 });
    const drafts = [await createDraft(), await createDraft({ kind: 'quote' }), await createDraft()];
    expect(drafts.map(({ number }) => number)).toEqual(['INV-1483', 'QUO-0001', 'INV-1484']);
  });

  test('the number of a void draft is not reused', async () => {
    await business.postAction(await business.createDraft(), 'void');
    expect((await business.createDraft()).number).toBe('INV-0002');
  });

  test('simultaneous drafts of two users get different numbers', async () => {
    const { owner, businessId, clientId } = business;
    const users = [owner, await business.addMember('admin')];
    const drafts = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        users[index % 2].call('POST', '/documents', {
          id: randomUUID(),
          businessId,
          clientId,
          kind: 'invoice',
        }),
      ),
    );
    expect(new Set(drafts.map(({ number }) => number)).size).toBe(10);
  });
});

describe('statuses', () => {
  test('sending dates an invoice by the payment terms', async () => {
    const invoice = await business.createSent({ issueDate: '2099-01-25' });
    expect(invoice).toMatchObject({ status: 'sent', dueDate: '2099-02-08' });
  });

  test('a sent document cannot be edited', async () => {
    const { id } = await business.createSent();
    expect((await business.owner.request('PATCH', `/documents/${id}`, { lines: [] })).status).toBe(
      409,
    );
  });

  test.each([
    ['no lines', []],
    ['a negative total', [createLine(-1)]],
  ])('a draft with %s cannot be sent', async (_name, lines) => {
    expect((await business.postAction(await business.createDraft({ lines }), 'send')).status).toBe(
      409,
    );
  });

  test("an invoice is overdue from the day after its due date in the business's zone", async () => {
    // The two zones are 25 hours apart, so the first always has a later date than the second.
    const zones = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
    const dueDate = getRelativeDate(0, zones[1]);
    const statuses = [];
    for (const timeZone of zones) {
      const { createSent } = await createTestBusiness(server, { timeZone });
      statuses.push((await createSent({ dueDate })).status);
    }
    expect(statuses).toEqual(['overdue', 'sent']);
  });

  test.each([
    ['invoice', 'overdue'],
    ['quote', 'expired'],
  ])('the scheduled task stores a late %s as %s', async (kind, status) => {
    await business.createSent({ kind });
    server.advanceClock(32 * DAY_MS);
    await markPassedDeadlines(server.context);
    server.advanceClock(-32 * DAY_MS);
    expect(await business.listDocuments()).toMatchObject([{ status }]);
  });

  test.each([
    ['a draft', () => business.createDraft({ kind: 'quote' })],
    [
      'an expired quote',
      () => business.createSent({ kind: 'quote', validUntil: getRelativeDate(-1) }),
    ],
    ['an accepted quote', () => business.createAcceptedQuote()],
    ['an invoice', () => business.createSent()],
  ])('%s cannot be declined', async (_name, createDocument) => {
    const response = await business.postAction(await createDocument(), 'answer', {
      status: 'declined',
    });
    expect(response.status).toBe(409);
  });

  test.each(['void', 'reissue'])('%s is refused for a paid invoice', async (action) => {
    const invoice = await business.createSent();
    await business.postPayment(invoice, 10000);
    expect((await business.postAction(invoice, action)).status).toBe(409);
  });
});

describe('after a downgrade', () => {
  let invoice;
  beforeEach(async () => {
    invoice = await business.createSent();
    await signInAs(server.url, business.owner.session.user.handle, 'free');
  });

  test('a new document is refused', async () => {
    expect((await postDraft({})).body.error.code).toBe('plan_limit');
  });

  test('a PDF can still be downloaded', async () => {
    expect((await business.owner.request('GET', `/documents/${invoice.id}/pdf`)).status).toBe(200);
  });
});
