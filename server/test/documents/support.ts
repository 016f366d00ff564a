import { randomUUID } from 'node:crypto';
import { documentKind, paymentKind } from '@daycomb/core/documents';
import { addDays, addMinutes, toLocalDate } from '@daycomb/core/time';

/** A date relative to today in UTC, which is the zone of a test business by default. */
export function getRelativeDate(dayCount, zone = 'UTC') {
  return addDays(toLocalDate(new Date().toISOString(), zone), dayCount);
}

export function createLine(unitPrice, fields = {}) {
  return { description: 'Work', qty: 1, unitPrice, taxRatePct: 0, ...fields };
}

/** A business with one client, and shorthands for its owner's requests. */
export async function createTestBusiness(server, businessFields = {}) {
  const owner = await server.createUser('max');
  const [businessId, clientId] = [randomUUID(), randomUUID()];
  const clientEmail = `${clientId}@client.test`;
  await owner.call('POST', '/businesses', {
    id: businessId,
    name: 'Bright Sparks',
    currency: 'GBP',
    hourlyRate: 6000,
    ...businessFields,
  });
  await owner.call('POST', '/clients', {
    id: clientId,
    businessId,
    name: 'Harbour Bakery',
    address: '1 Old Quay',
    email: clientEmail,
  });

  /** By default an invoice of 100.00. */
  function createDraft(fields = {}) {
    return owner.call('POST', '/documents', {
      id: randomUUID(),
      businessId,
      clientId,
      kind: 'invoice',
      lines: [createLine(10000)],
      ...fields,
    });
  }
  function postAction({ id }, action, body) {
    return owner.request('POST', `/documents/${id}/${action}`, body);
  }
  async function createSent(fields) {
    return (await postAction(await createDraft(fields), 'send')).body;
  }

  return {
    owner,
    businessId,
    clientId,
    clientEmail,
    createDraft,
    createSent,
    postAction,
    async createAcceptedQuote(fields) {
      const quote = await createSent({ kind: 'quote', ...fields });
      return (await postAction(quote, 'answer', { status: 'accepted' })).body;
    },
    createJob: (fields) =>
      owner.call('POST', '/jobs', {
        id: randomUUID(),
        businessId,
        clientId,
        title: 'Rewire',
        ...fields,
      }),
    logTime(jobId, minuteCount, daysAgo = 2) {
      const startedAt = `${getRelativeDate(-daysAgo)}T08:00:00.000Z`;
      return owner.call('POST', `/jobs/${jobId}/time-entries`, {
        id: randomUUID(),
        startedAt,
        endedAt: addMinutes(startedAt, minuteCount),
      });
    },
    postPayment: (invoice, amount, fields = {}, user = owner) =>
      user.request('POST', '/payments', {
        id: randomUUID(),
        documentId: invoice.id,
        amount,
        method: 'cash',
        ...fields,
      }),
    getDocument: ({ id }) => owner.call('GET', `/documents/${id}`),
    getLink: async ({ id }) => (await owner.call('GET', `/documents/${id}/link`)).url,
    listDocuments: () => owner.listRecords(documentKind),
    listPayments: () => owner.listRecords(paymentKind),
    async addMember(role, status = 'active') {
      const user = await server.createUser();
      const { id } = await owner.call('POST', '/team-members', {
        businessId,
        handle: user.session.user.handle,
        role,
      });
      if (status !== 'invited') await user.call('POST', `/team-members/${id}/accept`);
      if (status === 'removed') await owner.call('DELETE', `/team-members/${id}`);
      return Object.assign(user, { memberId: id });
    },
  };
}
