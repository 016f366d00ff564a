import { subscriptionKind } from '@daycomb/core/plans';
import { sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { subscriptions } from './tables';

const { id, store, plan, status, expiresAt } = subscriptions;

export const syncedSubscriptions = defineSyncedTable({
  kind: subscriptionKind,
  table: subscriptions,
  fields: { id, store, plan, status, expiresAt },
  viewers: sql`select ${subscriptions.userId}`,
});
