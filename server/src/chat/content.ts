import { getAspectRatio, type NewMessage } from '@daycomb/core/chat';
import { requireMedia } from '../media/access';
import type { UserWrite } from '../sync/write';

/** Checks the sender's right to what a message references, and fills in what the server knows. */
export async function verifyContent(write: UserWrite, input: NewMessage): Promise<NewMessage> {
  if (!input.attachmentKey) return input;
  const file = await requireMedia(
    write,
    input.attachmentKey,
    input.kind === 'image' ? 'image' : 'file',
  );
  return { ...input, sizeBytes: file.sizeBytes, aspectRatio: getAspectRatio(file) };
}
