import {
  accountingConnectionKind,
  accountingErrorKind,
  type AccountingConnection,
} from '@daycomb/core/accounting';
import { expect } from 'vitest';
import { connectXero } from '../../../dev/server/accounting/consent';
import { XeroUser } from '../../../dev/server/accounting/organisation';
import { ApiClient } from '../../../dev/server/apiClient';
import type { ScratchServer } from '../../../dev/server/scratchServer';
import { createTestBusiness } from '../terminal/testBusiness';

/** A Max business and an empty organisation, not yet connected. */
export async function prepareXero(
  server: ScratchServer,
  { currency = 'GBP', url = server.url, xeroUser = new XeroUser() } = {},
) {
  const business = await createTestBusiness(server, 'max', currency);
  const { id, owner } = business;
  const organisation = server.standIns.accounting.createOrganisation('Ash Books', xeroUser);
  const connectionPath = `/accounting/connections/${id}`;

  async function waitForConnection(expected: Partial<AccountingConnection>) {
    await expect.poll(() => owner.listRecords(accountingConnectionKind)).toMatchObject([expected]);
  }

  return {
    ...business,
    organisation,
    books: organisation.books,
    connectionPath,
    waitForConnection,
    retry: (recordId?: string) => owner.call('POST', `${connectionPath}/retry`, { recordId }),
    countRequests: (route: string) =>
      organisation.requests.filter((request) => request.route === route).length,
    async connect() {
      await connectXero(new ApiClient(url, owner.accessToken), id, organisation);
      await waitForConnection({ lastSyncAt: expect.any(String), pendingCount: 0 });
    },
    async waitForInvoices(expected: object[]) {
      await expect.poll(() => organisation.books.listInvoices()).toMatchObject(expected);
    },
    async waitForErrors(expected: object[]) {
      await expect.poll(() => owner.listRecords(accountingErrorKind)).toMatchObject(expected);
    },
  };
}

export async function createConnectedBusiness(...parameters: Parameters<typeof prepareXero>) {
  const business = await prepareXero(...parameters);
  await business.connect();
  return business;
}
