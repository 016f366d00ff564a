import {
  blockKind,
  contactKind,
  conversationKind,
  membershipKind,
  profileKind,
} from '@daycomb/core/chat';
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { defineSyncedTable } from '../sync/syncedTable';
import { blocks, contacts, conversationMembers, conversations } from './tables';

const VIEWING_STATUSES = sql`('pending', 'active', 'declined')`;

/** Core's `canReadMessages` as a SQL condition. */
export function isReader(type: SQLWrapper, status: SQLWrapper): SQL {
  return sql`(${status} = 'active' or (${type} = 'direct' and ${status} <> 'hidden'))`;
}

/** A subquery of the users who may read a conversation's messages. */
export function selectReaders(conversationId: SQLWrapper | string): SQL {
  return sql`
    select reader.user_id from conversation_members reader
    join conversations parent on parent.id = reader.conversation_id
    where reader.conversation_id = ${conversationId}
      and ${isReader(sql`parent.type`, sql`reader.status`)}`;
}

function selectMembers(condition: SQL): SQL {
  return sql`
    select member.user_id from conversation_members member
    where member.conversation_id = ${conversations.id} and (${condition})`;
}

function selectMemberIds(condition: SQL): SQL<string[]> {
  return sql`array(${selectMembers(condition)} order by member.joined_at, member.user_id)`;
}

export const profileColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
};

const selfAndContacts = sql`
  select ${users.id} union all select user_id from contacts where contact_user_id = ${users.id}`;

// A former member stays visible to a group, which still shows their messages.
const conversationPeers = sql`
  select viewer.user_id from conversation_members subject
  join conversation_members viewer using (conversation_id)
  where subject.user_id = ${users.id} and viewer.status in ${VIEWING_STATUSES}`;

/** Anyone can block, invite or open a chat with a stranger, so none of those discloses the photo. */
export const avatarViewers = sql`
  ${selfAndContacts} union all ${conversationPeers} and subject.status = 'active'`;

export const syncedProfiles = defineSyncedTable({
  kind: profileKind,
  table: users,
  fields: profileColumns,
  viewers: sql`
    ${selfAndContacts} union all ${conversationPeers}
    union all select user_id from blocks where blocked_user_id = ${users.id}`,
  restricted: { viewers: avatarViewers, replacement: { avatarKey: null } },
});

export const syncedContacts = defineSyncedTable({
  kind: contactKind,
  table: contacts,
  fields: getTableColumns(contacts),
  viewers: sql`select ${contacts.userId}`,
});

export const syncedBlocks = defineSyncedTable({
  kind: blockKind,
  table: blocks,
  fields: getTableColumns(blocks),
  viewers: sql`select ${blocks.userId}`,
});

export const syncedConversations = defineSyncedTable({
  kind: conversationKind,
  table: conversations,
  fields: {
    id: conversations.id,
    type: conversations.type,
    name: conversations.name,
    memberIds: selectMemberIds(sql`member.status = 'active' or ${conversations.type} = 'direct'`),
    adminIds: selectMemberIds(sql`member.status = 'active' and member.is_admin`),
    invitedIds: selectMemberIds(sql`member.status = 'pending' and ${conversations.type} = 'group'`),
    createdAt: conversations.createdAt,
  },
  viewers: selectMembers(sql`member.status in ${VIEWING_STATUSES}`),
});

export const syncedMemberships = defineSyncedTable({
  kind: membershipKind,
  table: conversationMembers,
  fields: {
    id: conversationMembers.id,
    conversationId: conversationMembers.conversationId,
    status: conversationMembers.status,
    isMuted: conversationMembers.isMuted,
    invitedById: conversationMembers.invitedById,
    joinedAt: conversationMembers.joinedAt,
  },
  viewers: sql`
    select ${conversationMembers.userId} where ${conversationMembers.status} in ${VIEWING_STATUSES}`,
});
