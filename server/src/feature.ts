import type { Change } from '@daycomb/core/records';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Router } from 'express';
import type { ServerContext } from './context';
import type { FrameHandler } from './realtime/socketServer';
import type { CommandRoute } from './sync/commandRoute';
import type { SyncedTable } from './sync/syncedTable';
import type { UserWrite, Write } from './sync/write';
import type { Task } from './tasks/task';

/** A column that holds media keys. A file that no such column references is an orphan. */
export interface MediaReference {
  column: AnyPgColumn;
  /** A subquery, correlated to the column's row, that selects the users who may fetch the file. */
  viewers: SQL;
}

/** What one directory under `src/` contributes to the server. */
export interface ServerFeature {
  syncedTables?: SyncedTable[];
  commands?: CommandRoute[];
  /** Socket frame handlers, keyed by the frame's `type`. */
  frameHandlers?: Record<string, FrameHandler>;
  mediaReferences?: MediaReference[];
  tasks?: Task<never>[];
  /** Adds routes that need an access token. */
  addRoutes?(router: Router, context: ServerContext): void;
  addPublicRoutes?(router: Router, context: ServerContext): void;
  /** This feature's part of `GET /capabilities`, which tells the app what is configured. */
  getCapabilities?(context: ServerContext): Record<string, boolean>;
  /** Runs once before the server listens, for example to subscribe to bus topics. */
  onStart?(context: ServerContext): void;
  /** Runs at shutdown, before the database pool is closed. */
  onStop?(context: ServerContext): Promise<void>;
  /** Runs inside every transaction, after `changes` were applied by any feature. */
  onChanges?(write: Write, changes: Change[]): Promise<void>;
  onAccountCreated?(write: UserWrite): Promise<void>;
  /** Runs before the user row is deleted and the foreign keys cascade. May throw a `Refusal`. */
  onAccountDeleting?(write: UserWrite): Promise<void>;
}
