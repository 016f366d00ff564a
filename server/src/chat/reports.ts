import { randomUUID } from 'node:crypto';
import type { Message, NewReport } from '@daycomb/core/chat';
import { createNotFoundError } from '@daycomb/core/errors';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isAnyOf } from '../db/columns';
import type { RateLimit } from '../ports';
import type { UserWrite } from '../sync/write';
import { enqueueTask, type Task } from '../tasks/task';
import { requireReadableMessage } from './editMessage';
import { loadConversation } from './groups';
import { readMessagePage } from './history';
import { profileColumns } from './synced';
import { reports } from './tables';

const REPORTED_MESSAGE_COUNT = 10;

export const REPORT_LIMIT: RateLimit = { name: 'reports', maxCount: 20, windowSeconds: 3600 };

export const mailReportTask: Task<{ reportId: string }> = {
  name: 'mailReport',
  async run({ db, adapters, settings }, { reportId }) {
    const [report] = await db.select().from(reports).where(eq(reports.id, reportId));
    if (!report) return;
    const lines = [
      `Report: ${report.id}`,
      `Reporter: ${report.reporterId ?? 'deleted account'}`,
      `Conversation: ${report.conversationId}`,
      `Details: ${report.details ?? 'none'}`,
      '',
      report.transcript,
    ];
    await adapters.mailer.send({
      to: settings.operatorEmail,
      subject: `Daycomb report: ${report.reason}`,
      text: lines.join('\n'),
    });
  },
};

/** Content is quoted as JSON, so that a message cannot pose as further lines of the transcript. */
async function formatMessages({ db }: UserWrite, messages: Message[]): Promise<string[]> {
  const senderIds = messages.flatMap(({ senderId }) => senderId ?? []);
  const senders = await db.select(profileColumns).from(users).where(isAnyOf(users.id, senderIds));
  return messages.map(({ senderId, sentAt, kind, body, attachmentKey }) => {
    const sender = senders.find(({ id }) => id === senderId);
    const author = sender ? `@${sender.handle} (${sender.id})` : 'deleted account';
    return [sentAt, author, kind, attachmentKey, JSON.stringify(body)].filter(Boolean).join(' ');
  });
}

async function listReportedMessages({ db, userId }: UserWrite, report: NewReport) {
  const query = { id: report.conversationId, limit: REPORTED_MESSAGE_COUNT };
  if (!report.messageId) return (await readMessagePage(db, userId, query)).messages;
  const message = await requireReadableMessage(db, userId, report.messageId);
  if (message.conversationId !== report.conversationId) throw createNotFoundError();
  return [message];
}

export async function createReport(write: UserWrite, report: NewReport): Promise<{ id: string }> {
  const { conversationId, reason, details } = report;
  const { type, name, memberIds } = await loadConversation(write, conversationId);
  // Someone who is only invited to a group can report it, but cannot read its messages.
  const messages = memberIds.includes(write.userId)
    ? await listReportedMessages(write, report)
    : [];
  const heading = type === 'group' ? `Group ${JSON.stringify(name)}` : 'Direct conversation';
  const transcript = [heading, ...(await formatMessages(write, messages))].join('\n');

  const id = randomUUID();
  await write.db.insert(reports).values({
    id,
    reporterId: write.userId,
    conversationId,
    reason,
    details,
    transcript,
    createdAt: write.now,
  });
  await enqueueTask(write.db, mailReportTask, { reportId: id });
  return { id };
}
