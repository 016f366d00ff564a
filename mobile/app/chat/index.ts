import { updateAvatar } from '@daycomb/core/accounts';
import {
  acceptConversation,
  blockKind,
  blockUser,
  contactKind,
  conversationKind,
  declineConversation,
  leaveGroup,
  membershipKind,
  muteConversation,
  profileKind,
  removeContact,
  renameGroup,
  unblockUser,
} from '@daycomb/core/chat';
import { SettingsRows } from '@/components/chat/SettingsRows';
import { useChatBadgeCount } from '@/stores/chat/conversations';
import { getChatEngine } from '@/stores/chat/engine';
import { startChat } from '@/stores/chat/lifecycle';
import type { AppFeature } from '@/stores/feature';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ChatsScreen } from './ChatsScreen';
import { ContactsScreen } from './ContactsScreen';
import { ConversationDetailsScreen } from './ConversationDetailsScreen';
import { ConversationScreen } from './ConversationScreen';
import { GroupMembersScreen } from './GroupMembersScreen';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';
import { PrivacySettingsScreen } from './PrivacySettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { RenameGroupScreen } from './RenameGroupScreen';
import { ReportConversationScreen } from './ReportConversationScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    /** `seq` is the message to open at. A link gives it as a string. */
    Conversation: { id: string; seq?: number | string };
    ConversationDetails: { id: string };
    GroupMembers: { id: string };
    RenameGroup: { id: string };
    ReportConversation: { conversationId: string; messageId?: string };
    NewChat: undefined;
    NewGroup: undefined;
    Profile: undefined;
    PrivacySettings: undefined;
    Contacts: undefined;
    BlockedPeople: undefined;
  }
}

export const chatFeature: AppFeature = {
  kinds: [profileKind, contactKind, blockKind, conversationKind, membershipKind],
  commands: [
    acceptConversation,
    declineConversation,
    leaveGroup,
    muteConversation,
    renameGroup,
    blockUser,
    unblockUser,
    removeContact,
    updateAvatar,
  ],
  tab: { name: 'Chats', icon: 'chat', Component: ChatsScreen, useBadgeCount: useChatBadgeCount },
  screens: {
    Conversation: { Component: ConversationScreen, path: 'conversations/:id' },
    ConversationDetails: { Component: ConversationDetailsScreen },
    GroupMembers: { Component: GroupMembersScreen },
    RenameGroup: { Component: RenameGroupScreen },
    ReportConversation: { Component: ReportConversationScreen },
    NewChat: { Component: NewChatScreen },
    NewGroup: { Component: NewGroupScreen },
    Profile: { Component: ProfileScreen },
    PrivacySettings: { Component: PrivacySettingsScreen },
    Contacts: { Component: ContactsScreen },
    BlockedPeople: { Component: BlockedPeopleScreen },
  },
  settingsRows: [{ order: 0, Component: SettingsRows }],
  onSessionStart: startChat,
  onBackgroundRun: () => getChatEngine().refresh(),
};
