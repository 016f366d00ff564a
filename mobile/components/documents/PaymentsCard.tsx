import {
  getCreditedAmount,
  listPayments,
  type BusinessDocument,
  type Payment,
} from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, INSET } from '@/constants/theme';
import { confirmReversal } from '@/stores/documents/actions';
import { joinDetails, useFormatter } from '@/stores/format';
import { useMoneyFormatter } from '@/stores/money/format';
import { useRecords } from '@/stores/records';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { AmountRow } from './AmountRow';

type RowProps = { payment: Payment; currency: string };

function PaymentRow({ payment, currency }: RowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatMoney } = useMoneyFormatter();
  const { amount, date, method, status, reversalReason, carriedAmount, sourcePaymentId } = payment;
  const isCredited = getCreditedAmount(payment) > 0;
  const content = (
    <AmountRow
      label={joinDetails(formatDate(date, 'short'), t(`documents.payments.methods.${method}`))}
      detail={joinDetails(
        status !== 'succeeded' && t(`documents.payments.states.${status}`),
        sourcePaymentId && t('documents.payments.states.carriedIn'),
        carriedAmount > 0 &&
          t('documents.payments.states.carriedOut', {
            amount: formatMoney(carriedAmount, currency),
          }),
        reversalReason && t(`documents.payments.states.${reversalReason}`),
      )}
      amount={amount}
      currency={currency}
      isStruckThrough={!isCredited && status !== 'pending'}
    />
  );
  if (!isCredited) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable isOutlined onPress={() => confirmReversal(payment, currency)} style={styles.row}>
      {content}
    </Touchable>
  );
}

type Props = { invoice: BusinessDocument };

/** The invoice's payment log. Tapping a credited payment offers to reverse it. */
export function PaymentsCard({ invoice }: Props) {
  const { t } = useTranslation();
  const payments = useRecords((records) => listPayments(records, invoice.id));
  if (payments.length === 0) return null;
  return (
    <Card title={t('documents.payments.title')}>
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} currency={invoice.currency} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: INSET, paddingVertical: GAP } });
