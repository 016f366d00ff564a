import type { GrantedRole } from '@daycomb/core/calendar';
import type { MessageInvite } from '@daycomb/core/chat';
import { createConflictError, createNotFoundError } from '@daycomb/core/errors';
import { getInvitationStatus, type InvitationCard } from '@daycomb/core/sharing';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { readRelationship } from '../chat/contacts';
import { postMessage } from '../chat/postMessage';
import { selectReaders } from '../chat/synced';
import { messages } from '../chat/tables';
import { includesUser } from '../sync/syncedTable';
import type { UserWrite } from '../sync/write';
import { lockRow } from './access';
import { signalCardChanges } from './cardSignals';
import { invitationDeclines, invitations, invitationSplits } from './tables';
import { TARGETS_BY_TYPE } from './targets';

export const ANSWERS = ['accept', 'decline'] as const;
type Answer = (typeof ANSWERS)[number];

type Invitation = Omit<InvitationCard, 'status' | 'details'> & { sentAt: string };

/** Posts a card as the user, under the conversation's privacy rules. Returns the card's id. */
export async function postInvitation(
  write: UserWrite,
  conversationId: string,
  { type, targetId, role = null }: MessageInvite & { role?: GrantedRole | null },
): Promise<string> {
  const senderId = write.userId;
  const state = await TARGETS_BY_TYPE[type].findState(write, { targetId, senderId, role });
  if (!state) throw createNotFoundError('You cannot invite people to this.');

  const content = {
    kind: 'invite',
    invite: { type, targetId },
    body: state.details.title,
  } as const;
  const { id } = await postMessage(write, senderId, conversationId, content);
  await write.db.insert(invitations).values({ id, type, targetId, role });
  return id;
}

/** Throws a 404 unless the card's message exists and the user may read it. */
async function requireInvitation({ db, userId }: UserWrite, id: string): Promise<Invitation> {
  const { conversationId, senderId, sentAt } = messages;
  const [row] = await db
    .select({ ...getTableColumns(invitations), conversationId, senderId, sentAt })
    .from(invitations)
    .innerJoin(messages, eq(messages.id, invitations.id))
    .where(
      and(
        eq(invitations.id, id),
        isNull(messages.deletedAt),
        includesUser(selectReaders(conversationId), userId),
      ),
    );
  if (!row?.senderId) throw createNotFoundError();
  return { ...row, senderId: row.senderId };
}

async function buildCard(write: UserWrite, invitation: Invitation): Promise<InvitationCard> {
  const { sentAt, ...fields } = invitation;
  const state = await TARGETS_BY_TYPE[invitation.type].findState(write, invitation);
  if (!state) return { ...fields, status: 'unavailable', details: null };

  const { db, userId } = write;
  const { hasSenderBlocked } = await readRelationship(db, invitation.senderId, userId);
  const declineCount = await db.$count(
    invitationDeclines,
    and(eq(invitationDeclines.invitationId, invitation.id), eq(invitationDeclines.userId, userId)),
  );
  const status = getInvitationStatus({
    isSender: invitation.senderId === userId,
    hasJoined: state.hasJoined,
    hasDeclined: state.hasDeclined ?? declineCount > 0,
    isTaken: Boolean(state.details.assigneeId),
    isExcluded: hasSenderBlocked || (state.removedAt ?? '') >= sentAt,
  });
  return { ...fields, status, details: status === 'unavailable' ? null : state.details };
}

export async function readCard(write: UserWrite, id: string): Promise<InvitationCard> {
  return buildCard(write, await requireInvitation(write, id));
}

/** Applies `answer` if the card is still unanswered or declined. Returns its status before that. */
async function applyAnswer(write: UserWrite, invitation: Invitation, answer: Answer) {
  const target = TARGETS_BY_TYPE[invitation.type];
  // Simultaneous answers queue here, so that only the first takes a hand-over.
  await lockRow(write, target.table, invitation.targetId);
  const { status } = await buildCard(write, invitation);
  if (status === 'open' || status === 'declined') await target[answer]?.(write, invitation);
  return status;
}

export async function answerInvitation(
  write: UserWrite,
  id: string,
  answer: Answer,
): Promise<InvitationCard> {
  const { db, userId } = write;
  const invitation = await requireInvitation(write, id);
  const previousStatus = await applyAnswer(write, invitation, answer);
  if (previousStatus === 'unavailable') throw createNotFoundError();
  if (previousStatus === 'sent') throw createConflictError('You sent this invitation yourself.');
  if (previousStatus === 'taken')
    throw createConflictError('Someone else got there first.', 'taken');
  if (previousStatus === 'joined') return buildCard(write, invitation);

  const splits = await db
    .select()
    .from(invitationSplits)
    .where(eq(invitationSplits.invitationId, id));
  for (const { eventId } of splits) {
    await applyAnswer(write, { ...invitation, targetId: eventId }, answer);
  }
  if (answer === 'decline') {
    await db.insert(invitationDeclines).values({ invitationId: id, userId }).onConflictDoNothing();
  }
  await signalCardChanges(write, [invitation.targetId]);
  return buildCard(write, invitation);
}
