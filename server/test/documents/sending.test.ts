import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createLine, createTestBusiness, getRelativeDate } from './support';

const WAIT_OPTIONS = { timeout: 15_000 };

const server = setUpTestServer();
let business;
beforeEach(async () => {
  business = await createTestBusiness(server);
});

function waitForMail() {
  return vi.waitUntil(
    () => server.standIns.mailbox.listMail(business.clientEmail).at(-1),
    WAIT_OPTIONS,
  );
}

function waitForMailStatus(document, status) {
  return vi.waitUntil(
    async () => (await business.getDocument(document)).mail.status === status,
    WAIT_OPTIONS,
  );
}

function postAnswer(link, status) {
  return fetch(link, { method: 'POST', body: new URLSearchParams({ status }) });
}

async function readPage(document) {
  return (await fetch(await business.getLink(document))).text();
}

describe('mail', () => {
  function spyOnMailer() {
    const sendSpy = vi.spyOn(server.context.adapters.mailer, 'send');
    onTestFinished(() => sendSpy.mockRestore());
    return sendSpy;
  }

  test("carries the PDF, the message and the client's link", async () => {
    const draft = await business.createDraft();
    await business.postAction(draft, 'send', {
      to: business.clientEmail,
      message: 'Thanks for the tea.',
    });
    const mail = await waitForMail();
    expect(mail.subject).toBe('Invoice INV-0001 from Bright Sparks');
    expect(mail.replyTo.text).toBe(business.owner.session.user.email);
    expect(mail.attachments).toMatchObject([
      { filename: 'INV-0001.pdf', contentType: 'application/pdf' },
    ]);
    expect(mail.text).toContain('Thanks for the tea.');
    expect(mail.text).toContain(await business.getLink(draft));
  });

  test('is not requested by sending with no body', async () => {
    expect((await business.createSent()).mail).toBeNull();
  });

  test('to an invalid address leaves the draft unlocked', async () => {
    const draft = await business.createDraft();
    await business.postAction(draft, 'send', { to: 'first@client.test, second@client.test' });
    expect((await business.getDocument(draft)).status).toBe('draft');
  });

  test('is retried after an SMTP failure', async () => {
    spyOnMailer().mockRejectedValueOnce(new Error('421 service not available'));
    const draft = await business.createDraft();
    await business.postAction(draft, 'send', { to: business.clientEmail });
    await waitForMailStatus(draft, 'sent');
    expect(server.standIns.mailbox.listMail(business.clientEmail)).toHaveLength(1);
  });

  test('is marked as failed after its last attempt', async () => {
    spyOnMailer().mockRejectedValue(new Error('connection refused'));
    const draft = await business.createDraft();
    await business.postAction(draft, 'send', { to: business.clientEmail });
    await expect
      .poll(async () => {
        await server.context.db.execute(sql`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now(), attempts => max(max_attempts) - 1)
        from graphile_worker.jobs where task_identifier = 'mail_document' and attempts < max_attempts`);
        return (await business.getDocument(draft)).mail.status;
      }, WAIT_OPTIONS)
      .toBe('failed');
  });

  test('is marked as failed at once when the address is rejected', async () => {
    spyOnMailer().mockRejectedValue(
      Object.assign(new Error('no such user'), { responseCode: 550 }),
    );
    const draft = await business.createDraft();
    await business.postAction(draft, 'send', { to: business.clientEmail });
    await expect
      .poll(() => business.getDocument(draft), WAIT_OPTIONS)
      .toMatchObject({ mail: { status: 'failed' } });
  });

  test('a reminder names the balance', async () => {
    const invoice = await business.createSent({ dueDate: getRelativeDate(-3) });
    await business.postPayment(invoice, 4000);
    await business.postAction(invoice, 'remind', { to: business.clientEmail });
    expect(await waitForMail()).toMatchObject({
      subject: 'Reminder: Invoice INV-0001 from Bright Sparks',
      text: expect.stringContaining('Amount due: £60.00'),
    });
  });

  test('a paid invoice gets no reminder', async () => {
    const invoice = await business.createSent();
    await business.postPayment(invoice, 10000);
    expect(
      (await business.postAction(invoice, 'remind', { to: business.clientEmail })).status,
    ).toBe(409);
  });
});

describe("the client's page", () => {
  test('changes nothing when it is opened', async () => {
    const quote = await business.createSent({ kind: 'quote' });
    expect(await readPage(quote)).toContain('Accept quote');
    expect(await business.getDocument(quote)).toEqual(quote);
  });

  test.each(['accepted', 'declined'])('marks a quote as %s', async (status) => {
    const quote = await business.createSent({ kind: 'quote' });
    await postAnswer(await business.getLink(quote), status);
    expect(await business.listDocuments()).toMatchObject([
      { status, clientAnsweredAt: expect.any(String) },
    ]);
  });

  test('cannot accept an expired quote', async () => {
    const quote = await business.createSent({ kind: 'quote', validUntil: getRelativeDate(-1) });
    expect((await postAnswer(await business.getLink(quote), 'accepted')).status).toBe(409);
  });

  test('serves the PDF', async () => {
    const response = await fetch(`${await business.getLink(await business.createSent())}/pdf`);
    expect(response.headers.get('content-type')).toBe('application/pdf');
  });

  test("is not opened by another document's signature", async () => {
    const [first, second] = [
      await business.createSent(),
      await business.createSent({ kind: 'quote' }),
    ];
    const link = (await business.getLink(first)).replace(first.id, second.id);
    const responses = [
      await fetch(link),
      await fetch(`${link}/pdf`),
      await postAnswer(link, 'accepted'),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  test("shows users' markup as text", async () => {
    const invoice = await business.createSent({
      lines: [createLine(100, { description: '<b>Cable</b>' })],
    });
    expect(await readPage(invoice)).toContain('&lt;b&gt;Cable&lt;/b&gt;');
  });
});
