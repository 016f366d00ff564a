import {
  attendeeKind,
  calendarMemberKind,
  handoverKind,
  preferenceKind,
  sharedCalendarKind,
} from '@daycomb/core/calendar';
import {
  createHandover,
  createSharedCalendar,
  deleteSharedCalendar,
  inviteAttendee,
  inviteCalendarMember,
  listHandoverEntries,
  removeAttendee,
  removeCalendarMember,
  renameSharedCalendar,
  setCalendarRole,
  setPreference,
  withdrawHandover,
} from '@daycomb/core/sharing';
import { OwnedCalendarsWarning } from '@/components/sharing/OwnedCalendarsWarning';
import { SharedCalendarsRow } from '@/components/sharing/SharedCalendarsRow';
import { combineUnsubscribes } from '@/services/emitter';
import type { AppFeature } from '@/stores/feature';
import { clearCards } from '@/stores/sharing/cards';
import { monitorHandovers } from '@/stores/sharing/handovers';
import { clearLinkPreviews } from '@/stores/sharing/linkPreviews';
import { BrowserScreen } from './BrowserScreen';
import { ChooseInvitationScreen } from './ChooseInvitationScreen';
import { HandoverScreen } from './HandoverScreen';
import { InvitationScreen } from './InvitationScreen';
import { PreferenceScreen } from './PreferenceScreen';
import { SharedCalendarEditorScreen } from './SharedCalendarEditorScreen';
import { SharedCalendarScreen } from './SharedCalendarScreen';
import { SharedCalendarsScreen } from './SharedCalendarsScreen';
import { ShareToChatScreen } from './ShareToChatScreen';

export const sharingFeature: AppFeature = {
  kinds: [sharedCalendarKind, calendarMemberKind, attendeeKind, preferenceKind, handoverKind],
  commands: [
    inviteAttendee,
    removeAttendee,
    createSharedCalendar,
    renameSharedCalendar,
    deleteSharedCalendar,
    inviteCalendarMember,
    setCalendarRole,
    removeCalendarMember,
    setPreference,
    createHandover,
    withdrawHandover,
  ],
  screens: {
    Browser: { Component: BrowserScreen },
    Invitation: { Component: InvitationScreen, path: 'invitations/:id' },
    ShareToChat: { Component: ShareToChatScreen, path: 'share/:type/:targetId' },
    ChooseInvitation: {
      Component: ChooseInvitationScreen,
      path: 'conversations/:conversationId/invite',
    },
    SharedCalendars: { Component: SharedCalendarsScreen },
    SharedCalendar: { Component: SharedCalendarScreen, path: 'calendars/:id' },
    SharedCalendarEditor: { Component: SharedCalendarEditorScreen },
    Preference: { Component: PreferenceScreen },
    Handover: { Component: HandoverScreen, path: 'handovers/:id' },
  },
  settingsRows: [{ order: 31, Component: SharedCalendarsRow }],
  accountDeletionCards: [{ order: 30, Component: OwnedCalendarsWarning }],
  listEntries: listHandoverEntries,
  onSessionStart: (session) =>
    combineUnsubscribes([monitorHandovers(session), clearCards, clearLinkPreviews]),
};
