import { jobKind } from '@daycomb/core/business';
import { documentKind, getUnbilledTime } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useMembership } from '@/stores/business/membership';
import { createInvoiceFromJob, openNewDocument } from '@/stores/documents/actions';
import { useFormatter } from '@/stores/format';
import { useRecord, useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { DocumentHistory } from './DocumentHistory';

type Props = { jobId: string };

/** A job's quotes, invoices and unbilled time. Renders nothing for a worker. */
export function JobBillingCard({ jobId }: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const job = useRecord(jobKind, jobId);
  const membership = useMembership(job?.businessId);
  const documents = useRecords((records) => records.listBy(documentKind, 'jobId', jobId));
  const minuteCount = useRecords((records) => getUnbilledTime(records, jobId).minuteCount);
  if (!job || !membership?.isAdmin) return null;

  const { businessId, clientId } = job;
  const summary =
    minuteCount > 0
      ? t('documents.job.unbilled', { duration: formatDuration(minuteCount) })
      : undefined;
  return (
    <Card title={t('documents.job.title')} summary={summary}>
      <DocumentHistory documents={documents} />
      <Row align="stretch">
        <Button
          isCompact
          fills
          label={t('documents.new.quote')}
          onPress={() => openNewDocument({ businessId, clientId, jobId, kind: 'quote' })}
        />
        <Button
          isCompact
          fills
          label={t('documents.job.createInvoice')}
          onPress={() => createInvoiceFromJob(jobId)}
        />
      </Row>
    </Card>
  );
}
