import type { Message } from '@daycomb/core/chat';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { publishExpression } from '../realtime/messageBus';
import { messagesTopic } from './delivery';

/** New messages of one conversation, in order, and the version of the facts that allowed them. */
export interface MessageGroup {
  version: number;
  messages: Message[];
}

/**
 * Stores every group in one statement, and returns the `seq` of each stored message by its id.
 * A group is skipped whole if its version is stale, another transaction has locked its
 * conversation, or one of its messages repeats a `clientId` or replies to a missing `seq`.
 */
export type MessageInserter = (
  groups: MessageGroup[],
  originId: string | null,
) => Promise<Map<string, number>>;

const SELECT_INPUT = sql`
  select * from json_to_recordset(${sql.placeholder('rows')}::json) as input(
    id uuid, "conversationId" uuid, version int, ordinal int, "senderId" uuid, "clientId" text,
    kind text, body text, "attachmentKey" uuid, "fileName" text, "sizeBytes" int, invite jsonb,
    "aspectRatio" float8, "replyToSeq" int, "sentAt" timestamptz)`;

// Correlated subqueries keep the cached plan on the indexes, even if the tables were empty when it
// was made. Skipping locked rows keeps one busy conversation from delaying all the others.
const LOCK_CONVERSATIONS = sql`
  select conversation.id, conversation.last_seq, batch.message_count, batch.sent_at
  from (
    select "conversationId", version, count(*)::int as message_count, max("sentAt") as sent_at,
      coalesce(max("replyToSeq"), 0) as max_reply_seq
    from input group by "conversationId", version
    having count((
      select 1 from messages where sender_id = input."senderId" and client_id = input."clientId"
    )) = 0
  ) as batch, lateral (
    select id, last_seq from conversations
    where id = batch."conversationId" and version = batch.version and last_seq >= max_reply_seq
    for no key update skip locked
  ) as conversation`;

const ADVANCE_CONVERSATIONS = sql`
  update conversations set last_seq = locked.last_seq + message_count, last_message_at = sent_at
  from locked
  where conversations.id = locked.id and conversations.id = any(array(select id from locked))`;

const INSERT_MESSAGES = sql`
  insert into messages (id, conversation_id, seq, sender_id, client_id, kind, body,
    attachment_key, file_name, size_bytes, invite, aspect_ratio, reply_to_seq, sent_at)
  select input.id, locked.id, locked.last_seq + ordinal, "senderId", "clientId", kind, body,
    "attachmentKey", "fileName", "sizeBytes", invite, "aspectRatio", "replyToSeq", "sentAt"
  from input join locked on locked.id = input."conversationId"
  returning id, seq`;

const NOTIFICATION = sql`json_build_object(
  'type', 'message.new', 'messageIds', json_agg(id), 'originId', ${sql.placeholder('originId')}::text)`;

const PUBLISH_MESSAGES = sql`
  select json_agg(json_build_array(id, seq)) as seqs, ${publishExpression(messagesTopic, NOTIFICATION)}
  from inserted having count(*) > 0`;

/** Nulls become undefined, which JSON omits: most columns of a text message are null. */
function toInputRow(message: Message, version: number, ordinal: number) {
  const { id, conversationId, senderId, clientId, kind, body, sentAt } = message;
  return {
    version,
    ordinal,
    id,
    conversationId,
    senderId,
    clientId,
    kind,
    body,
    sentAt,
    attachmentKey: message.attachmentKey ?? undefined,
    fileName: message.fileName ?? undefined,
    sizeBytes: message.sizeBytes ?? undefined,
    invite: message.invite ?? undefined,
    aspectRatio: message.aspectRatio ?? undefined,
    replyToSeq: message.replyToSeq ?? undefined,
  };
}

export function prepareMessageInserter(db: Queryable): MessageInserter {
  const published = db
    .$with('published', { seqs: sql<[id: string, seq: number][]>`seqs`.as('seqs') })
    .as(PUBLISH_MESSAGES);
  const statement = db
    .with(
      db.$with('input', {}).as(SELECT_INPUT),
      db.$with('locked', {}).as(LOCK_CONVERSATIONS),
      db.$with('advanced', {}).as(ADVANCE_CONVERSATIONS),
      db.$with('inserted', {}).as(INSERT_MESSAGES),
      published,
    )
    .select({ seqs: published.seqs })
    .from(published)
    .prepare('insert_messages');

  return async (groups, originId) => {
    const rows = groups.flatMap(({ version, messages }) =>
      messages.map((message, index) => toInputRow(message, version, index + 1)),
    );
    const [result] = await statement.execute({ rows: JSON.stringify(rows), originId });
    return new Map(result?.seqs);
  };
}
