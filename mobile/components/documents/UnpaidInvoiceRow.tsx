import { isOverdue, type BusinessDocument } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { getDocumentTitle, toDeviceDate, useBusinessToday } from '@/stores/documents/selectors';
import { remindClient } from '@/stores/documents/sending';
import { useFormatter } from '@/stores/format';
import { Button } from '../common/Button';
import { RowWithButton } from '../ui/RowWithButton';
import { DocumentRow } from './DocumentRow';

type Props = { invoice: BusinessDocument };

/** An overdue invoice has a button that mails a reminder, at most once a day. */
export function UnpaidInvoiceRow({ invoice }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isLate = isOverdue(invoice, useBusinessToday(invoice.businessId));
  const deviceToday = useClock((clock) => clock.today);
  const { mail, dueDate } = invoice;
  const reminderDate =
    mail?.isReminder && mail.status !== 'failed' ? toDeviceDate(mail.requestedAt) : undefined;

  function getDetail(): string | false {
    if (reminderDate)
      return t('documents.owed.reminded', { date: formatDate(reminderDate, 'short') });
    return (
      !isLate &&
      dueDate !== null &&
      t('documents.dates.dueDate', { date: formatDate(dueDate, 'short') })
    );
  }

  const remindButton = isLate && reminderDate !== deviceToday && (
    <Button
      isCompact
      variant="primary"
      label={t('documents.actions.remind')}
      aria-label={t('documents.actions.remindAbout', { title: getDocumentTitle(invoice) })}
      onPress={() => remindClient(invoice)}
    />
  );
  return (
    <RowWithButton button={remindButton}>
      <DocumentRow document={invoice} detail={getDetail()} />
    </RowWithButton>
  );
}
