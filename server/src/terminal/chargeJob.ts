import { MINUTE_MS } from '@daycomb/core/time';
import { and, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { getInstant, type LeasedJob } from '../leasedJobs/leasedJob';
import { runSystemWrite } from '../sync/runWrite';
import { readTerminalAddress, requireCardProcessor } from './access';
import type { ChargeResult } from './ports';
import { matchOpenCharge, settleCharge } from './settleCharge';
import { cardCharges, type CardCharge } from './tables';

/** Until then a request that the terminal has not seen could still be on its way. */
export const DELIVERY_TIMEOUT_MS = 30_000;
const MIN_STATUS_INTERVAL_MS = 5000;
const MAX_STATUS_INTERVAL_MS = 10 * MINUTE_MS;

export function getIdleMs({ adapters }: ServerContext, charge: CardCharge): number {
  return adapters.clock.now().getTime() - Date.parse(charge.lastActiveAt ?? charge.createdAt);
}

async function sendCharge(
  context: ServerContext,
  charge: CardCharge,
  signal: AbortSignal,
): Promise<ChargeResult> {
  const processor = requireCardProcessor(context);
  // After an outage the card holder has left, so the terminal must not start asking for a card.
  if (getIdleMs(context, charge) > DELIVERY_TIMEOUT_MS) return { type: 'not_charged' };
  const terminal = await readTerminalAddress(context, context.db, charge);
  // A request to an offline terminal could not be told from a lost reply, and would stay open.
  if ((await processor.checkTerminal(terminal, signal)) !== 'reachable') {
    return { type: 'not_charged' };
  }

  const { rowCount } = await context.db
    .update(cardCharges)
    .set({ lastActiveAt: getInstant(context) })
    .where(and(matchOpenCharge(charge.paymentId), isNull(cardCharges.lastActiveAt)));
  return rowCount === 1 ? processor.requestCharge(terminal, charge, signal) : { type: 'unknown' };
}

export async function checkCharge(
  context: ServerContext,
  charge: CardCharge,
  signal?: AbortSignal,
): Promise<ChargeResult> {
  const { db } = context;
  const isThisCharge = matchOpenCharge(charge.paymentId);
  await db.update(cardCharges).set({ state: 'checking' }).where(isThisCharge);

  const isPastDelivery = getIdleMs(context, charge) > DELIVERY_TIMEOUT_MS;
  const terminal = await readTerminalAddress(context, db, charge);
  const result = await requireCardProcessor(context).getChargeStatus(terminal, charge, signal);
  if (result.type === 'in_progress') {
    await db
      .update(cardCharges)
      .set({ lastActiveAt: getInstant(context) })
      .where(isThisCharge);
  }
  return result.type === 'not_found' && isPastDelivery ? { type: 'not_charged' } : result;
}

export async function settleIfFinal(
  context: ServerContext,
  paymentId: string,
  result: ChargeResult,
): Promise<boolean> {
  switch (result.type) {
    case 'in_progress':
    case 'not_found':
    case 'unknown':
      return false;
    default:
      await runSystemWrite(context, (write) => settleCharge(write, paymentId, result));
      return true;
  }
}

/** The first status request follows at once; later ones slow down while the terminal is silent. */
function getStatusDelayMs(context: ServerContext, charge: CardCharge): number {
  if (!charge.lastActiveAt) return 0;
  const delayMs = Math.max(getIdleMs(context, charge) / 10, MIN_STATUS_INTERVAL_MS);
  return Math.min(delayMs, MAX_STATUS_INTERVAL_MS);
}

/** Sends a payment's request once, and then asks for its status until the outcome is known. */
export const chargeJob: LeasedJob = {
  name: 'cardCharge',
  maxConcurrentRunCount: 1000,

  async run(context, paymentId, signal) {
    const [charge] = await context.db.select().from(cardCharges).where(matchOpenCharge(paymentId));
    if (!charge) return null;

    const result = charge.lastActiveAt
      ? await checkCharge(context, charge, signal)
      : await sendCharge(context, charge, signal);
    const isSettled = await settleIfFinal(context, paymentId, result);
    return isSettled ? null : getInstant(context, getStatusDelayMs(context, charge));
  },
};
