import { createConflictError, createInputError } from '@daycomb/core/errors';
import { createRecord, deleteRecord } from '@daycomb/core/records';
import {
  cardActivationSchema,
  cardEnrolmentSchema,
  cardTerminalKind,
  getCardTerminalId,
  type CardActivation,
  type CardEnrolment,
} from '@daycomb/core/terminal';
import { idInputSchema } from '@daycomb/core/validation';
import type { Router } from 'express';
import { loadMembership, readBusinessId } from '../business/access';
import type { ServerContext } from '../context';
import { encryptValue } from '../encryption';
import { readInput, respondWithWrite } from '../sync/commandRoute';
import { runUserWrite } from '../sync/runWrite';
import type { UserWrite } from '../sync/write';
import { assertCardAccess, readTerminalAddress, requireCardProcessor } from './access';
import { assertNoOpenCharge, deactivateAccount } from './cardAccounts';
import { syncedCardAccounts, syncedCardTerminals } from './synced';
import { cardAccounts, cardTerminals } from './tables';

const ENROLMENT_RATE_LIMIT = { name: 'cardEnrolment', maxCount: 10, windowSeconds: 60 };

async function activateAccount(write: UserWrite, activation: CardActivation) {
  const { businessId: id, merchantAccount, apiKey } = activation;
  await assertCardAccess(write, id, 'owner');
  const account = await write.find(syncedCardAccounts, id);
  // Another merchant account would answer a status request with "not found".
  if (account?.merchantAccount !== merchantAccount) await assertNoOpenCharge(write, id);

  const encryptedApiKey = await encryptValue(write.context.settings.secret, id, apiKey);
  await write.db
    .insert(cardAccounts)
    .values({ id, merchantAccount, encryptedApiKey })
    .onConflictDoUpdate({ target: cardAccounts.id, set: { merchantAccount, encryptedApiKey } });
  write.stamps.mark(cardAccounts, [id]);
  return { id, merchantAccount };
}

async function verifyTerminal(context: ServerContext, userId: string, enrolment: CardEnrolment) {
  await context.adapters.rateLimiter.consume(ENROLMENT_RATE_LIMIT, userId);
  const { result: address } = await runUserWrite(context, userId, async (write) => {
    await assertCardAccess(write, enrolment.businessId, 'admin');
    return readTerminalAddress(context, write.db, enrolment);
  });
  const health = await requireCardProcessor(context).checkTerminal(address);
  if (health === 'unauthorized') {
    const message = 'Your card provider refused the merchant account or API key. Check them first.';
    throw createConflictError(message, 'credentials_refused');
  }
  if (health === 'unreachable') {
    throw createInputError({
      poiId: 'No card reader answered to this ID. Check it, and that the reader is switched on.',
    });
  }
}

async function enrolTerminal(write: UserWrite, { businessId, poiId }: CardEnrolment) {
  await assertCardAccess(write, businessId, 'admin');
  const id = getCardTerminalId(businessId, poiId);
  if (!(await write.find(syncedCardTerminals, id))) {
    const terminal = { id, businessId, poiId, enrolledAt: write.now };
    await write.apply([createRecord(cardTerminalKind, terminal)]);
  }
  return write.records.get(cardTerminalKind, id);
}

export function addSetupRoutes(router: Router, context: ServerContext): void {
  router.put('/card-accounts/:businessId', (request, response) => {
    const activation = readInput(request, cardActivationSchema);
    return respondWithWrite(context, response, (write) => activateAccount(write, activation));
  });

  router.delete('/card-accounts/:id', (request, response) => {
    const { id } = readInput(request, idInputSchema);
    return respondWithWrite(context, response, async (write) => {
      await loadMembership(write, id, 'owner', 'no key update');
      await deactivateAccount(write, id);
    });
  });

  router.post('/card-terminals', async (request, response) => {
    const enrolment = readInput(request, cardEnrolmentSchema);
    await verifyTerminal(context, response.locals.userId, enrolment);
    await respondWithWrite(context, response, (write) => enrolTerminal(write, enrolment));
  });

  router.delete('/card-terminals/:id', (request, response) => {
    const { id } = readInput(request, idInputSchema);
    return respondWithWrite(context, response, async (write) => {
      await loadMembership(write, await readBusinessId(write, cardTerminals, id), 'admin');
      await write.apply([deleteRecord(cardTerminalKind, id)]);
    });
  });
}
