import type Joi from 'joi';
import type { Change } from './change';
import type { RecordReader } from './reader';

export interface CommandContext {
  userId: string;
  /** ISO instant: the time of the tap on a device, the time of arrival on the server. */
  now: string;
  records: RecordReader;
}

/**
 * A write that works offline. The device overlays the result of `getChanges` on its records and
 * queues the request; the server calls the same function and stores the result.
 *
 * `Defaulted` names the fields of `Input` that `schema` fills in when a caller leaves them out.
 */
export interface Command<Input extends object = object, Defaulted extends keyof Input = never> {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path. Each `:parameter` is the input field of that name; the rest is the body. */
  path: string;
  schema: Joi.ObjectSchema<Input>;
  /**
   * The outbox lane, if not the default one. A command that waits for an upload has its own, to delay
   * no other write; one that decides whether a message may be sent shares that message's lane.
   */
  getLane?(input: Input, context: CommandContext): string | undefined;
  /** Pure. Throws a `Refusal` if a rule forbids the write. The first change is the response. */
  getChanges(input: Input, context: CommandContext): Change[];
  /** Never set: carries `Defaulted` to `CommandInput`. */
  defaultedField?: Defaulted;
}

/** What a caller passes for a command, before validation applies the defaults. */
export type CommandInput<Input, Defaulted extends keyof Input> = Omit<Input, Defaulted> &
  Partial<Pick<Input, Defaulted>>;

/** A command in a list of commands with different inputs. */
export type AnyCommand = Omit<Command<never>, 'schema' | 'defaultedField'> & {
  schema: Joi.ObjectSchema;
};

export function defineCommand<Input extends object, Defaulted extends keyof Input = never>(
  command: Command<Input, Defaulted>,
): Command<Input, Defaulted> {
  return command;
}

/** Identifies a command in the stored outbox, such as `PATCH /events/:id`. */
export function getCommandName(command: Pick<AnyCommand, 'method' | 'path'>): string {
  return `${command.method} ${command.path}`;
}
