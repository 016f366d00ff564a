import { sumBy } from '@daycomb/core/collections';
import { getBalance, isOverdue } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useBusinessToday, useUnpaidInvoices } from '@/stores/documents/selectors';
import { useMoneyFormatter } from '@/stores/money/format';
import { openScreen } from '@/stores/navigation';
import { Text } from '../common/Text';
import { ListRow } from '../ui/ListRow';

type Props = { businessId: string };

/** The unpaid total in one row, which opens its breakdown by age. Renders nothing if all is paid. */
export function OwedRow({ businessId }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const invoices = useUnpaidInvoices(businessId);
  const today = useBusinessToday(businessId);
  const currency = invoices[0]?.currency;
  if (!currency) return null;

  const overdueInvoices = invoices.filter((invoice) => isOverdue(invoice, today));
  const overdueAmount = formatMoney(sumBy(overdueInvoices, getBalance), currency);
  return (
    <ListRow
      title={t('documents.owed.title')}
      subtitle={
        overdueInvoices.length > 0
          ? t('documents.owed.overdue', { amount: overdueAmount })
          : t('documents.owed.count', { count: invoices.length })
      }
      trailing={<Text>{formatMoney(sumBy(invoices, getBalance), currency)}</Text>}
      onPress={() => openScreen('Owed', { businessId })}
    />
  );
}
