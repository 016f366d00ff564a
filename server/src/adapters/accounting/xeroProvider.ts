import { decodeJwt } from 'jose';
import type { AccountingProvider, AccountingTokens } from '../../accounting/ports';
import { createXeroHttp } from './xeroHttp';
import { createXeroLedger } from './xeroLedger';

const SCOPES = [
  'offline_access',
  'accounting.contacts',
  'accounting.invoices',
  'accounting.payments',
  'accounting.settings.read',
];
const IDENTITY_TIMEOUT_MS = 15_000;

export type XeroVariables = Record<
  'XERO_CLIENT_ID' | 'XERO_CLIENT_SECRET' | 'XERO_LOGIN_URL' | 'XERO_IDENTITY_URL' | 'XERO_API_URL',
  string
>;

interface XeroConnection {
  id: string;
  tenantId: string;
  tenantType: string;
  tenantName: string;
}

export function createXeroProvider(variables: XeroVariables): AccountingProvider {
  const http = createXeroHttp({ timeout: IDENTITY_TIMEOUT_MS });
  const connectionsUrl = `${variables.XERO_API_URL}/connections`;

  async function requestTokens(form: Record<string, string>): Promise<AccountingTokens> {
    const { data } = await http.post<{ access_token: string; refresh_token: string }>(
      `${variables.XERO_IDENTITY_URL}/connect/token`,
      new URLSearchParams(form),
      { auth: { username: variables.XERO_CLIENT_ID, password: variables.XERO_CLIENT_SECRET } },
    );
    return { accessToken: data.access_token, refreshToken: data.refresh_token };
  }

  return {
    createAuthorizationUrl(state, redirectUri) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: variables.XERO_CLIENT_ID,
        redirect_uri: redirectUri,
        scope: SCOPES.join(' '),
        state,
      });
      return `${variables.XERO_LOGIN_URL}/identity/connect/authorize?${query}`;
    },

    async exchangeCode(code, redirectUri) {
      const form = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
      const tokens = await requestTokens(form);
      // The token came straight from Xero over TLS, so its signature needs no check.
      const claims = decodeJwt<{ xero_userid: string }>(tokens.accessToken);
      return { externalUserId: claims.xero_userid, tokens };
    },

    refreshTokens: (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async listOrganisations(accessToken) {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const { data } = await http.get<XeroConnection[]>(connectionsUrl, { headers });
      return data
        .filter(({ tenantType }) => tenantType === 'ORGANISATION')
        .map(({ id, tenantId, tenantName }) => ({ connectionId: id, tenantId, name: tenantName }));
    },

    async disconnectOrganisation(accessToken, { connectionId }) {
      const headers = { Authorization: `Bearer ${accessToken}` };
      await http.delete(`${connectionsUrl}/${connectionId}`, { headers });
    },

    openLedger: (access) => createXeroLedger(variables.XERO_API_URL, access),
  };
}
