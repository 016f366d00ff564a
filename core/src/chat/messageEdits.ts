import { createConflictError, createForbiddenError } from '../errors';
import type { Instant } from '../time';
import { EMPTY_CONTENT, type Message } from './message';

export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;

export type MessageEdit =
  | { type: 'edit'; body: string }
  /** A null `emoji` removes the user's reaction. */
  | { type: 'react'; emoji: string | null }
  | { type: 'delete' };

/** The fields of a deleted message. Its row stays, so that `seq` has no gaps. */
export function getDeletedFields(now: Instant) {
  return { ...EMPTY_CONTENT, reactions: {}, editedAt: null, deletedAt: now };
}

/** Returns `message` after `edit` by `userId`, or throws a `Refusal`. */
export function applyMessageEdit(
  message: Message,
  edit: MessageEdit,
  userId: string,
  now: Instant,
): Message {
  if (edit.type !== 'react' && message.senderId !== userId) {
    throw createForbiddenError('You can change only your own messages.');
  }
  if (edit.type === 'delete') return { ...message, ...getDeletedFields(message.deletedAt ?? now) };
  if (message.deletedAt) throw createConflictError('This message was deleted.');

  if (edit.type === 'edit') {
    if (message.kind !== 'text') throw createConflictError('Only text can be edited.');
    return { ...message, body: edit.body, editedAt: now };
  }
  const reactions = Object.entries(message.reactions).filter(([id]) => id !== userId);
  if (edit.emoji) reactions.push([userId, edit.emoji]);
  return { ...message, reactions: Object.fromEntries(reactions) };
}
