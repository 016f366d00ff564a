import { createHmac, timingSafeEqual } from 'node:crypto';

/** The first of `parts` names the purpose, so that a signature is valid for nothing else. */
export function createSignature(secret: string, parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function isValidSignature(
  secret: string,
  parts: (string | number)[],
  signature: string,
): boolean {
  const expected = Buffer.from(createSignature(secret, parts));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
