import { listTransferredBusinessIds } from '@daycomb/core/business';
import { createConflictError } from '@daycomb/core/errors';
import { deleteRecord, type Change } from '@daycomb/core/records';
import { cardAccountKind } from '@daycomb/core/terminal';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../sync/write';
import { isOpen } from './settleCharge';
import { cardCharges } from './tables';

/** The caller locks the business exclusively, so that no payment starts after this check. */
export async function assertNoOpenCharge({ db }: Write, businessId: string): Promise<void> {
  const openCount = await db.$count(
    cardCharges,
    and(eq(cardCharges.businessId, businessId), isOpen),
  );
  if (openCount > 0) throw createConflictError('A card payment is in progress. Finish it first.');
}

export async function deactivateAccount(write: Write, businessId: string): Promise<void> {
  await assertNoOpenCharge(write, businessId);
  await write.apply([deleteRecord(cardAccountKind, businessId)]);
}

/** Otherwise the new owner's card payments would go to the previous owner's merchant account. */
export async function deactivateTransferredAccounts(
  write: Write,
  changes: Change[],
): Promise<void> {
  for (const businessId of listTransferredBusinessIds(changes))
    await deactivateAccount(write, businessId);
}
