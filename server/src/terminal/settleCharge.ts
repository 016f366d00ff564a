import { CHARGE_STATES, isChargeOpen } from '@daycomb/core/terminal';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { settlePayment } from '../documents/settlePayment';
import type { Write } from '../sync/write';
import type { ChargeOutcome } from './ports';
import { cardCharges } from './tables';

export const isOpen = inArray(cardCharges.state, CHARGE_STATES.filter(isChargeOpen));

export function matchOpenCharge(paymentId: string): SQL | undefined {
  return and(eq(cardCharges.paymentId, paymentId), isOpen);
}

/** Records `outcome` on the charge and its payment, unless another outcome came first. */
export async function settleCharge(
  write: Write,
  paymentId: string,
  outcome: ChargeOutcome,
): Promise<void> {
  const { rowCount } = await write.db
    .update(cardCharges)
    .set({ state: outcome.type })
    .where(matchOpenCharge(paymentId));
  if (rowCount === 0) return;

  await settlePayment(
    write,
    paymentId,
    outcome.type === 'approved'
      ? { status: 'succeeded', amount: outcome.amount, processorRef: outcome.processorRef }
      : { status: 'failed' },
  );
}
