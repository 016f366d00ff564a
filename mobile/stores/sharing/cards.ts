import { Refusal } from '@daycomb/core/errors';
import type { InvitationCard } from '@daycomb/core/sharing';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { combineUnsubscribes } from '@/services/emitter';
import { playConfirmHaptic } from '../feedback';
import { openLink } from '../navigation';
import { writeOnline } from '../records';
import { useRemoteData, type RemoteData } from '../remoteData';
import { getSession } from '../session';

const TARGET_PATHS = {
  event: '/events',
  calendar: '/calendars',
  group: '/conversations',
  handover: '/handovers',
};

/** Null for a card that was deleted, or that the user may not read. */
const useCardsById = create<Record<string, InvitationCard | null>>(() => ({}));

function getStorageKey(id: string): string {
  return `invitations/${id}`;
}

function storeCard(id: string, card: InvitationCard | null): Promise<void> {
  useCardsById.setState({ [id]: card });
  return getSession().storage.writeJson(getStorageKey(id), card);
}

async function fetchCard(id: string): Promise<InvitationCard | null> {
  try {
    return await getSession().api.get<InvitationCard>(`/invitations/${encodeURIComponent(id)}`);
  } catch (error) {
    if (error instanceof Refusal && [400, 404].includes(error.status)) return null;
    throw error;
  }
}

/** Shows the stored copy first, so that a card is readable offline. */
async function loadCard(id: string): Promise<void> {
  const storedCard = await getSession().storage.readJson<InvitationCard>(getStorageKey(id));
  if (storedCard && !(id in useCardsById.getState())) useCardsById.setState({ [id]: storedCard });
  await storeCard(id, await fetchCard(id));
}

/** Reads the card again whenever the server reports a change, and after reconnecting. */
export function useInvitationCard(id: string): RemoteData<InvitationCard | null> {
  const remote = useRemoteData(useCallback(() => loadCard(id), [id]));
  const { reload } = remote;
  useEffect(() => {
    const { socket } = getSession();
    return combineUnsubscribes([
      socket.onFrame('invitations.changed', reload),
      socket.onFrame('ready', reload),
    ]);
  }, [reload]);
  return { ...remote, data: useCardsById((cardsById) => cardsById[id]) };
}

export async function answerCard(id: string, answer: 'accept' | 'decline'): Promise<void> {
  try {
    await storeCard(id, await writeOnline('POST', `/invitations/${id}/${answer}`));
    playConfirmHaptic();
  } catch (error) {
    // A refusal means that the card on screen is out of date.
    if (error instanceof Refusal) await loadCard(id);
    throw error;
  }
}

export function openCardTarget({ type, targetId }: InvitationCard): void {
  openLink(`${TARGET_PATHS[type]}/${targetId}`);
}

export function clearCards(): void {
  useCardsById.setState({}, true);
}
