import { assertGroupAdmin, MAX_GROUP_SIZE, type Conversation } from '@daycomb/core/chat';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
} from '@daycomb/core/errors';
import { assertWithinLimit, getActivePlan, PLAN_LIMITS } from '@daycomb/core/plans';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { UserWrite, Write } from '../sync/write';
import { assertCanInvite } from './contacts';
import { isMember, lockConversation, lockFacts, markMembersChanged } from './facts';
import { syncedConversations } from './synced';
import { conversationMembers, conversations } from './tables';

interface NewMember {
  userId: string;
  status: 'active' | 'pending';
}

/** Locks a conversation that the user may see, and loads it. */
export async function loadConversation(write: UserWrite, id: string): Promise<Conversation> {
  await lockConversation(write, id);
  return write.load(syncedConversations, id);
}

async function loadAdministeredGroup(write: UserWrite, id: string): Promise<Conversation> {
  const group = await loadConversation(write, id);
  assertGroupAdmin(group, write.userId);
  return group;
}

async function assertGroupSize(write: UserWrite, groupId: string, memberCount: number) {
  const [creator] = await write.db
    .select({ id: users.id, plan: users.plan, planExpiresAt: users.planExpiresAt })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.creatorId))
    .where(eq(conversations.id, groupId));
  const plan = creator ? getActivePlan(creator, write.now) : 'free';
  // Only the creator's upgrade raises the limit, so nobody else is sent to Plans.
  if (creator?.id === write.userId) assertWithinLimit(plan, 'groupMembers', memberCount);
  const limit = Math.min(PLAN_LIMITS[plan].groupMembers, MAX_GROUP_SIZE);
  if (memberCount > limit) {
    throw createForbiddenError(`This group can have up to ${limit} people.`, 'group_full');
  }
}

async function upsertMembers(write: UserWrite, groupId: string, newMembers: NewMember[]) {
  const { type, members, lastSeq } = await lockFacts(write, groupId);
  if (type !== 'group') throw createNotFoundError();
  const addedMembers = newMembers.filter(
    (added) => !members.some((old) => old.userId === added.userId),
  );
  if (addedMembers.length > 0) {
    await assertGroupSize(write, groupId, members.length + addedMembers.length);
  }
  for (const { userId, status } of newMembers) {
    const fields = { status, joinedAt: write.now, invitedById: write.userId };
    await write.db
      .insert(conversationMembers)
      .values({ ...fields, conversationId: groupId, userId, readSeq: lastSeq })
      .onConflictDoUpdate({
        target: [conversationMembers.conversationId, conversationMembers.userId],
        set: fields,
      });
  }
  await markMembersChanged(write, groupId);
}

/** Adds the admin's contacts among `userIds`, and invites the others. */
export async function addGroupMembers(write: UserWrite, groupId: string, userIds: string[]) {
  const { memberIds, invitedIds } = await loadAdministeredGroup(write, groupId);
  const newMembers: NewMember[] = [];
  for (const userId of userIds) {
    if (memberIds.includes(userId) || invitedIds.includes(userId)) continue;
    const { areContacts } = await assertCanInvite(write.db, write.userId, userId);
    newMembers.push({ userId, status: areContacts ? 'active' : 'pending' });
  }
  await upsertMembers(write, groupId, newMembers);
}

/** Makes the user an active member. The caller has checked their invitation. */
export async function joinGroup(write: UserWrite, groupId: string): Promise<void> {
  await lockConversation(write, groupId);
  const group = await write.find(syncedConversations, groupId);
  if (group?.memberIds.includes(write.userId)) return;
  await upsertMembers(write, groupId, [{ userId: write.userId, status: 'active' }]);
}

export async function createGroup(
  write: UserWrite,
  id: string,
  name: string | null,
  memberIds: string[],
): Promise<string> {
  const { db, userId, now } = write;
  await db
    .insert(conversations)
    .values({ id, type: 'group', name, creatorId: userId, createdAt: now });
  await db
    .insert(conversationMembers)
    .values({ conversationId: id, userId, status: 'active', isAdmin: true, joinedAt: now });
  await addGroupMembers(write, id, memberIds);
  return id;
}

/**
 * Ends a membership. The longest-standing member takes over from the last admin, and a group
 * without active members is deleted. The conversation must be locked.
 */
export async function endMembership(write: Write, groupId: string, userId: string): Promise<void> {
  const { db } = write;
  await db
    .update(conversationMembers)
    .set({ status: 'left', isAdmin: false })
    .where(isMember(groupId, userId));
  await markMembersChanged(write, groupId);

  const isGroup = eq(conversations.id, groupId);
  const [group] = await write.loadWhere(syncedConversations, isGroup);
  const adminId = group?.adminIds[0] ?? group?.memberIds[0];
  if (!adminId) {
    await write.stamps.markTree(conversations, [groupId]);
    await db.delete(conversations).where(isGroup);
    return;
  }
  await db.update(conversationMembers).set({ isAdmin: true }).where(isMember(groupId, adminId));
  await db
    .update(conversations)
    .set({ creatorId: adminId })
    .where(and(isGroup, eq(conversations.creatorId, userId)));
}

export async function removeGroupMember(write: UserWrite, groupId: string, userId: string) {
  await loadAdministeredGroup(write, groupId);
  await write.db
    .update(conversationMembers)
    .set({ removedAt: write.now })
    .where(isMember(groupId, userId));
  await endMembership(write, groupId, userId);
}

export async function setGroupAdmin(
  write: UserWrite,
  groupId: string,
  userId: string,
  isAdmin: boolean,
): Promise<void> {
  const { memberIds, adminIds } = await loadAdministeredGroup(write, groupId);
  if (!memberIds.includes(userId)) throw createNotFoundError('This person is not in the group.');
  if (!isAdmin && adminIds.every((id) => id === userId)) {
    throw createConflictError('A group needs at least one admin.');
  }
  await write.db.update(conversationMembers).set({ isAdmin }).where(isMember(groupId, userId));
  await markMembersChanged(write, groupId);
}
