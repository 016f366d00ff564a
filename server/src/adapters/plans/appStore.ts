import type { KeyObject } from 'node:crypto';
import { findPlanByProductId, type SubscriptionStatus } from '@daycomb/core/plans';
import axios from 'axios';
import { decodeJwt, SignJWT } from 'jose';
import type { StoreGateway, StoreSubscription } from '../../plans/ports';

const REQUEST_TIMEOUT_MS = 10_000;
const STATUS_ACTIVE = 1;
const STATUS_BILLING_RETRY = 3;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
/** An invalid transaction id, then account, original transaction and transaction not found. */
const UNKNOWN_PURCHASE_ERROR_CODES = [4000006, 4040001, 4040005, 4040010];

export interface AppStoreSettings {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Queried in order until one knows the transaction. */
  apiUrls: string[];
}

interface LastTransaction {
  originalTransactionId: string;
  status: number;
  signedTransactionInfo: string;
  signedRenewalInfo: string;
}

interface StatusResponse {
  data: { lastTransactions: LastTransaction[] }[];
  errorCode: number;
}

interface TransactionInfo {
  originalTransactionId: string;
  productId: string;
  expiresDate: number;
  appAccountToken?: string;
}

interface RenewalInfo {
  autoRenewStatus: number;
  gracePeriodExpiresDate?: number;
}

function toStatus(status: number, { autoRenewStatus }: RenewalInfo): SubscriptionStatus {
  if (status === STATUS_ACTIVE) return autoRenewStatus === AUTO_RENEW_ON ? 'active' : 'cancelled';
  if (status === STATUS_GRACE_PERIOD) return 'grace';
  return status === STATUS_BILLING_RETRY ? 'suspended' : 'expired';
}

/** The signatures are not verified, because the response came from Apple over TLS. */
function toSubscription(lastTransaction: LastTransaction): StoreSubscription | null {
  const transaction = decodeJwt<TransactionInfo>(lastTransaction.signedTransactionInfo);
  const renewal = decodeJwt<RenewalInfo>(lastTransaction.signedRenewalInfo);
  const plan = findPlanByProductId(transaction.productId);
  if (!plan) return null;

  const status = toStatus(lastTransaction.status, renewal);
  const graceEndMs = status === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
  return {
    store: 'app_store',
    token: transaction.originalTransactionId,
    accountId: transaction.appAccountToken ?? null,
    plan,
    status,
    expiresAt: new Date(graceEndMs ?? transaction.expiresDate).toISOString(),
  };
}

/** The App Store Server API and App Store Server Notifications V2. */
export function createAppStoreGateway(settings: AppStoreSettings): StoreGateway {
  function createBearerToken(): Promise<string> {
    return new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(settings.privateKey);
  }

  async function fetchLastTransactions(apiUrl: string, token: string): Promise<LastTransaction[]> {
    const path = `/inApps/v1/subscriptions/${encodeURIComponent(token)}`;
    const { status, data: body } = await axios.get<StatusResponse>(path, {
      baseURL: apiUrl,
      headers: { Authorization: `Bearer ${await createBearerToken()}` },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
    if (status === 200) return body.data.flatMap((group) => group.lastTransactions);
    if (UNKNOWN_PURCHASE_ERROR_CODES.includes(body.errorCode)) return [];
    throw new Error(`App Store Server API returned status ${status}, errorCode ${body.errorCode}`);
  }

  return {
    async readSubscription(token) {
      for (const apiUrl of settings.apiUrls) {
        const transactions = await fetchLastTransactions(apiUrl, token);
        const match = transactions.find((item) => item.originalTransactionId === token);
        if (match) return toSubscription(match);
      }
      return null;
    },

    readNotificationToken(body) {
      const { signedPayload } = body as { signedPayload: string };
      const { data } = decodeJwt<{ data?: { signedTransactionInfo?: string } }>(signedPayload);
      if (!data?.signedTransactionInfo) return undefined;
      return decodeJwt<TransactionInfo>(data.signedTransactionInfo).originalTransactionId;
    },
  };
}
