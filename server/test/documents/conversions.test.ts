import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createLine, createTestBusiness } from './support';

const server = setUpTestServer();
let business;
beforeEach(async () => {
  business = await createTestBusiness(server);
});

function invoiceJob(job, user = business.owner) {
  return user.request('POST', `/jobs/${job.id}/invoice`, { id: randomUUID() });
}

describe('an accepted quote', () => {
  test('becomes a draft invoice with its lines and notes', async () => {
    const quote = await business.createAcceptedQuote({ notes: 'Parking is free' });
    const { body } = await business.postAction(quote, 'invoice');
    expect(body).toMatchObject({
      number: 'INV-0001',
      status: 'draft',
      lines: quote.lines,
      notes: quote.notes,
      total: quote.total,
    });
  });

  test("becomes a job at the client's address", async () => {
    const quote = await business.createAcceptedQuote({
      lines: [createLine(100, { description: 'New fuse board\n10 ways' })],
    });
    const { body } = await business.postAction(quote, 'job');
    expect(body).toMatchObject({ title: 'New fuse board', address: '1 Old Quay', notes: null });
  });

  test.each(['invoice', 'job'])(
    'gives one %s when two users convert it at once',
    async (target) => {
      const { id } = await business.createAcceptedQuote();
      const users = [business.owner, await business.addMember('admin')];
      const [first, second] = await Promise.all(
        users.map((user) => user.call('POST', `/documents/${id}/${target}`)),
      );
      expect(second).toEqual(first);
    },
  );

  test('can be invoiced again once its invoice is void', async () => {
    const quote = await business.createAcceptedQuote();
    await business.postAction((await business.postAction(quote, 'invoice')).body, 'void');
    expect((await business.postAction(quote, 'invoice')).body.number).toBe('INV-0002');
  });

  test("gives its job's invoice rather than a second one", async () => {
    const quote = await business.createAcceptedQuote();
    const { body: invoice } = await invoiceJob((await business.postAction(quote, 'job')).body);
    expect((await business.postAction(quote, 'invoice')).body.id).toBe(invoice.id);
  });
});

test.each(['invoice', 'job'])('a quote that is only sent becomes no %s', async (target) => {
  const quote = await business.createSent({ kind: 'quote' });
  expect((await business.postAction(quote, target)).status).toBe(409);
});

describe("a job's hours", () => {
  let job;
  beforeEach(async () => {
    job = await business.createJob();
    await business.logTime(job.id, 80);
  });

  test('are billed at the hourly rate', async () => {
    expect((await invoiceJob(job)).body).toMatchObject({
      jobId: job.id,
      lines: [{ description: 'Labour: Rewire', qty: 1.3333 }],
      total: 8000,
    });
  });

  test('leave out a running timer', async () => {
    const startedAt = new Date(Date.now() - 3_600_000).toISOString();
    await business.owner.call('POST', '/time-entries', {
      id: randomUUID(),
      jobId: job.id,
      startedAt,
    });
    expect((await invoiceJob(job)).body.total).toBe(8000);
  });

  test('are left out of a later invoice', async () => {
    await invoiceJob(job);
    await business.logTime(job.id, 30, 1);
    expect((await invoiceJob(job)).body.total).toBe(3000);
  });

  test('are billed once when two users invoice the job at once', async () => {
    const admin = await business.addMember('admin');
    const responses = await Promise.all([invoiceJob(job), invoiceJob(job, admin)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('are unbilled again when their line is removed', async () => {
    const { body: invoice } = await invoiceJob(job);
    await business.owner.call('PATCH', `/documents/${invoice.id}`, { lines: [] });
    expect((await invoiceJob(job)).body.total).toBe(8000);
  });

  test('are not re-issued after another invoice has billed them', async () => {
    const { body: invoice } = await invoiceJob(job);
    await business.postAction(invoice, 'void');
    await invoiceJob(job);
    expect((await business.postAction(invoice, 'reissue')).body.lines).toEqual([]);
  });

  test('stay on their invoice when the job is deleted', async () => {
    await invoiceJob(job);
    await business.owner.call('DELETE', `/jobs/${job.id}`);
    expect(await business.listDocuments()).toMatchObject([{ jobId: null, total: 8000 }]);
  });
});

describe('re-issuing', () => {
  test('voids the document and copies it into a draft with a new number', async () => {
    const invoice = await business.createSent();
    const { body: reissue } = await business.postAction(invoice, 'reissue');
    expect(reissue).toMatchObject({
      number: 'INV-0002',
      status: 'draft',
      lines: invoice.lines,
      dueDate: null,
    });
    expect((await business.getDocument(invoice)).status).toBe('void');
  });

  test('twice gives the same draft', async () => {
    const invoice = await business.createSent();
    const { body: first } = await business.postAction(invoice, 'reissue');
    expect((await business.postAction(invoice, 'reissue')).body).toEqual(first);
  });
});
