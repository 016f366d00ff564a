import { getParticipantId, type Participant, type ParticipantStatus } from '../calendar';
import { profileKind } from '../chat';
import { createConflictError } from '../errors';
import type { RecordReader } from '../records';

const MAX_PARTICIPANT_COUNT = 100;

interface NewParticipant {
  targetId: string;
  userId: string;
  status: ParticipantStatus;
}

/** Throws a `Refusal` if the target's `participants` are already at the limit. */
export function createParticipant(
  records: RecordReader,
  participants: Participant[],
  { targetId, userId, status }: NewParticipant,
): Participant {
  if (participants.length >= MAX_PARTICIPANT_COUNT) {
    throw createConflictError(`This can be shared with up to ${MAX_PARTICIPANT_COUNT} people.`);
  }
  const displayName = records.get(profileKind, userId)?.displayName ?? '';
  return { id: getParticipantId(targetId, userId), userId, displayName, status };
}
