import type { SyncedRecord } from './kind';

/** The response header of a write that holds the caller's feed position after that write. */
export const FEED_POSITION_HEADER = 'feed-position';

export interface FeedChange {
  kind: string;
  id: string;
  /** Null when the record was deleted or the user may no longer see it. */
  record: SyncedRecord | null;
}

export interface FeedPage {
  /** Changes when the database is restored from a backup. A cursor is valid only in its epoch. */
  epoch: string;
  cursor: number;
  more: boolean;
  changes: FeedChange[];
}
