import {
  getCarriableAmount,
  type BusinessDocument,
  type DocumentStatus,
} from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { getDocumentTitle, toDeviceDate, useClientName } from '@/stores/documents/selectors';
import { joinDetails, useFormatter } from '@/stores/format';
import { useMoneyFormatter } from '@/stores/money/format';
import { useRecords } from '@/stores/records';
import { InvoiceSyncStatus } from '../accounting/InvoiceSyncStatus';
import { Text } from '../common/Text';
import { HeaderCard } from '../ui/HeaderCard';
import { StatusChip } from './StatusChip';

const DATE_FIELDS = ['issueDate', 'dueDate', 'validUntil'] as const;

type Props = { document: BusinessDocument; status: DocumentStatus };

export function DocumentHeader({ document, status }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatMoney } = useMoneyFormatter();
  const clientName = useClientName(document);
  const carriableAmount = useRecords((records) =>
    getCarriableAmount(records, { ...document, status: 'sent' }),
  );
  const { mail, amountPaid, currency } = document;
  const dateTexts = DATE_FIELDS.map((field) => {
    const date = document[field];
    return date && t(`documents.dates.${field}`, { date: formatDate(date, 'short') });
  });

  return (
    <HeaderCard title={getDocumentTitle(document)} accessory={<StatusChip status={status} />}>
      <Text size="caption" tone="secondary">
        {joinDetails(clientName, ...dateTexts)}
      </Text>
      {mail && (
        <Text size="caption" tone={mail.status === 'failed' ? 'bad' : 'secondary'}>
          {t(`documents.mail.${mail.isReminder ? 'reminder' : 'document'}.${mail.status}`, {
            to: mail.to,
            date: formatDate(toDeviceDate(mail.requestedAt), 'short'),
          })}
        </Text>
      )}
      {status === 'draft' && carriableAmount > 0 && (
        <Text size="caption">
          {t('documents.payments.carryHint', { amount: formatMoney(carriableAmount, currency) })}
        </Text>
      )}
      {status === 'void' && amountPaid > 0 && (
        <Text size="caption" tone="warning">
          {t('documents.void.paymentsMessage', { amount: formatMoney(amountPaid, currency) })}
        </Text>
      )}
      <InvoiceSyncStatus documentId={document.id} />
    </HeaderCard>
  );
}
