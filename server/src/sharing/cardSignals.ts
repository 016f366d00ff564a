import { sql } from 'drizzle-orm';
import { selectReaders } from '../chat/synced';
import type { ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import { defineTopic, publishExpression } from '../realtime/messageBus';
import type { Write } from '../sync/write';
import { invitations } from './tables';

/** Carries the id of a conversation whose cards must be read again. */
const cardsChangedTopic = defineTopic<string>('cards');

/** After the commit, tells the open apps in every conversation that has a card for `targetIds`. */
export async function signalCardChanges({ db }: Write, targetIds: string[]): Promise<void> {
  if (targetIds.length === 0) return;
  await db.execute(sql`
    select ${publishExpression(cardsChangedTopic, sql`conversation_id`)}
    from invitations join messages using (id)
    where ${isAnyOf(invitations.targetId, targetIds)}
    group by conversation_id`);
}

export function subscribeToCardChanges({ bus, db, sockets }: ServerContext): void {
  bus.subscribe(cardsChangedTopic, async (conversationId) => {
    const { rows } = await db.execute<{ user_id: string }>(selectReaders(conversationId));
    const readerIds = rows.map((row) => row.user_id);
    sockets.send(readerIds, { type: 'invitations.changed' });
  });
}
