import type { Queryable } from '../db/connect';
import type { BatchResults, Ledger } from './ports';
import type { ConnectionRow, QueuedRecord } from './tables';

/** One batch on its way to the ledger. `db` is the pool: no transaction is open meanwhile. */
export interface Push {
  db: Queryable;
  ledger: Ledger;
  connection: ConnectionRow;
  batch: QueuedRecord[];
}

/** Both maps are keyed by record id. An invoice whose payment was refused is in both. */
export interface PushResult {
  externalIds: Map<string, string>;
  errors: Map<string, string>;
}

/** Moves the rejections among `results` into `errors`, and returns the other results. */
export function separateRejections<Saved extends object>(
  results: BatchResults<Saved>,
  errors: PushResult['errors'],
): Map<string, Saved> {
  const savedRecords = new Map<string, Saved>();
  for (const [id, result] of results) {
    if ('error' in result) errors.set(id, result.error);
    else savedRecords.set(id, result);
  }
  return savedRecords;
}

export function getExternalIds(remotes: Map<string, { externalId: string }>): Map<string, string> {
  return new Map([...remotes].map(([id, { externalId }]) => [id, externalId]));
}
