import { requireWriteAccess, type TeamRole } from '@daycomb/core/business';
import { createConflictError, Refusal } from '@daycomb/core/errors';
import { assertPlanFeature, getActivePlan } from '@daycomb/core/plans';
import { eq } from 'drizzle-orm';
import { loadMembership } from '../business/access';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/connect';
import { decryptValue } from '../encryption';
import type { UserWrite } from '../sync/write';
import type { CardProcessor, TerminalAddress } from './ports';
import { cardAccounts } from './tables';

export function requireCardProcessor({ adapters }: ServerContext): CardProcessor {
  if (adapters.cardProcessor) return adapters.cardProcessor;
  throw new Refusal(503, 'not_configured', 'Card payments are not set up on this server.');
}

export async function assertCardAccess(
  write: UserWrite,
  businessId: string,
  minimumRole: TeamRole,
): Promise<void> {
  const { business } = await loadMembership(write, businessId, minimumRole);
  requireWriteAccess(write, businessId, minimumRole);
  assertPlanFeature(getActivePlan(business, write.now), 'tapToPay');
  requireCardProcessor(write.context);
}

export async function readTerminalAddress(
  { settings }: ServerContext,
  db: Queryable,
  { businessId, poiId }: { businessId: string; poiId: string },
): Promise<TerminalAddress> {
  const [account] = await db.select().from(cardAccounts).where(eq(cardAccounts.id, businessId));
  if (!account) throw createConflictError('Activate card payments for this business first.');
  const apiKey = await decryptValue<string>(settings.secret, businessId, account.encryptedApiKey);
  return { merchantAccount: account.merchantAccount, apiKey, poiId };
}
