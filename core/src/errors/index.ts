export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;

/** Maps a field path, such as `lines.0.qty`, to the message shown beside that field. */
export type FieldErrors = Record<string, string>;

/** The `error` property of an HTTP error response or a socket frame. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldErrors;
}

/** An expected failure. `message` is shown to the user, so it is written in their words. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.name = 'Refusal';
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function createInputError(fields: FieldErrors): Refusal {
  return new Refusal(400, 'invalid_input', Object.values(fields).join(' '), fields);
}

export function createForbiddenError(message: string, code = 'forbidden'): Refusal {
  return new Refusal(403, code, message);
}

export function createNotFoundError(message = 'This is no longer available.'): Refusal {
  return new Refusal(404, 'not_found', message);
}

export function createConflictError(message: string, code = 'conflict'): Refusal {
  return new Refusal(409, code, message);
}
