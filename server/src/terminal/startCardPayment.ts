import { documentKind, type Payment } from '@daycomb/core/documents';
import { createConflictError } from '@daycomb/core/errors';
import { requireRecord } from '@daycomb/core/records';
import { enqueueLeasedJob } from '../leasedJobs/leasedJob';
import type { UserWrite } from '../sync/write';
import { assertCardAccess, requireCardProcessor } from './access';
import { chargeJob } from './chargeJob';
import { syncedCardTerminals } from './synced';
import { cardCharges } from './tables';

/** Sends a pending `payment` to the terminal once `write`, which has loaded its invoice, commits. */
export async function startCardPayment(
  write: UserWrite,
  { id: paymentId, businessId, documentId, amount }: Payment,
  terminalId: string | undefined,
): Promise<void> {
  await assertCardAccess(write, businessId, 'admin');
  const terminal = terminalId && (await write.find(syncedCardTerminals, terminalId, 'share'));
  if (!terminal || terminal.businessId !== businessId) {
    throw createConflictError('Enrol this phone under Integrations first.', 'not_enrolled');
  }
  await write.db.insert(cardCharges).values({
    paymentId,
    businessId,
    amount,
    currency: requireRecord(write.records, documentKind, documentId).currency,
    poiId: terminal.poiId,
    serviceId: requireCardProcessor(write.context).createServiceId(),
    state: 'waiting',
    createdAt: write.now,
  });
  await enqueueLeasedJob(write, chargeJob, paymentId);
}
