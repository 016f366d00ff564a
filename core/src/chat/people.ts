import Joi from 'joi';
import { createInputError } from '../errors';
import {
  createRecord,
  defineCommand,
  defineKind,
  deleteRecord,
  deriveId,
  type CommandContext,
  type RecordReader,
} from '../records';
import { idSchema } from '../validation';
import { findDirectConversation, getConversationLane } from './conversation';

/** What other users may know about an account. */
export interface Profile {
  id: string;
  handle: string | null;
  displayName: string;
  avatarKey: string | null;
}

/** One direction of a mutual contact. Each user sees only their own direction. */
export interface Contact {
  id: string;
  userId: string;
  contactUserId: string;
}

/** Visible only to `userId`. */
export interface Block {
  id: string;
  userId: string;
  blockedUserId: string;
}

export const profileKind = defineKind<Profile>('profile');
export const contactKind = defineKind<Contact>('contact');
export const blockKind = defineKind<Block>('block');

export const MIN_HANDLE_QUERY_LENGTH = 2;

/** Accepts a handle prefix as people type it: with a leading @, or in capitals. */
export function normalizeHandleQuery(query: string): string {
  return query.trim().replace(/^@/, '').toLowerCase();
}

export function getContactId(userId: string, contactUserId: string): string {
  return deriveId('contact', userId, contactUserId);
}

/** `records` must hold the contacts of one user only, as a device does. */
export function isContact(records: RecordReader, otherUserId: string): boolean {
  return records.listBy(contactKind, 'contactUserId', otherUserId).length > 0;
}

/** `records` must hold the blocks of one user only, as a device does. */
export function isBlocked(records: RecordReader, otherUserId: string | null | undefined): boolean {
  return !!otherUserId && records.listBy(blockKind, 'blockedUserId', otherUserId).length > 0;
}

const otherUserSchema = Joi.object<{ otherUserId: string }>({ otherUserId: idSchema.required() });

function findDirectLane({ otherUserId }: { otherUserId: string }, { records }: CommandContext) {
  const conversation = findDirectConversation(records, otherUserId);
  return conversation && getConversationLane(conversation);
}

export const blockUser = defineCommand({
  method: 'PUT',
  path: '/blocks/:otherUserId',
  getLane: findDirectLane,
  schema: otherUserSchema,
  getChanges({ otherUserId }, { userId, records }) {
    if (otherUserId === userId) {
      throw createInputError({ otherUserId: 'You cannot block yourself.' });
    }
    if (isBlocked(records, otherUserId)) return [];
    const id = deriveId('block', userId, otherUserId);
    return [createRecord(blockKind, { id, userId, blockedUserId: otherUserId })];
  },
});

export const unblockUser = defineCommand({
  method: 'DELETE',
  path: '/blocks/:otherUserId',
  getLane: findDirectLane,
  schema: otherUserSchema,
  getChanges: ({ otherUserId }, { records }) =>
    records
      .listBy(blockKind, 'blockedUserId', otherUserId)
      .map(({ id }) => deleteRecord(blockKind, id)),
});

export const removeContact = defineCommand({
  method: 'DELETE',
  path: '/contacts/:otherUserId',
  getLane: findDirectLane,
  schema: otherUserSchema,
  getChanges: ({ otherUserId }, { userId }) => [
    deleteRecord(contactKind, getContactId(userId, otherUserId)),
    deleteRecord(contactKind, getContactId(otherUserId, userId)),
  ],
});
