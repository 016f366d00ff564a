import { validateInput } from '@daycomb/core/validation';
import type { Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { signInByEmail } from './accounts';
import {
  issueAuthorizationCode,
  redeemAuthorizationCode,
  type CodeExchange,
} from './authorizationCodes';
import { refreshSession } from './sessions';
import { createVerificationRouter } from './verificationPages';

interface AuthorizationRequest {
  redirect_uri: string;
  state: string;
  code_challenge: string;
  code_challenge_method: 'S256';
}

const codeExchangeSchema = Joi.object<CodeExchange>({
  code: Joi.string().max(128).required(),
  codeVerifier: Joi.string().min(43).max(128).required(),
  redirectUri: Joi.string().max(2000).required(),
});

const refreshSchema = Joi.object<{ refreshToken: string }>({
  refreshToken: Joi.string().max(200).required(),
});

function createAuthorizationRouter(context: ServerContext): Router {
  const requestSchema = Joi.object<AuthorizationRequest>({
    redirect_uri: Joi.string()
      .valid(...context.settings.allowedRedirects)
      .only()
      .required()
      .messages({ 'any.only': 'redirect_uri is not an allowed redirect' }),
    state: Joi.string().max(200).required(),
    code_challenge: Joi.string()
      .base64({ urlSafe: true, paddingRequired: false })
      .length(43)
      .required(),
    code_challenge_method: Joi.valid('S256').required(),
  }).unknown();

  return createVerificationRouter(context, {
    purpose: 'sign in',
    title: 'Sign in',
    introduction:
      'Enter your email address and we will send you a code. New here? This creates your account.',
    confirmLabel: 'Sign in',
    readQuery: (request) => validateInput(requestSchema, request.query),
    async onVerified(email, query, response) {
      const grant = { email, codeChallenge: query.code_challenge, redirectUri: query.redirect_uri };
      const redirectUrl = new URL(query.redirect_uri);
      redirectUrl.searchParams.set('code', await issueAuthorizationCode(context, grant));
      redirectUrl.searchParams.set('state', query.state);
      response.redirect(303, redirectUrl.href);
    },
  });
}

export function addSignInRoutes(router: Router, context: ServerContext): void {
  router.use('/auth/authorize', createAuthorizationRouter(context));

  router.post('/auth/session', async (request, response) => {
    const exchange = validateInput(codeExchangeSchema, request.body);
    response.json(await signInByEmail(context, await redeemAuthorizationCode(context, exchange)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = validateInput(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });
}
