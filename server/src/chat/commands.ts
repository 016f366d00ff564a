import {
  acceptConversation,
  blockUser,
  conversationKind,
  declineConversation,
  findMembership,
  getPeerId,
  leaveGroup,
  muteConversation,
  removeContact,
  renameGroup,
  unblockUser,
} from '@daycomb/core/chat';
import { requireRecord } from '@daycomb/core/records';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { makeContacts } from './contacts';
import { invalidateDirectFacts, isMember, markMembersChanged } from './facts';
import { endMembership, loadConversation } from './groups';
import { syncedBlocks, syncedMemberships } from './synced';
import { blocks } from './tables';

type ConversationInput = { id: string };
type OtherUserInput = { otherUserId: string };

async function loadMembership(write: UserWrite, { id }: ConversationInput) {
  const conversation = await loadConversation(write, id);
  await write.loadWhere(syncedMemberships, isMember(id, write.userId));
  return conversation;
}

/** The sender of a request is already active, so their own call makes no contact. */
async function prepareAcceptance(write: UserWrite, input: ConversationInput) {
  const peerId = getPeerId(await loadMembership(write, input), write.userId);
  const isAnsweringRequest = findMembership(write.records, input.id)?.status !== 'active';
  if (peerId && isAnsweringRequest) await makeContacts(write, write.userId, peerId);
}

function finishDeparture(write: UserWrite, { id }: ConversationInput) {
  return requireRecord(write.records, conversationKind, id).type === 'group'
    ? endMembership(write, id, write.userId)
    : markMembersChanged(write, id);
}

function loadBlock(write: UserWrite, { otherUserId }: OtherUserInput) {
  const where = and(eq(blocks.userId, write.userId), eq(blocks.blockedUserId, otherUserId));
  return write.loadWhere(syncedBlocks, where);
}

function finishRelationshipChange(write: UserWrite, { otherUserId }: OtherUserInput) {
  write.stamps.mark(users, [write.userId, otherUserId]);
  return invalidateDirectFacts(write, write.userId);
}

export const chatCommands = [
  serveCommand(renameGroup, { prepare: loadMembership }),
  serveCommand(muteConversation, { prepare: loadMembership }),
  serveCommand(acceptConversation, {
    prepare: prepareAcceptance,
    finish: (write, { id }) => markMembersChanged(write, id),
  }),
  serveCommand(declineConversation, { prepare: loadMembership, finish: finishDeparture }),
  serveCommand(leaveGroup, { prepare: loadMembership, finish: finishDeparture }),
  serveCommand(blockUser, { prepare: loadBlock, finish: finishRelationshipChange }),
  serveCommand(unblockUser, { prepare: loadBlock, finish: finishRelationshipChange }),
  serveCommand(removeContact, { finish: finishRelationshipChange }),
];
