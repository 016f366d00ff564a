import {
  carryPayments,
  countDaysOverdue,
  getBalance,
  getCarriableAmount,
  type BusinessDocument,
} from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useBusinessToday } from '@/stores/documents/selectors';
import { joinDetails } from '@/stores/format';
import { useMoneyFormatter } from '@/stores/money/format';
import { openScreen } from '@/stores/navigation';
import { runCommandOnline, useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { TakePaymentButton } from '../terminal/TakePaymentButton';
import { PaidRing } from './PaidRing';

type Props = { invoice: BusinessDocument };

/** What is still to pay of a sent invoice, above the ways to pay it. */
export function BalanceCard({ invoice }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const { id, businessId, total, amountPaid, currency } = invoice;
  const overdueDayCount = countDaysOverdue(invoice, useBusinessToday(businessId));
  const carriableAmount = useRecords((records) => getCarriableAmount(records, invoice));
  const balance = getBalance(invoice);

  return (
    <Card>
      <Row>
        <Column gap={0} fills>
          <Text size="caption" tone={overdueDayCount > 0 ? 'bad' : 'secondary'}>
            {joinDetails(
              t(balance > 0 ? 'documents.payments.stillToPay' : 'documents.payments.paidInFull'),
              overdueDayCount > 0 && t('documents.dates.overdue', { count: overdueDayCount }),
            )}
          </Text>
          <Text size="display">{formatMoney(balance || total, currency)}</Text>
        </Column>
        <PaidRing fraction={balance > 0 ? amountPaid / total : 1} />
      </Row>
      {carriableAmount > 0 && (
        <Button
          variant="primary"
          label={t('documents.payments.carry', { amount: formatMoney(carriableAmount, currency) })}
          onPress={() => runCommandOnline(carryPayments, { id })}
        />
      )}
      {balance > 0 && <TakePaymentButton documentId={id} />}
      {balance > 0 && (
        <Button
          label={t('documents.payments.record')}
          onPress={() => openScreen('RecordPayment', { id })}
        />
      )}
    </Card>
  );
}
