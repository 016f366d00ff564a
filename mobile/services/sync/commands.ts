import { Refusal } from '@daycomb/core/errors';
import type { AnyCommand } from '@daycomb/core/records';
import type { ApiClient } from '../api/apiClient';
import type { ApiResponse } from '../api/http';
import type { OutboxSender } from './outboxEntry';

export const COMMAND_TRANSPORT = 'command';
export const DEFAULT_COMMAND_LANE = 'command';

/** Holds the whole request, so that it can be sent even by a version that lacks the command. */
export interface CommandPayload extends Pick<AnyCommand, 'method' | 'path'> {
  input: object;
}

/** Moves each input field that the path names into the path, and sends the rest as the body. */
export function sendCommand<Body>(
  api: ApiClient,
  { method, path, input }: CommandPayload,
  idempotencyKey: string,
): Promise<ApiResponse<Body>> {
  const bodyFields = new Map(Object.entries(input));
  const filledPath = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = bodyFields.get(name);
    bodyFields.delete(name);
    return encodeURIComponent(value);
  });
  return api.request(method, filledPath, Object.fromEntries(bodyFields), idempotencyKey);
}

export function createCommandSender(api: ApiClient): OutboxSender<CommandPayload> {
  return async ({ id, payload }) => {
    try {
      return (await sendCommand(api, payload, id)).feedPosition;
    } catch (error) {
      const isAlreadyDeleted =
        payload.method === 'DELETE' && error instanceof Refusal && error.status === 404;
      if (isAlreadyDeleted) return 0;
      throw error;
    }
  };
}
