import { userKind } from '@daycomb/core/accounts';
import { users } from '../accounts/tables';
import type { ServerFeature } from '../feature';
import { removeUserFromChats } from './accountDeletion';
import { chatCommands } from './commands';
import { subscribeToChatTopics } from './delivery';
import { invalidateDirectFacts } from './facts';
import { chatFrameHandlers } from './frames';
import { mailReportTask } from './reports';
import { addChatRoutes } from './routes';
import {
  avatarViewers,
  selectReaders,
  syncedBlocks,
  syncedContacts,
  syncedConversations,
  syncedMemberships,
  syncedProfiles,
} from './synced';
import { messages } from './tables';

export const chatFeature: ServerFeature = {
  syncedTables: [
    syncedProfiles,
    syncedContacts,
    syncedBlocks,
    syncedConversations,
    syncedMemberships,
  ],
  commands: chatCommands,
  frameHandlers: chatFrameHandlers,
  mediaReferences: [
    { column: users.avatarKey, viewers: avatarViewers },
    { column: messages.attachmentKey, viewers: selectReaders(messages.conversationId) },
  ],
  tasks: [mailReportTask],
  addRoutes: addChatRoutes,
  onStart: subscribeToChatTopics,
  onAccountDeleting: removeUserFromChats,

  async onChanges(write, changes) {
    for (const change of changes) {
      const isUserUpdate = change.kind === userKind.name && change.type === 'update';
      if (isUserUpdate && 'messagePolicy' in change.fields) {
        await invalidateDirectFacts(write, change.id);
      }
    }
  },
};
