import type { FeedPage } from '@daycomb/core/records';
import type { ApiClient } from '../api/apiClient';
import type { Outbox } from './outbox';
import type { RecordCache } from './recordCache';

export function fetchFeedPage(api: ApiClient, cursor: number): Promise<FeedPage> {
  return api.get('/sync', { cursor: String(cursor) });
}

/**
 * For a server that was restored from a backup. Queues the accepted writes again, because the
 * restore may have lost them, and returns one page that replaces every cached record.
 */
export async function recoverFromRestore(
  api: ApiClient,
  outbox: Outbox,
  cache: RecordCache,
): Promise<FeedPage> {
  for (const { id, status } of outbox.entries) {
    if (status === 'accepted') outbox.retry(id);
  }
  await outbox.save();

  let page = await fetchFeedPage(api, 0);
  const { epoch } = page;
  const changes = [...cache.listRemovals(), ...page.changes];
  while (page.more) {
    page = await fetchFeedPage(api, page.cursor);
    changes.push(...page.changes);
  }
  return { ...page, epoch, changes };
}
