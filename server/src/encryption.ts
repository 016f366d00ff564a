import { hkdfSync } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';

const KEY_BYTE_COUNT = 32;

function deriveKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'encryption at rest', KEY_BYTE_COUNT));
}

/** Returns a JWE bound to `rowId`, so that it cannot be decrypted as another row's value. */
export function encryptValue(secret: string, rowId: string, value: unknown): Promise<string> {
  return new EncryptJWT({ value })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setSubject(rowId)
    .encrypt(deriveKey(secret));
}

export async function decryptValue<Value>(
  secret: string,
  rowId: string,
  ciphertext: string,
): Promise<Value> {
  const { payload } = await jwtDecrypt<{ value: Value }>(ciphertext, deriveKey(secret), {
    subject: rowId,
  });
  return payload.value;
}
