import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f1c2a54-93d7-4b0e-8a35-d4c7e1b9f062';

/** Derives an id from a natural key, so that every device and the server arrive at the same one. */
export function deriveId(...keyParts: string[]): string {
  return createNameBasedUuid(JSON.stringify(keyParts), ID_NAMESPACE);
}
