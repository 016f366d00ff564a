import { createInputError, Refusal } from '@daycomb/core/errors';

export function createFileError(message: string): Refusal {
  return createInputError({ file: message });
}

export function createTooLargeError(
  message = 'A file can be up to 25 MB, packed or unpacked.',
): Refusal {
  return new Refusal(413, 'too_large', message);
}
