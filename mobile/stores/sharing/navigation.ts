import type { InvitationType } from '@daycomb/core/sharing';
import type { LocalDateTime } from '@daycomb/core/time';

export interface ShareTarget {
  type: InvitationType;
  /** For a hand-over, the id of its event. */
  targetId: string;
  /** The original local start of the occurrence to hand over. */
  occurrence?: LocalDateTime;
}

export interface PreferenceTarget {
  targetId: string;
  /** The calendar whose preference applies until the target has its own. */
  calendarId?: string | null;
}

declare module '@/stores/navigation' {
  interface ScreenParams {
    Browser: { url: string };
    Invitation: { id: string };
    ShareToChat: ShareTarget;
    ChooseInvitation: { conversationId: string };
    SharedCalendars: undefined;
    SharedCalendar: { id: string };
    SharedCalendarEditor: { id: string } | undefined;
    Preference: PreferenceTarget;
    Handover: { id: string };
  }
}
