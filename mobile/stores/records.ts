import { userKind, type User } from '@daycomb/core/accounts';
import {
  requireRecord,
  type Command,
  type CommandInput,
  type RecordKind,
  type RecordReader,
  type SyncedRecord,
} from '@daycomb/core/records';
import { validateInput } from '@daycomb/core/validation';
import { useMemo, useSyncExternalStore } from 'react';
import type { ApiClient } from '@/services/api/apiClient';
import { ConnectionError, type ApiResponse } from '@/services/api/http';
import { DEFAULT_COMMAND_LANE, sendCommand } from '@/services/sync/commands';
import type { OutboxEntry } from '@/services/sync/outboxEntry';
import { reportError } from './feedback';
import { useFocusedStore } from './focusedStore';
import { createId } from './runtime';
import { getSession } from './session';

/**
 * Derives a value from the local records, and renders again when what `select` read changes.
 * A stable `select` (a module function, or `useCallback`) also skips the work on other renders.
 */
export function useRecords<Result>(select: (records: RecordReader) => Result): Result {
  const { records } = getSession().sync;
  const getResult = useMemo(() => records.createQuery(select), [records, select]);
  return useFocusedStore(records.changed, getResult);
}

export function useRecord<Item extends SyncedRecord>(
  kind: RecordKind<Item>,
  id: string | null | undefined,
): Item | undefined {
  return useRecords((records) => (id ? records.get(kind, id) : undefined));
}

function selectUser(records: RecordReader): User {
  return requireRecord(records, userKind, getSession().userId);
}

export function useUser(): User {
  return useRecords(selectUser);
}

export function useOutboxEntries(): readonly OutboxEntry[] {
  const { outbox } = getSession().sync;
  return useSyncExternalStore(outbox.changed.subscribe, () => outbox.entries);
}

/** For code outside components. */
export function getRecords(): RecordReader {
  return getSession().sync.records.reader;
}

export function getUser(): User {
  return selectUser(getRecords());
}

/** Applies a write on the device at once, and queues it. Throws a `Refusal` if it is not allowed. */
export function runCommand<Input extends object, Defaulted extends keyof Input>(
  command: Command<Input, Defaulted>,
  input: NoInfer<CommandInput<Input, Defaulted>>,
): void {
  getSession().sync.runCommand(command, input);
}

/** Sends a request after the queued commands, which it may depend on, and pulls its result. */
async function sendAfterQueue<Body>(
  send: (api: ApiClient) => Promise<ApiResponse<Body>>,
): Promise<Body> {
  const { api, sync } = getSession();
  if (!(await sync.outbox.flushLane(DEFAULT_COMMAND_LANE))) {
    throw new ConnectionError('Queued commands could not be sent');
  }
  const { body } = await send(api);
  // The write has succeeded, so a failed pull is retried rather than thrown.
  await sync.pull().catch(reportError);
  return body;
}

/** Sends a command whose result only the server can decide, and pulls that result. */
export async function runCommandOnline<Input extends object, Defaulted extends keyof Input>(
  { method, path, schema }: Command<Input, Defaulted>,
  input: NoInfer<CommandInput<Input, Defaulted>>,
): Promise<void> {
  const payload = { method, path, input: validateInput(schema, input) };
  await sendAfterQueue((api) => sendCommand(api, payload, createId()));
}

/** Sends an online-only write, and pulls its result. Reuse `idempotencyKey` for a retry. */
export function writeOnline<Body>(
  method: Command['method'],
  path: string,
  body?: unknown,
  idempotencyKey = createId(),
): Promise<Body> {
  return sendAfterQueue((api) => api.request<Body>(method, path, body, idempotencyKey));
}
