import {
  blockKind,
  contactKind,
  conversationKind,
  EMPTY_CONTENT,
  getContactId,
  membershipKind,
  profileKind,
} from '@daycomb/core/chat';
import { FRIEND, getId, NOW, USER } from './fixtures';

const conversationId = getId('group');

export const MESSAGES = [
  { kind: 'text', body: 'Seeds are in', reactions: { [USER.id]: '👍' } },
  { kind: 'text', body: 'See https://seeds.example.test', replyToSeq: 1, senderId: USER.id },
  { kind: 'image', attachmentKey: getId('image'), aspectRatio: 1.5 },
  { kind: 'file', attachmentKey: getId('file'), fileName: 'Rota.pdf', sizeBytes: 52_000 },
  { kind: 'invite', body: 'Harvest supper', invite: { type: 'event', targetId: getId('supper') } },
].map((content, index) => ({
  ...EMPTY_CONTENT,
  id: getId(`message ${index}`),
  clientId: getId(`client id ${index}`),
  conversationId,
  seq: index + 1,
  rev: index + 1,
  senderId: FRIEND.id,
  reactions: {},
  sentAt: NOW,
  editedAt: null,
  deletedAt: null,
  ...content,
}));

export const INVITE_MESSAGE = MESSAGES.find(({ kind }) => kind === 'invite');

export function addChatRecords(feed) {
  const blockedUser = { id: getId('blocked user'), handle: 'cold', displayName: 'Cold Caller' };
  for (const { id, handle, displayName } of [USER, FRIEND, blockedUser]) {
    feed.addRecord(profileKind, { id, handle, displayName, avatarKey: null });
  }
  feed.addRecord(blockKind, { id: getId('block'), userId: USER.id, blockedUserId: blockedUser.id });
  feed.addRecord(contactKind, {
    id: getContactId(USER.id, FRIEND.id),
    userId: USER.id,
    contactUserId: FRIEND.id,
  });
  feed.addRecord(conversationKind, {
    id: conversationId,
    type: 'group',
    name: 'Allotment',
    memberIds: [USER.id, FRIEND.id],
    adminIds: [USER.id],
    invitedIds: [],
    createdAt: NOW,
  });
  feed.addRecord(membershipKind, {
    id: getId('membership'),
    conversationId,
    status: 'active',
    isMuted: false,
    invitedById: null,
    joinedAt: NOW,
  });
}
