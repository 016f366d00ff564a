import { documentKind, type BusinessDocument } from '@daycomb/core/documents';
import type { RecordIndex, RecordReader } from '@daycomb/core/records';
import type { Instant } from '@daycomb/core/time';
import { t } from 'i18next';
import type { Unsubscribe } from '@/services/interfaces/device';
import { coalesceRuns } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { reportError } from '../feedback';
import { getMoneyFormatter } from '../money/format';
import { showNotification } from '../reminders';
import { getNow } from '../runtime';
import { getClientName, getDocumentTitle } from './selectors';

/** Holds the instant up to which clients' answers have been announced on this device. */
const STORAGE_KEY = 'documents/announcedUntil';

const byClientAnswer: RecordIndex<BusinessDocument, boolean> = {
  kind: documentKind,
  name: 'byClientAnswer',
  getKeys: ({ clientAnsweredAt }) => (clientAnsweredAt ? [true] : []),
};

async function announceAnswer(records: RecordReader, quote: BusinessDocument): Promise<void> {
  const { id, status, total, currency } = quote;
  if (status !== 'accepted' && status !== 'declined') return;
  const names = { client: getClientName(records, quote), title: getDocumentTitle(quote) };
  await showNotification({
    key: `quote-answer ${id}`,
    title: t(`documents.answer.notice.${status}`, names),
    body: getMoneyFormatter().formatMoney(total, currency),
    link: `/documents/${id}`,
  });
}

/** Shows one notification for each quote that a client accepts or declines through their link. */
export function monitorClientAnswers({ sync, storage }: Session): Unsubscribe {
  const sessionStartedAt = getNow();
  let announcedUntil: Instant | undefined;

  const announceNewAnswers = coalesceRuns(async () => {
    announcedUntil ??= await storage.readJson<Instant>(STORAGE_KEY);
    const threshold = announcedUntil ?? sessionStartedAt;
    let latestInstant = threshold;
    for (const quote of sync.records.reader.listByIndex(byClientAnswer, true)) {
      const answeredAt = quote.clientAnsweredAt ?? threshold;
      if (answeredAt > threshold) await announceAnswer(sync.records.reader, quote);
      if (answeredAt > latestInstant) latestInstant = answeredAt;
    }
    if (latestInstant === announcedUntil) return;
    announcedUntil = latestInstant;
    await storage.writeJson(STORAGE_KEY, latestInstant);
  });

  return sync.records.changed.subscribe(() => announceNewAnswers().catch(reportError));
}
