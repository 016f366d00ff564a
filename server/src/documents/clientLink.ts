import type { Settings } from '../settings';
import { createSignature, isValidSignature } from '../signing';

const SIGNATURE_PURPOSE = 'document-link';

export const CLIENT_LINK_ROUTE = '/view/:id/:signature';

/** The page at which a client, who has no account, reads a sent document. */
export function createClientLink({ publicUrl, secret }: Settings, documentId: string): string {
  return `${publicUrl}/view/${documentId}/${createSignature(secret, [SIGNATURE_PURPOSE, documentId])}`;
}

export function isValidClientLink({ secret }: Settings, documentId: string, signature: string) {
  return isValidSignature(secret, [SIGNATURE_PURPOSE, documentId], signature);
}
