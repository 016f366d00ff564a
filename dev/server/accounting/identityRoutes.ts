import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@daycomb/core/time';
import { parseForm, sendMessagePage, sendPage } from '@daycomb/server/http/pages';
import { Router } from 'express';
import Handlebars from 'handlebars';
import Joi from 'joi';
import { UnsecuredJWT } from 'jose';
import { findUser, isTokenValid, type Organisation, type XeroUser } from './organisation';

export const CLIENT_ID = 'dev-client';
export const CLIENT_SECRET = 'dev-client-secret';

const ACCESS_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;
const USED_REFRESH_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

const authorizeSchema = Joi.object<{ redirect_uri: string; state: string }, false, object>({
  response_type: 'code',
  client_id: CLIENT_ID,
  redirect_uri: /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)[:/])/,
  scope: /^offline_access( accounting\.(contacts|invoices|payments|settings)(\.read)?)+$/,
  state: Joi.string(),
}).prefs({ presence: 'required' });

const renderConsent = Handlebars.compile(`
<p>Daycomb asks to manage contacts, invoices and payments, and to read settings.</p>
<form method="post">
  {{#each organisations}}
    <button name="tenantId" value="{{tenantId}}">Allow access to {{name}}</button>
  {{/each}}
  <button class="plain">Cancel</button>
</form>`);

function issueTokens(user: XeroUser) {
  const accessToken = new UnsecuredJWT({ xero_userid: user.id }).setJti(randomUUID()).encode();
  const refreshToken = randomUUID();
  user.accessTokens.set(accessToken, Date.now() + ACCESS_TOKEN_LIFETIME_MS);
  user.refreshTokens.set(refreshToken, Date.now() + REFRESH_TOKEN_LIFETIME_MS);
  return {
    token_type: 'Bearer',
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000,
  };
}

/** The consent page, the token endpoint and `/connections`. */
export function createIdentityRouter(organisations: Organisation[]): Router {
  const router = Router();
  const codes = new Map<string, { user: XeroUser; redirectUri: string }>();

  function redeemCode(code: string, redirectUri: string): XeroUser | undefined {
    const grant = codes.get(code);
    codes.delete(code);
    return grant?.redirectUri === redirectUri ? grant?.user : undefined;
  }

  function redeemRefreshToken(token: string): XeroUser | undefined {
    const user = organisations.find(({ user }) => isTokenValid(user.refreshTokens, token))?.user;
    if (!user) return undefined;
    user.refreshTokens.set(token, Date.now() + USED_REFRESH_TOKEN_LIFETIME_MS);
    user.refreshCount++;
    return user;
  }

  router.all('/identity/connect/authorize', parseForm, (request, response) => {
    const { error, value: query } = authorizeSchema.validate(request.query);
    if (error) return sendMessagePage(response.status(400), 'Invalid request', error.message);
    if (request.method === 'GET') {
      return sendPage(response, 'Stand-in Xero', renderConsent({ organisations }));
    }

    const redirectUrl = new URL(query.redirect_uri);
    redirectUrl.searchParams.set('state', query.state);
    const organisation = organisations.find(({ tenantId }) => tenantId === request.body?.tenantId);
    if (organisation) {
      const code = randomUUID();
      organisation.isConnected = true;
      codes.set(code, { user: organisation.user, redirectUri: query.redirect_uri });
      redirectUrl.searchParams.set('code', code);
    } else {
      redirectUrl.searchParams.set('error', 'access_denied');
    }
    response.redirect(303, redirectUrl.href);
  });

  router.post('/connect/token', parseForm, (request, response) => {
    if (request.get('Authorization') !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
      return response.status(400).json({ error: 'invalid_client' });
    }
    const form = request.body ?? {};
    const user =
      form.grant_type === 'refresh_token'
        ? redeemRefreshToken(form.refresh_token)
        : redeemCode(form.code, form.redirect_uri);
    if (!user) return response.status(400).json({ error: 'invalid_grant' });
    return response.json(issueTokens(user));
  });

  router.get('/connections', (request, response) => {
    const user = findUser(organisations, request.get('Authorization'));
    if (!user) return response.sendStatus(401);
    const connections = organisations
      .filter((organisation) => organisation.user === user && organisation.isConnected)
      .map(({ connectionId, tenantId, name }) => ({
        id: connectionId,
        tenantId,
        tenantType: 'ORGANISATION',
        tenantName: name,
      }));
    return response.json(connections);
  });

  router.delete('/connections/:id', (request, response) => {
    const user = findUser(organisations, request.get('Authorization'));
    if (!user) return response.sendStatus(401);
    const organisation = organisations.find(
      ({ connectionId }) => connectionId === request.params.id,
    );
    if (organisation?.user !== user) return response.sendStatus(404);
    organisation.isConnected = false;
    return response.sendStatus(204);
  });

  return router;
}
