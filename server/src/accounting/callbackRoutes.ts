import { createNotFoundError, Refusal } from '@daycomb/core/errors';
import { idSchema, validateInput } from '@daycomb/core/validation';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { Router, type Response } from 'express';
import Handlebars from 'handlebars';
import Joi from 'joi';
import { users } from '../accounts/tables';
import { businesses } from '../business/tables';
import type { ServerContext } from '../context';
import { createPageErrorHandler, parseForm, sendMessagePage, sendPage } from '../http/pages';
import { getInstant } from '../leasedJobs/leasedJob';
import { createSignature, isValidSignature } from '../signing';
import { runUserWrite } from '../sync/runWrite';
import { connectOrganisation } from './connections';
import { requireProvider, saveTokens } from './grants';
import { AccountingServiceError } from './ports';
import { accountingAuthorizations as authorizations } from './tables';

const CALLBACK_PATH = '/accounting/callback';
const CONFIRMATION_PATH = '/accounting/confirm';
const EXPIRED_MESSAGE = 'This link has expired. Start again from Integrations in Daycomb.';

const callbackSchema = Joi.object<{ state: string; code?: string }>({
  state: idSchema.required(),
  code: Joi.string().max(2000),
}).unknown();

const confirmationSchema = Joi.object<{ state: string; signature: string }>({
  state: idSchema.required(),
  signature: Joi.string().required(),
});

const renderConfirmation = Handlebars.compile(`
<p>The clients, invoices and payments of {{businessName}} will be sent to the organisation that you
  choose.</p>
<p class="secondary">Requested by {{ownerEmail}}. If you do not know them, close this page.</p>
<form method="post">
  {{#each authorization.organisations}}
    <button name="tenantId" value="{{tenantId}}">Connect {{name}}</button>
  {{else}}
    <p class="error">Xero gave no access to an organisation. Start again and choose one.</p>
  {{/each}}
</form>`);

export function getRedirectUri({ settings }: ServerContext): string {
  return settings.publicUrl + CALLBACK_PATH;
}

async function readPendingAuthorization(context: ServerContext, id: string) {
  const { status, expiresAt } = authorizations;
  const [row] = await context.db
    .select({
      authorization: authorizations,
      businessName: businesses.name,
      ownerEmail: users.email,
    })
    .from(authorizations)
    .innerJoin(businesses, eq(businesses.id, authorizations.businessId))
    .innerJoin(users, eq(users.id, authorizations.userId))
    .where(
      and(eq(authorizations.id, id), eq(status, 'pending'), gt(expiresAt, getInstant(context))),
    );
  if (!row) throw createNotFoundError(EXPIRED_MESSAGE);
  return row;
}

/** The signature proves that this browser gave the consent; the app's user knows only `state`. */
function readSignedAuthorization(context: ServerContext, query: unknown) {
  const { state, signature } = validateInput(confirmationSchema, query);
  if (!isValidSignature(context.settings.secret, [CONFIRMATION_PATH, state], signature)) {
    throw createNotFoundError(EXPIRED_MESSAGE);
  }
  return readPendingAuthorization(context, state);
}

async function failAuthorization({ db }: ServerContext, id: string): Promise<void> {
  await db.update(authorizations).set({ status: 'failed' }).where(eq(authorizations.id, id));
}

async function redeemCode(context: ServerContext, id: string, code: string): Promise<void> {
  const provider = requireProvider(context);
  try {
    const { externalUserId, tokens } = await provider.exchangeCode(code, getRedirectUri(context));
    const organisations = await provider.listOrganisations(tokens.accessToken);
    await context.db.transaction(async (db) => {
      await saveTokens(context, db, externalUserId, tokens);
      const { rowCount } = await db
        .update(authorizations)
        .set({ grantId: externalUserId, organisations })
        .where(and(eq(authorizations.id, id), isNull(authorizations.grantId)));
      // A second consent must not replace the grant behind a signature that was handed out.
      if (rowCount === 0) throw createNotFoundError(EXPIRED_MESSAGE);
    });
  } catch (error) {
    if (!(error instanceof AccountingServiceError)) throw error;
    await failAuthorization(context, id);
    throw new Refusal(503, 'unavailable', 'Xero did not confirm this. Try again from Daycomb.');
  }
}

function sendFinalPage(response: Response, title: string): void {
  sendMessagePage(response, title, 'You can close this page and go back to Daycomb.');
}

/**
 * The pages after Xero's consent. The second names the business and asks for the organisation,
 * because a token can cover several, and because a consent link can be forwarded to a stranger.
 */
export function addCallbackRoutes(rootRouter: Router, context: ServerContext): void {
  const router = Router();

  router.get(CALLBACK_PATH, async (request, response) => {
    const { state, code } = validateInput(callbackSchema, request.query);
    await readPendingAuthorization(context, state);
    if (!code) {
      await failAuthorization(context, state);
      return sendFinalPage(response, 'Xero was not connected');
    }
    await redeemCode(context, state, code);
    const signature = createSignature(context.settings.secret, [CONFIRMATION_PATH, state]);
    response.redirect(303, `${CONFIRMATION_PATH}?${new URLSearchParams({ state, signature })}`);
  });

  router.get(CONFIRMATION_PATH, async (request, response) => {
    const details = await readSignedAuthorization(context, request.query);
    sendPage(response, 'One last step', renderConfirmation(details));
  });

  router.post(CONFIRMATION_PATH, parseForm, async (request, response) => {
    const { authorization } = await readSignedAuthorization(context, request.query);
    const { id, userId, businessId, grantId, organisations } = authorization;
    const organisation = organisations?.find(({ tenantId }) => tenantId === request.body?.tenantId);
    if (!grantId || !organisation) throw createNotFoundError(EXPIRED_MESSAGE);

    await runUserWrite(context, userId, async (write) => {
      await connectOrganisation(write, businessId, grantId, organisation);
      const fields = { status: 'connected', grantId: null, organisations: null } as const;
      await write.db.update(authorizations).set(fields).where(eq(authorizations.id, id));
    });
    sendFinalPage(response, 'Xero is connected');
  });

  rootRouter.use(router.use(createPageErrorHandler(context.logger)));
}
