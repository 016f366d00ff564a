import { randomUUID } from 'node:crypto';
import type { ChargeStatus } from '@daycomb/core/terminal';
import { expect } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import type { ScratchServer } from '../../../dev/server/scratchServer';
import { TERMINAL_API_KEY } from '../../../dev/server/terminal/nexoEndpoint';
import { createTestBusiness } from './testBusiness';

export const CREDENTIALS = { merchantAccount: 'AshHeatingPOS', apiKey: TERMINAL_API_KEY };

async function enrolTerminal(server: ScratchServer, owner: ApiClient, businessId: string) {
  const poiId = `phone-${randomUUID()}`;
  await owner.call('PUT', `/card-accounts/${businessId}`, CREDENTIALS);
  const { id: terminalId } = await owner.call('POST', '/card-terminals', { businessId, poiId });
  return { terminalId, terminal: server.standIns.terminal.getTerminal(poiId) };
}

/** An enrolled phone, an invoice of 10000 minor units, and a payment that is ready to be sent. */
export async function prepareCardPayment(
  server: ScratchServer,
  { currency = 'GBP', url = server.url } = {},
) {
  const business = await createTestBusiness(server, 'pro', currency);
  const client = new ApiClient(url, business.owner.accessToken);
  const { terminalId, terminal } = await enrolTerminal(server, client, business.id);
  const documentId = await business.createSentInvoice();
  const payment = { id: randomUUID(), documentId, amount: 10000, method: 'card_tap', terminalId };
  const chargePath = `/payments/${payment.id}/charge`;

  return {
    business,
    owner: business.owner,
    terminal,
    payment,
    chargePath,
    getInvoice: () => business.getDocument(documentId),
    /** Resolves once the terminal is waiting for the card. */
    async startPayment() {
      await client.call('POST', '/payments', payment);
      await expect.poll(() => terminal.waitingTransaction).toBeDefined();
    },
    async waitForCharge(expected: Partial<ChargeStatus>) {
      await expect.poll(() => business.owner.call('GET', chargePath)).toMatchObject(expected);
    },
  };
}
