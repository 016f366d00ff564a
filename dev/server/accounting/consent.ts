import type { AccountingAuthorization } from '@daycomb/core/accounting';
import type { ApiClient } from '../apiClient';
import type { Organisation } from './organisation';

export function startAuthorization(owner: ApiClient, businessId: string) {
  return owner.call<AccountingAuthorization>('POST', '/accounting/connect', { businessId });
}

/** Submits the form at `url` as a browser would, following redirects. */
export function chooseOrganisation(url: string, { tenantId }: Pick<Organisation, 'tenantId'>) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ tenantId }) });
}

/** Runs the whole OAuth flow without a browser, for tests and benchmarks. */
export async function connectXero(
  owner: ApiClient,
  businessId: string,
  organisation: Organisation,
) {
  const authorization = await startAuthorization(owner, businessId);
  const confirmationPage = await chooseOrganisation(authorization.url, organisation);
  const { ok, status } = await chooseOrganisation(confirmationPage.url, organisation);
  if (!ok) throw new Error(`The confirmation page returned status ${status}`);
  return authorization;
}
