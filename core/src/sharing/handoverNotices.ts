import type { Handover } from '../calendar';

export interface HandoverNotice {
  /** `taken` and `released` go to the sender; `moved` and `cancelled` go to the assignee. */
  type: 'taken' | 'released' | 'moved' | 'cancelled';
  handover: Handover;
  /** The other party. */
  otherUserId: string | null;
}

function findSenderNotice(previous: Handover, current?: Handover): HandoverNotice | undefined {
  if (!current || current.assigneeId === previous.assigneeId) return undefined;
  return current.assigneeId
    ? { type: 'taken', handover: current, otherUserId: current.assigneeId }
    : { type: 'released', handover: current, otherUserId: previous.assigneeId };
}

function findAssigneeNotice(previous: Handover, current?: Handover): HandoverNotice | undefined {
  const otherUserId = previous.senderId;
  if (!current) return { type: 'cancelled', handover: previous, otherUserId };
  if (current.details.start === previous.details.start) return undefined;
  return { type: 'moved', handover: current, otherUserId };
}

/** What `userId` is told after their hand-overs change from `previousHandovers` to `handovers`. */
export function listHandoverNotices(
  previousHandovers: Handover[],
  handovers: Handover[],
  userId: string,
): HandoverNotice[] {
  const handoversById = new Map(handovers.map((handover) => [handover.id, handover]));
  return previousHandovers.flatMap((previous) => {
    const current = handoversById.get(previous.id);
    if (previous.senderId === userId) return findSenderNotice(previous, current) ?? [];
    if (previous.assigneeId === userId) return findAssigneeNotice(previous, current) ?? [];
    return [];
  });
}
