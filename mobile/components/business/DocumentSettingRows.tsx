import type { BusinessSettings } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../forms/Field';
import { SelectRow } from '../forms/SelectRow';
import { TextRow } from '../forms/TextRow';
import { NumberRow } from '../money/NumberRow';
import { ContactRows } from './ContactRows';
import { LogoRow } from './LogoRow';
import { SectionHeading } from './SectionHeading';

const PAYMENT_TERM_PRESETS = [0, 7, 10, 14, 20, 21, 28, 30, 45, 60, 90];
const MULTILINE_FIELD_NAMES = ['address', 'bankDetails'] as const;
const NUMBER_FIELD_NAMES = ['nextQuoteNo', 'nextInvoiceNo'] as const;

type Props = { form: UseFormReturn<BusinessSettings> };

/** The settings of a business that appear on its quotes and invoices. */
export function DocumentSettingRows({ form }: Props) {
  const { t } = useTranslation();

  function listPaymentTermOptions(selectedDayCount: number) {
    const dayCounts = [...new Set([...PAYMENT_TERM_PRESETS, selectedDayCount])];
    return sortBy(dayCounts, (count) => count).map((count) => ({
      value: count,
      label: t('business.settings.paymentTerms', { count }),
    }));
  }

  return (
    <FormProvider {...form}>
      <SectionHeading title={t('business.settings.documentsTitle')} />
      <Field
        form={form}
        name="logoKey"
        render={(field) => <LogoRow label={t('business.settings.fields.logoKey')} {...field} />}
      />
      <ContactRows />
      {MULTILINE_FIELD_NAMES.map((name) => (
        <Field
          key={name}
          form={form}
          name={name}
          render={(field) => (
            <TextRow
              multiline
              style={styles.multiline}
              label={t(`business.settings.fields.${name}`)}
              {...field}
            />
          )}
        />
      ))}
      <Field
        form={form}
        name="paymentTermsDays"
        render={(field) => (
          <SelectRow
            label={t('business.settings.fields.paymentTermsDays')}
            options={listPaymentTermOptions(field.value)}
            {...field}
          />
        )}
      />
      {NUMBER_FIELD_NAMES.map((name) => (
        <Field
          key={name}
          form={form}
          name={name}
          render={(field) => <NumberRow label={t(`business.settings.fields.${name}`)} {...field} />}
        />
      ))}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 90 } });
