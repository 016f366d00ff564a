import { createPayment, getPayableAmount } from '@daycomb/core/documents';
import type { LocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/documents/AmountRow';
import { DateOrTimeRow } from '@/components/forms/DateOrTimeRow';
import { Field } from '@/components/forms/Field';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberRow } from '@/components/money/NumberRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { Segments } from '@/components/ui/Segments';
import { getDocumentTitle, useBusinessToday, useClientName } from '@/stores/documents/selectors';
import { playConfirmHaptic } from '@/stores/feedback';
import { goBack } from '@/stores/navigation';
import { runCommandOnline, useRecords } from '@/stores/records';
import { createId } from '@/stores/runtime';
import type { DocumentScreenProps } from './createDocumentScreen';

const METHODS = ['bank', 'cash'] as const;

type PaymentValues = { amount: number | null; method: (typeof METHODS)[number]; date: LocalDate };

export function RecordPaymentScreen({ document: invoice }: DocumentScreenProps) {
  const { t } = useTranslation();
  const clientName = useClientName(invoice);
  const today = useBusinessToday(invoice.businessId);
  const payableAmount = useRecords((records) => getPayableAmount(records, invoice));
  const form = useForm<PaymentValues>({
    defaultValues: { amount: payableAmount, method: 'bank', date: today },
  });
  // One id for the screen, so that saving again after a lost response records no second payment.
  const [id] = useState(createId);
  const { total, currency } = invoice;
  const methodOptions = METHODS.map((value) => ({
    value,
    label: t(`documents.payments.methods.${value}`),
  }));

  async function savePayment({ amount, ...values }: PaymentValues) {
    await runCommandOnline(createPayment, {
      ...values,
      id,
      documentId: invoice.id,
      amount: amount ?? 0,
    });
    playConfirmHaptic();
    goBack();
  }

  return (
    <FormScreen form={form} title={t('documents.payments.record')} onSave={savePayment}>
      <HeaderCard grows title={getDocumentTitle(invoice)} subtitle={clientName}>
        <AmountRow label={t('documents.totals.total')} amount={total} currency={currency} />
        <AmountRow
          size="title"
          label={t('documents.payments.stillToPay')}
          amount={payableAmount}
          currency={currency}
        />
      </HeaderCard>
      <Field
        form={form}
        name="amount"
        render={(field) => (
          <NumberRow label={t('documents.payments.amount')} currency={currency} {...field} />
        )}
      />
      <Field
        form={form}
        name="method"
        render={({ value, onChange }) => (
          <FieldRow label={t('documents.payments.method')}>
            <Segments fills options={methodOptions} value={value} onChange={onChange} />
          </FieldRow>
        )}
      />
      <Field
        form={form}
        name="date"
        render={(field) => (
          <DateOrTimeRow mode="date" label={t('documents.payments.date')} {...field} />
        )}
      />
    </FormScreen>
  );
}
