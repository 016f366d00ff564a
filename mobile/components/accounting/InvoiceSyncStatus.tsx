import { accountingConnectionKind, accountingErrorKind } from '@daycomb/core/accounting';
import { documentKind } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';
import { ListRow } from '../ui/ListRow';

type Props = { documentId: string };

/** Whether an invoice has reached Xero. Renders nothing for a quote or an unconnected business. */
export function InvoiceSyncStatus({ documentId }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const invoice = useRecord(documentKind, documentId);
  const connection = useRecord(accountingConnectionKind, invoice?.businessId);
  const error = useRecord(accountingErrorKind, documentId);
  if (invoice?.kind !== 'invoice' || !connection || connection.status === 'disconnected')
    return null;

  const { businessId, syncedAt, status } = invoice;
  const isExpired = connection.status === 'expired';
  const problem = isExpired ? connection.lastError : error?.message;
  if (problem) {
    return (
      <ListRow
        icon="warning"
        tone="bad"
        title={t('accounting.invoice.failed')}
        subtitle={problem}
        onPress={() => openScreen(isExpired ? 'Integrations' : 'AccountingErrors', { businessId })}
      />
    );
  }
  // An invoice that was voided before it reached Xero is never sent.
  if (!syncedAt && status === 'void') return null;
  return (
    <Row>
      <Hexagon size={16} variant={syncedAt ? 'solid' : 'outline'} />
      <Text size="caption" tone="secondary">
        {syncedAt
          ? t('accounting.invoice.synced', { time: formatDateTime(syncedAt) })
          : t('accounting.invoice.waiting')}
      </Text>
    </Row>
  );
}
