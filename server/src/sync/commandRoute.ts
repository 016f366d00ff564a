import { createInputError } from '@daycomb/core/errors';
import { FEED_POSITION_HEADER, type Change, type Command } from '@daycomb/core/records';
import { validateInput } from '@daycomb/core/validation';
import { eq } from 'drizzle-orm';
import type { Request, Response, Router } from 'express';
import type Joi from 'joi';
import type { ServerContext } from '../context';
import { readVisibleRecords } from './readRecords';
import { runUserWrite, type Idempotency } from './runWrite';
import type { UserWrite } from './write';

const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

export type CommandRoute = (router: Router, context: ServerContext) => void;

interface CommandHooks<Input> {
  /** Loads every record that `getChanges` reads, and checks that the user may make the write. */
  prepare?(write: UserWrite, input: Input): Promise<unknown>;
  /** Server-only effects, after the changes are applied. */
  finish?(write: UserWrite, input: Input): Promise<unknown>;
}

/** Validates the JSON body merged with the path parameters. */
export function readInput<Input>(request: Request, schema: Joi.Schema<Input>): Input {
  return validateInput(schema, { ...request.body, ...request.params });
}

export function readIdempotency(request: Request): Idempotency | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    const message = `Idempotency-Key can be at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`;
    throw createInputError({ 'Idempotency-Key': message });
  }
  return { key, route: `${request.method} ${request.path}` };
}

/** Runs `work` as the caller's idempotent write, and responds with its result. */
export async function respondWithWrite(
  context: ServerContext,
  response: Response,
  work: (write: UserWrite) => Promise<unknown>,
): Promise<void> {
  const idempotency = readIdempotency(response.req);
  const { userId } = response.locals;
  const { result, feedPosition } = await runUserWrite(context, userId, work, idempotency);
  response.set(FEED_POSITION_HEADER, String(feedPosition)).json(result ?? {});
}

async function getChangedRecord(write: UserWrite, change: Change) {
  const syncedTable = write.context.tables.getByKind(change.kind);
  if (!syncedTable.restricted) return write.records.get(syncedTable.kind, change.id);

  const where = eq(syncedTable.table.id, change.id);
  const [record] = await readVisibleRecords(write.db, syncedTable, write.userId, where);
  return record;
}

export function serveCommand<Input extends object, Defaulted extends keyof Input>(
  command: Command<Input, Defaulted>,
  { prepare, finish }: CommandHooks<NoInfer<Input>> = {},
): CommandRoute {
  const method = command.method.toLowerCase() as Lowercase<Command['method']>;
  return (router, context) => {
    router[method](command.path, (request, response) => {
      const input = readInput(request, command.schema);
      return respondWithWrite(context, response, async (write) => {
        await prepare?.(write, input);
        const [firstChange] = await write.applyCommand(command, input);
        await finish?.(write, input);
        return firstChange && getChangedRecord(write, firstChange);
      });
    });
  };
}
