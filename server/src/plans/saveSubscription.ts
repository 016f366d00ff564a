import { userKind } from '@daycomb/core/accounts';
import { getEntitlement, type PurchaseReference } from '@daycomb/core/plans';
import { deriveId, updateRecord } from '@daycomb/core/records';
import type { Instant } from '@daycomb/core/time';
import { idSchema } from '@daycomb/core/validation';
import { and, eq, sql } from 'drizzle-orm';
import { syncedUsers } from '../accounts/synced';
import { users } from '../accounts/tables';
import { isAnyOf } from '../db/columns';
import type { Write } from '../sync/write';
import type { StoreSubscription } from './ports';
import { syncedSubscriptions } from './synced';
import { subscriptions } from './tables';

export function getSubscriptionId({ store, token }: PurchaseReference): string {
  return deriveId('subscription', store, token);
}

async function findBuyerId({ db }: Write, accountId: string | null): Promise<string | undefined> {
  if (accountId === null || idSchema.validate(accountId).error) return undefined;
  const [buyer] = await db.select({ id: users.id }).from(users).where(eq(users.id, accountId));
  return buyer?.id;
}

async function expireReplacedSubscription(write: Write, userId: string, replacedId: string) {
  await write.db
    .update(subscriptions)
    .set({ status: 'expired', checkedAt: write.now })
    .where(and(eq(subscriptions.id, replacedId), eq(subscriptions.userId, userId)));
  write.stamps.mark(subscriptions, [replacedId]);
}

async function updateUserPlan(write: Write, userId: string): Promise<void> {
  const owned = await write.loadWhere(syncedSubscriptions, eq(subscriptions.userId, userId));
  await write.apply([updateRecord(userKind, userId, getEntitlement(owned, write.now))]);
}

/**
 * Stores what a store reported and updates the owner's plan. The owner is the account that made the
 * purchase; failing that the current owner, then `claimantId`. Returns the owner's id, if any.
 */
export async function saveSubscription(
  write: Write,
  subscription: StoreSubscription,
  checkedAt: Instant,
  claimantId?: string,
): Promise<string | undefined> {
  const { store, token, plan, status, expiresAt, accountId, replacedToken } = subscription;
  const id = getSubscriptionId(subscription);
  // The row may not exist yet, so a row lock could not order two simultaneous claims.
  await write.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
  const [storedRow] = await write.db.select().from(subscriptions).where(eq(subscriptions.id, id));
  if (storedRow && storedRow.checkedAt > checkedAt) return storedRow.userId;

  const userId = (await findBuyerId(write, accountId)) ?? storedRow?.userId ?? claimantId;
  if (!userId) return undefined;

  // Apple keeps the token when a lapsed subscriber buys again from another account.
  const affectedUserIds = [userId, storedRow?.userId ?? userId];
  const affectedUsers = await write.loadWhere(
    syncedUsers,
    isAnyOf(users.id, affectedUserIds),
    'no key update',
  );

  const row = { id, userId, store, token, plan, status, expiresAt, checkedAt };
  await write.db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: subscriptions.id, set: row });
  write.stamps.mark(subscriptions, [id]);
  if (replacedToken) {
    await expireReplacedSubscription(
      write,
      userId,
      getSubscriptionId({ store, token: replacedToken }),
    );
  }
  for (const user of affectedUsers) await updateUserPlan(write, user.id);
  return userId;
}
