import { generateKeyPairSync } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Purchase, PurchaseRepository, PurchaseState } from './purchases';

const BUNDLE_ID = 'test.daycomb.app';
const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY123';

const STATES: Record<PurchaseState, { status: number; notificationType: string }> = {
  active: { status: 1, notificationType: 'DID_RENEW' },
  cancelled: { status: 1, notificationType: 'DID_CHANGE_RENEWAL_STATUS' },
  expired: { status: 2, notificationType: 'EXPIRED' },
  on_hold: { status: 3, notificationType: 'GRACE_PERIOD_EXPIRED' },
  grace: { status: 4, notificationType: 'DID_FAIL_TO_RENEW' },
  refunded: { status: 5, notificationType: 'REFUND' },
};

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function signPayload(payload: JWTPayload): Promise<string> {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

async function isAuthorized(authorization = ''): Promise<boolean> {
  const result = await jwtVerify(authorization.replace('Bearer ', ''), publicKey, {
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return result?.protectedHeader.kid === KEY_ID && result.payload.bid === BUNDLE_ID;
}

async function toLastTransaction({ token, productId, accountId, state, expiresAtMs }: Purchase) {
  const isInGrace = state === 'grace';
  return {
    originalTransactionId: token,
    status: STATES[state].status,
    signedTransactionInfo: await signPayload({
      originalTransactionId: token,
      bundleId: BUNDLE_ID,
      productId,
      appAccountToken: accountId,
      expiresDate: isInGrace ? Date.now() : expiresAtMs,
    }),
    signedRenewalInfo: await signPayload({
      autoRenewStatus: ['active', 'grace', 'on_hold'].includes(state) ? 1 : 0,
      gracePeriodExpiresDate: isInGrace ? expiresAtMs : undefined,
    }),
  };
}

export function getAppStoreEnvironment(url: string) {
  return {
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APP_STORE_API_URL: url,
  };
}

export async function createAppStoreNotification(purchase: Purchase) {
  const { notificationType } = STATES[purchase.state];
  const data = { bundleId: BUNDLE_ID, ...(await toLastTransaction(purchase)) };
  return { signedPayload: await signPayload({ notificationType, version: '2.0', data }) };
}

/** The App Store Server API's Get All Subscription Statuses. */
export function createAppStoreRouter(purchases: PurchaseRepository): Router {
  return Router().get('/inApps/v1/subscriptions/:transactionId', async (request, response) => {
    if (!(await isAuthorized(request.get('Authorization')))) return response.sendStatus(401);
    const { transactionId } = request.params;
    if (!/^\d+$/.test(transactionId)) return response.status(400).json({ errorCode: 4000006 });
    const purchase = purchases.findByToken('app_store', transactionId);
    if (!purchase) return response.status(404).json({ errorCode: 4040010 });

    const lastTransactions = [await toLastTransaction(purchase)];
    return response.json({ bundleId: BUNDLE_ID, data: [{ lastTransactions }] });
  });
}
