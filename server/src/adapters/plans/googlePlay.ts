import type { KeyObject } from 'node:crypto';
import { findPlanByProductId, PRODUCT_IDS, type SubscriptionStatus } from '@daycomb/core/plans';
import axios from 'axios';
import { SignJWT } from 'jose';
import type { StoreGateway, StoreSubscription } from '../../plans/ports';

const REQUEST_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A malformed token, an unknown token, and one that expired more than 60 days ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/** The pending states are absent, because nothing has been paid in them. */
const STATUSES_BY_STATE: Record<string, SubscriptionStatus | undefined> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

export interface GooglePlaySettings {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  apiUrl: string;
  tokenUrl: string;
}

interface SubscriptionPurchase {
  subscriptionState: string;
  acknowledgementState: string;
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: { obfuscatedExternalAccountId?: string };
  lineItems: { productId: string; expiryTime?: string }[];
}

interface DeveloperNotification {
  subscriptionNotification?: { purchaseToken: string };
  voidedPurchaseNotification?: { purchaseToken: string };
}

function toSubscription(token: string, purchase: SubscriptionPurchase): StoreSubscription | null {
  const [lineItem] = purchase.lineItems;
  const plan = lineItem && findPlanByProductId(lineItem.productId);
  const status = STATUSES_BY_STATE[purchase.subscriptionState];
  if (!plan || !status || !lineItem.expiryTime) return null;

  return {
    store: 'google_play',
    token,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    plan,
    status,
    expiresAt: new Date(lineItem.expiryTime).toISOString(),
    replacedToken: purchase.linkedPurchaseToken,
    needsAcknowledgement:
      status !== 'expired' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** OAuth 2.0 for a service account (RFC 7523). */
async function fetchAccessToken({ clientEmail, privateKey, tokenUrl }: GooglePlaySettings) {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const { data } = await axios.post<{ access_token: string; expires_in: number }>(
    tokenUrl,
    new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    { timeout: REQUEST_TIMEOUT_MS },
  );
  const lifetimeMs = (data.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000;
  return { value: data.access_token, expiresAtMs: Date.now() + lifetimeMs };
}

/** The Google Play Developer API and its real-time developer notifications. */
export function createGooglePlayGateway(settings: GooglePlaySettings): StoreGateway {
  let accessToken = { value: '', expiresAtMs: 0 };
  const purchasesPath = `/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  const client = axios.create({
    baseURL: new URL(purchasesPath, settings.apiUrl).href,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.request.use(async (request) => {
    if (Date.now() >= accessToken.expiresAtMs) accessToken = await fetchAccessToken(settings);
    request.headers.setAuthorization(`Bearer ${accessToken.value}`);
    return request;
  });

  return {
    async readSubscription(token) {
      const response = await client.get<SubscriptionPurchase>(
        `/subscriptionsv2/tokens/${encodeURIComponent(token)}`,
        {
          validateStatus: (status) => status === 200 || UNKNOWN_PURCHASE_STATUSES.includes(status),
        },
      );
      return response.status === 200 ? toSubscription(token, response.data) : null;
    },

    async acknowledge({ plan, token }) {
      const path = `/subscriptions/${PRODUCT_IDS[plan]}/tokens/${encodeURIComponent(token)}`;
      await client.post(`${path}:acknowledge`, {});
    },

    readNotificationToken(body) {
      const { message } = body as { message: { data: string } };
      const { subscriptionNotification, voidedPurchaseNotification }: DeveloperNotification =
        JSON.parse(Buffer.from(message.data, 'base64').toString());
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
    },
  };
}
