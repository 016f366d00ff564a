import { randomUUID } from 'node:crypto';
import type { Plan } from '@daycomb/core/accounts';
import type { BusinessDocument } from '@daycomb/core/documents';
import type { ScratchServer } from '../../../dev/server/scratchServer';

export type TestBusiness = Awaited<ReturnType<typeof createTestBusiness>>;

/** 100.00 with tax at 20%. */
export const DEFAULT_LINE = { description: 'Boiler service', qty: 1, unitPrice: 8333 };

/** A business with one client, and shorthands for its owner's requests. */
export async function createTestBusiness(server: ScratchServer, plan: Plan, currency = 'GBP') {
  const owner = await server.createUser(plan);
  const id = randomUUID();
  await owner.call('POST', '/businesses', { id, name: 'Ash Heating', currency, taxRatePct: 20 });

  async function postRecord(path: string, fields: object) {
    return (await owner.call('POST', path, { id: randomUUID(), ...fields })).id;
  }

  function createClient(name: string, fields = {}) {
    return postRecord('/clients', { businessId: id, name, ...fields });
  }

  const clientId = await createClient('Harbour Bakery');

  function createDraft(fields = {}) {
    const defaults = { businessId: id, clientId, kind: 'invoice', lines: [DEFAULT_LINE] };
    return postRecord('/documents', { ...defaults, ...fields });
  }

  return {
    id,
    owner,
    clientId,
    createClient,
    createDraft,
    async createSentInvoice(fields = {}) {
      const documentId = await createDraft(fields);
      await owner.call('POST', `/documents/${documentId}/send`);
      return documentId;
    },
    recordPayment: (documentId: string, amount: number) =>
      postRecord('/payments', { documentId, amount, method: 'bank' }),
    getDocument: (documentId: string) =>
      owner.call<BusinessDocument>('GET', `/documents/${documentId}`),
    changePlan: (newPlan: Plan) =>
      owner.call('POST', '/dev/session', { handle: owner.session.user.handle, plan: newPlan }),
    async createUser(role: 'admin' | 'worker' | 'stranger') {
      const user = await server.createUser();
      if (role === 'stranger') return user;
      const invitation = { businessId: id, handle: user.session.user.handle, role };
      const member = await owner.call('POST', '/team-members', invitation);
      await user.call('POST', `/team-members/${member.id}/accept`);
      return user;
    },
  };
}
