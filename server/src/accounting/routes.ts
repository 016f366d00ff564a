import { randomUUID } from 'node:crypto';
import { ledgerMappingSchema, type AccountingAuthorization } from '@daycomb/core/accounting';
import { createNotFoundError } from '@daycomb/core/errors';
import { MINUTE_MS } from '@daycomb/core/time';
import { idInputSchema, idSchema } from '@daycomb/core/validation';
import { and, eq } from 'drizzle-orm';
import type { Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { getInstant } from '../leasedJobs/leasedJob';
import { readInput, respondWithWrite } from '../sync/commandRoute';
import { getRedirectUri } from './callbackRoutes';
import {
  assertAccountingAccess,
  disconnectOrganisation,
  retrySync,
  updateMapping,
} from './connections';
import { requireProvider } from './grants';
import { accountingAuthorizations as authorizations, type Authorization } from './tables';

export const AUTHORIZATION_LIFETIME_MS = 30 * MINUTE_MS;
const CONNECT_RATE_LIMIT = { name: 'accountingConnect', maxCount: 10, windowSeconds: 60 };
const RETRY_RATE_LIMIT = { name: 'accountingRetry', maxCount: 30, windowSeconds: 60 };

const connectSchema = Joi.object<{ businessId: string }>({ businessId: idSchema.required() });
const retrySchema = Joi.object<{ id: string; recordId?: string }>({
  id: idSchema.required(),
  recordId: idSchema,
});

function describeAuthorization(
  context: ServerContext,
  { id, status, expiresAt }: Pick<Authorization, 'id' | 'status' | 'expiresAt'>,
): AccountingAuthorization {
  const isAbandoned = status === 'pending' && expiresAt <= getInstant(context);
  const url = requireProvider(context).createAuthorizationUrl(id, getRedirectUri(context));
  return { id, status: isAbandoned ? 'failed' : status, url };
}

export function addAccountingRoutes(router: Router, context: ServerContext): void {
  const { rateLimiter } = context.adapters;

  router.post('/accounting/connect', async (request, response) => {
    const { businessId } = readInput(request, connectSchema);
    const { userId } = response.locals;
    await rateLimiter.consume(CONNECT_RATE_LIMIT, userId);
    await respondWithWrite(context, response, async (write) => {
      await assertAccountingAccess(write, businessId, 'owner');
      const expiresAt = getInstant(context, AUTHORIZATION_LIFETIME_MS);
      const authorization = { id: randomUUID(), status: 'pending', expiresAt } as const;
      await write.db.insert(authorizations).values({ ...authorization, businessId, userId });
      return describeAuthorization(context, authorization);
    });
  });

  router.get('/accounting/connect/:id', async (request, response) => {
    const { id } = readInput(request, idInputSchema);
    const [authorization] = await context.db
      .select()
      .from(authorizations)
      .where(and(eq(authorizations.id, id), eq(authorizations.userId, response.locals.userId)));
    if (!authorization) throw createNotFoundError();
    response.json(describeAuthorization(context, authorization));
  });

  router.patch('/accounting/connections/:id', (request, response) => {
    const { id, ...mapping } = readInput(request, ledgerMappingSchema);
    return respondWithWrite(context, response, (write) => updateMapping(write, id, mapping));
  });

  router.delete('/accounting/connections/:id', (request, response) => {
    const { id } = readInput(request, idInputSchema);
    return respondWithWrite(context, response, (write) => disconnectOrganisation(write, id));
  });

  router.post('/accounting/connections/:id/retry', async (request, response) => {
    const { id, recordId } = readInput(request, retrySchema);
    await rateLimiter.consume(RETRY_RATE_LIMIT, response.locals.userId);
    await respondWithWrite(context, response, (write) => retrySync(write, id, recordId));
  });
}
