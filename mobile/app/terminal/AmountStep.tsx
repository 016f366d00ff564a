import { getPayableAmount, type BusinessDocument } from '@daycomb/core/documents';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberRow } from '@/components/money/NumberRow';
import { PayerCard } from '@/components/terminal/PayerCard';
import { useMoneyFormatter } from '@/stores/money/format';
import { useRecords } from '@/stores/records';
import { startCharge } from '@/stores/terminal/charges';
import { useOwnTerminal } from '@/stores/terminal/enrolment';

type Props = { invoice: BusinessDocument; paymentId: string };
type AmountValues = { amount: number | null };

export function AmountStep({ invoice, paymentId }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const terminalId = useOwnTerminal(invoice.businessId)?.id;
  const payableAmount = useRecords((records) => getPayableAmount(records, invoice));
  const form = useForm<AmountValues>({ defaultValues: { amount: payableAmount } });

  function chargeCard({ amount }: AmountValues) {
    return startCharge({ id: paymentId, documentId: invoice.id, amount: amount ?? 0, terminalId });
  }

  return (
    <FormScreen
      form={form}
      title={t('terminal.title')}
      saveLabel={t('terminal.amount.charge')}
      onSave={chargeCard}
    >
      <PayerCard invoice={invoice} />
      <Card grows title={t('terminal.amount.balance')}>
        <Text size="display">{formatMoney(payableAmount, invoice.currency)}</Text>
        <Text size="label" tone="secondary">
          {t('terminal.amount.hint')}
        </Text>
      </Card>
      <Field
        form={form}
        name="amount"
        render={(field) => (
          <NumberRow label={t('terminal.amount.label')} currency={invoice.currency} {...field} />
        )}
      />
    </FormScreen>
  );
}
