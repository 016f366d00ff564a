import { createConflictError, createNotFoundError } from '@daycomb/core/errors';
import { isChargeOpen, type ChargeStatus } from '@daycomb/core/terminal';
import { idInputSchema, idSchema } from '@daycomb/core/validation';
import { and, eq } from 'drizzle-orm';
import type { Router } from 'express';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { syncedPayments } from '../documents/synced';
import { payments } from '../documents/tables';
import { readInput, respondWithWrite } from '../sync/commandRoute';
import { runUserWrite } from '../sync/runWrite';
import { includesUser } from '../sync/syncedTable';
import type { UserWrite } from '../sync/write';
import { readTerminalAddress, requireCardProcessor } from './access';
import { checkCharge, getIdleMs, settleIfFinal } from './chargeJob';
import { settleCharge } from './settleCharge';
import { cardCharges, type CardCharge } from './tables';

export const MANUAL_RESOLUTION_DELAY_MS = 90_000;

const resolutionSchema = Joi.object<{ id: string; isCharged: boolean }>({
  id: idSchema.required(),
  isCharged: Joi.boolean().required(),
});

async function readCharge({ db, userId }: Pick<UserWrite, 'db' | 'userId'>, paymentId: string) {
  const [row] = await db
    .select({ charge: cardCharges, paymentAmount: payments.amount })
    .from(cardCharges)
    .innerJoin(payments, eq(payments.id, cardCharges.paymentId))
    .where(and(eq(payments.id, paymentId), includesUser(syncedPayments.viewers, userId)));
  if (!row) throw createNotFoundError();
  return row;
}

async function lockCharge(write: UserWrite, paymentId: string): Promise<CardCharge> {
  await write.db
    .select()
    .from(cardCharges)
    .where(eq(cardCharges.paymentId, paymentId))
    .for('update');
  return (await readCharge(write, paymentId)).charge;
}

function canResolve(context: ServerContext, charge: CardCharge): boolean {
  return charge.state === 'checking' && getIdleMs(context, charge) > MANUAL_RESOLUTION_DELAY_MS;
}

/** The terminal may have come back since the last status request, and its answer outranks a person's. */
async function recheckSilentCharge(context: ServerContext, userId: string, paymentId: string) {
  const { charge } = await readCharge({ db: context.db, userId }, paymentId);
  if (!canResolve(context, charge)) return;
  await settleIfFinal(context, paymentId, await checkCharge(context, charge));
}

export function addChargeRoutes(router: Router, context: ServerContext): void {
  router.get('/payments/:id/charge', async (request, response) => {
    const { id } = readInput(request, idInputSchema);
    const { userId } = response.locals;
    const { charge, paymentAmount } = await readCharge({ db: context.db, userId }, id);
    response.json({
      state: charge.state,
      requestedAmount: charge.amount,
      amount: paymentAmount,
      canResolve: canResolve(context, charge),
    } satisfies ChargeStatus);
  });

  router.post('/payments/:id/charge/cancel', async (request, response) => {
    const { id } = readInput(request, idInputSchema);
    const { result: charge } = await runUserWrite(
      context,
      response.locals.userId,
      async (write) => {
        const lockedCharge = await lockCharge(write, id);
        if (!lockedCharge.lastActiveAt) await settleCharge(write, id, { type: 'cancelled' });
        return lockedCharge;
      },
    );
    if (charge.lastActiveAt && isChargeOpen(charge.state)) {
      const terminal = await readTerminalAddress(context, context.db, charge);
      await requireCardProcessor(context).abortCharge(terminal, charge);
    }
    response.json({});
  });

  router.post('/payments/:id/charge/resolve', async (request, response) => {
    const { id, isCharged } = readInput(request, resolutionSchema);
    await recheckSilentCharge(context, response.locals.userId, id);
    await respondWithWrite(context, response, async (write) => {
      const charge = await lockCharge(write, id);
      if (!canResolve(context, charge)) {
        throw createConflictError('The card reader is answering, so its result stands.');
      }
      const approval = { type: 'approved', amount: charge.amount, processorRef: null } as const;
      await settleCharge(write, id, isCharged ? approval : { type: 'not_charged' });
    });
  });
}
