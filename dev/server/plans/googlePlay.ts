import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { Router, type Request, type Response } from 'express';
import { jwtVerify } from 'jose';
import type { Purchase, PurchaseRepository, PurchaseState } from './purchases';

const PACKAGE_NAME = 'test.daycomb.app';
const CLIENT_EMAIL = 'billing@daycomb.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = randomUUID();

const STATES: Record<PurchaseState, { name: string; notificationType: number }> = {
  active: { name: 'ACTIVE', notificationType: 2 },
  cancelled: { name: 'CANCELED', notificationType: 3 },
  on_hold: { name: 'ON_HOLD', notificationType: 5 },
  grace: { name: 'IN_GRACE_PERIOD', notificationType: 6 },
  refunded: { name: 'EXPIRED', notificationType: 12 },
  expired: { name: 'EXPIRED', notificationType: 13 },
};

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function sendError(response: Response, code: number, message: string) {
  return response.status(code).json({ error: { code, message } });
}

async function issueAccessToken(request: Request, response: Response) {
  const result = await jwtVerify(request.body.assertion, publicKey, {
    issuer: CLIENT_EMAIL,
    audience: `http://${request.host}/token`,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  const isValidGrant =
    request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    result?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
  if (!isValidGrant) return response.status(400).json({ error: 'invalid_grant' });
  return response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3599 });
}

function toSubscriptionPurchase(purchase: Purchase) {
  const { productId, state, expiresAtMs, isAcknowledged, replacedToken, accountId } = purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[state].name}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: replacedToken,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [{ productId, expiryTime: new Date(expiresAtMs).toISOString() }],
  };
}

export function getGooglePlayEnvironment(url: string) {
  return {
    GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    GOOGLE_PLAY_API_URL: url,
    GOOGLE_PLAY_TOKEN_URL: `${url}/token`,
  };
}

/** The body of a Pub/Sub push. */
export function createGooglePlayNotification({ token, state }: Purchase) {
  const { notificationType } = STATES[state];
  const notification = {
    version: '1.0',
    packageName: PACKAGE_NAME,
    subscriptionNotification: { version: '1.0', notificationType, purchaseToken: token },
  };
  return { message: { messageId: randomUUID(), data: btoa(JSON.stringify(notification)) } };
}

/** Google's token endpoint, and the Play Developer API's get and acknowledge. */
export function createGooglePlayRouter(purchases: PurchaseRepository): Router {
  const purchasesRouter = Router();
  purchasesRouter.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) next();
    else sendError(response, 401, 'Invalid credentials');
  });
  purchasesRouter.get('/subscriptionsv2/tokens/:token', (request, response) => {
    const purchase = purchases.findByToken('google_play', request.params.token);
    if (!purchase) return sendError(response, 400, 'Invalid token');
    return response.json(toSubscriptionPurchase(purchase));
  });
  purchasesRouter.post<string, { productId: string; token: string }>(
    '/subscriptions/:productId/tokens/:token\\:acknowledge',
    ({ params }, response) => {
      const purchase = purchases.findByToken('google_play', params.token);
      if (purchase?.productId !== params.productId)
        return sendError(response, 400, 'Invalid token');
      purchase.isAcknowledged = true;
      return response.sendStatus(204);
    },
  );

  return Router()
    .post('/token', express.urlencoded(), issueAccessToken)
    .use(PURCHASES_PATH, purchasesRouter);
}
