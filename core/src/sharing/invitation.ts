import Joi from 'joi';
import { GRANTED_ROLES, type EventTiming, type GrantedRole } from '../calendar';
import type { MessageInvite } from '../chat';
import { idSchema } from '../validation';

export type InvitationType = MessageInvite['type'];

/** What a card shows of its target, to users who have not joined it too. */
export interface InvitationDetails {
  title: string;
  /** Of an event's next occurrence, or of a hand-over. */
  timing?: EventTiming;
  isRepeating?: boolean;
  locationName?: string | null;
  /** The users who have joined, including the owner. */
  participantCount?: number;
  /** The user who has taken a hand-over. */
  assigneeId?: string | null;
}

export type InvitationStatus = 'open' | 'sent' | 'joined' | 'declined' | 'taken' | 'unavailable';

/** A card as one user sees it. Its id is that of the message that carries it. */
export interface InvitationCard extends MessageInvite {
  id: string;
  conversationId: string;
  senderId: string;
  /** Set for a calendar. */
  role: GrantedRole | null;
  status: InvitationStatus;
  /** Null if `status` is `unavailable`. */
  details: InvitationDetails | null;
}

export interface InvitationFacts {
  isSender: boolean;
  hasJoined: boolean;
  hasDeclined: boolean;
  /** A hand-over has an assignee. */
  isTaken: boolean;
  /** The user was removed from the target after the card was sent, or its sender blocks them. */
  isExcluded: boolean;
}

/** The status of a card whose target exists, and whose sender may still invite to it. */
export function getInvitationStatus(facts: InvitationFacts): InvitationStatus {
  if (facts.isSender) return facts.isTaken ? 'taken' : 'sent';
  if (facts.hasJoined) return 'joined';
  if (facts.isExcluded) return 'unavailable';
  if (facts.isTaken) return 'taken';
  return facts.hasDeclined ? 'declined' : 'open';
}

export interface NewInvitation {
  conversationId: string;
  /** A hand-over's card is posted by `createHandover`. */
  type: Exclude<InvitationType, 'handover'>;
  targetId: string;
  role?: GrantedRole;
}

export const newInvitationSchema = Joi.object<NewInvitation>({
  conversationId: idSchema.required(),
  type: Joi.valid('event', 'calendar', 'group').required(),
  targetId: idSchema.required(),
  role: Joi.valid(...GRANTED_ROLES).when('type', {
    is: 'calendar',
    then: Joi.any().default('view'),
    otherwise: Joi.forbidden(),
  }),
});
