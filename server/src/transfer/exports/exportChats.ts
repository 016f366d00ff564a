import { getPeerId, type Conversation, type Message, type Profile } from '@daycomb/core/chat';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { readMessagePage } from '../../chat/history';
import {
  selectReaders,
  syncedBlocks,
  syncedContacts,
  syncedConversations,
  syncedProfiles,
} from '../../chat/synced';
import { blocks, contacts, conversationMembers, conversations, messages } from '../../chat/tables';
import { isAnyOf } from '../../db/columns';
import { includesUser } from '../../sync/syncedTable';
import type { AccountReader } from './accountReader';
import type { ArchiveDirectory } from './archive';

const MESSAGE_PAGE_SIZE = 500;
const DELETED_ACCOUNT_NAME = 'Deleted account';

function readProfiles(reader: AccountReader, userIds: string[]): Promise<Profile[]> {
  return reader.readAll(syncedProfiles, isAnyOf(users.id, userIds), users.displayName);
}

async function* readMessagePages(
  reader: AccountReader,
  id: string,
): AsyncGenerator<(Message & { sender?: Profile })[]> {
  for (let after = 0, hasMore = true; hasMore; after += MESSAGE_PAGE_SIZE) {
    const query = { id, after, limit: MESSAGE_PAGE_SIZE };
    const page = await readMessagePage(reader.context.db, reader.userId, query);
    const senderIds = new Set(page.messages.flatMap(({ senderId }) => senderId ?? []));
    const senders = await readProfiles(reader, [...senderIds]);
    yield page.messages.map((message) => ({
      ...message,
      sender: senders.find((sender) => sender.id === message.senderId),
    }));
    hasMore = page.more;
  }
}

async function getConversationName(reader: AccountReader, conversation: Conversation) {
  const peerId = getPeerId(conversation, reader.userId);
  const [peer] = peerId ? await readProfiles(reader, [peerId]) : [];
  return conversation.name ?? peer?.displayName ?? DELETED_ACCOUNT_NAME;
}

/** Returns the path of each attachment, relative to `directory`, by message id. */
async function exportAttachments(reader: AccountReader, directory: ArchiveDirectory, id: string) {
  const attachments = await reader.context.db
    .select({ messageId: messages.id, key: messages.attachmentKey, name: messages.fileName })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, id),
        isNotNull(messages.attachmentKey),
        includesUser(selectReaders(id), reader.userId),
      ),
    )
    .orderBy(messages.seq);

  const filesDirectory = directory.addDirectory('files');
  const pathsByMessageId = new Map<string, string>();
  for (const { messageId, key, name } of attachments) {
    const fileName = await reader.copyMedia(filesDirectory, name ?? 'Photo', key);
    if (fileName) pathsByMessageId.set(messageId, `files/${fileName}`);
  }
  return pathsByMessageId;
}

async function exportPeople(reader: AccountReader, root: ArchiveDirectory) {
  const ownContacts = await reader.readAll(syncedContacts, eq(contacts.userId, reader.userId));
  const ownBlocks = await reader.readAll(syncedBlocks, eq(blocks.userId, reader.userId));
  const blockedIds = new Set(ownBlocks.map((block) => block.blockedUserId));
  const userIds = [...ownContacts.map((contact) => contact.contactUserId), ...blockedIds];
  await root.addCsv('contacts.csv', [await readProfiles(reader, userIds)], {
    Name: (profile) => profile.displayName,
    Handle: (profile) => profile.handle,
    Blocked: (profile) => blockedIds.has(profile.id),
  });
}

export async function exportChats(reader: AccountReader, root: ArchiveDirectory): Promise<void> {
  await exportPeople(reader, root);

  const joinedIds = reader.context.db
    .select({ id: conversationMembers.conversationId })
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, reader.userId));
  // Someone invited to a group sees its record, but not its messages.
  const isReadable = includesUser(selectReaders(conversations.id), reader.userId);
  const where = and(inArray(conversations.id, joinedIds), isReadable);

  const chatsDirectory = root.addDirectory('chats');
  for (const chat of await reader.readAll(syncedConversations, where, conversations.createdAt)) {
    const directory = chatsDirectory.addDirectory(await getConversationName(reader, chat));
    const attachmentPaths = await exportAttachments(reader, directory, chat.id);
    await directory.addCsv('messages.csv', readMessagePages(reader, chat.id), {
      Number: (message) => message.seq,
      Sent: (message) => message.sentAt,
      From: (message) => message.sender?.displayName ?? DELETED_ACCOUNT_NAME,
      Handle: (message) => message.sender?.handle,
      Kind: (message) => message.kind,
      Text: (message) => message.body,
      File: (message) => attachmentPaths.get(message.id),
      'Reply to': (message) => message.replyToSeq,
      Reactions: (message) => Object.values(message.reactions).join(' '),
      Edited: (message) => message.editedAt,
      Deleted: (message) => message.deletedAt,
    });
  }
}
