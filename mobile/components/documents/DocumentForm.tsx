import type { Business } from '@daycomb/core/business';
import {
  DEFAULT_QUOTE_VALIDITY_DAYS,
  type DocumentFields,
  type DocumentKind,
} from '@daycomb/core/documents';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createLineValues,
  toDocumentFields,
  toDocumentLine,
  toLineValues,
  type DocumentValues,
} from '@/stores/documents/documentForm';
import { ClientRow } from '../business/clients/ClientRow';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { DateOrTimeRow } from '../forms/DateOrTimeRow';
import { Field } from '../forms/Field';
import { FormScreen } from '../forms/FormScreen';
import { TextRow } from '../forms/TextRow';
import { ToggleRow } from '../forms/ToggleRow';
import { LinesEditor } from './LinesEditor';
import { TotalsSummary } from './TotalsSummary';

type LiveTotalsProps = { form: UseFormReturn<DocumentValues>; currency: string };

/** A component of its own, so that a keystroke renders the totals and not the whole form. */
function LiveTotals({ form, currency }: LiveTotalsProps) {
  const [lines, pricesIncludeTax] = useWatch({
    control: form.control,
    name: ['lines', 'pricesIncludeTax'],
  });
  return (
    <Card>
      <TotalsSummary
        document={{ lines: lines.map(toDocumentLine), pricesIncludeTax }}
        currency={currency}
      />
    </Card>
  );
}

type Props = {
  title: string;
  business: Business;
  kind: DocumentKind;
  initialFields: DocumentFields;
  onSave(fields: DocumentFields): void;
};

export function DocumentForm({ title, business, kind, initialFields, onSave }: Props) {
  const { t } = useTranslation();
  const { lines } = initialFields;
  const form = useForm<DocumentValues>({
    defaultValues: {
      ...initialFields,
      lines: lines.length > 0 ? lines.map(toLineValues) : [createLineValues(business)],
    },
  });
  const dateFields = ['issueDate', kind === 'quote' ? 'validUntil' : 'dueDate'] as const;
  const dayCount = kind === 'quote' ? DEFAULT_QUOTE_VALIDITY_DAYS : business.paymentTermsDays;

  return (
    <FormScreen form={form} title={title} onSave={(values) => onSave(toDocumentFields(values))}>
      <Field
        form={form}
        name="clientId"
        render={(field) => <ClientRow businessId={business.id} {...field} />}
      />
      <LinesEditor form={form} business={business} />
      <LiveTotals form={form} currency={business.currency} />
      <Field
        form={form}
        name="pricesIncludeTax"
        render={(field) => <ToggleRow label={t('documents.editor.pricesIncludeTax')} {...field} />}
      />
      {dateFields.map((name) => (
        <Field
          key={name}
          form={form}
          name={name}
          render={(field) => (
            <DateOrTimeRow
              mode="date"
              label={t(`documents.editor.${name}`)}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        />
      ))}
      <Card>
        <Text size="caption" tone="secondary">
          {t(`documents.editor.hint.${kind}`, { count: dayCount })}
        </Text>
      </Card>
      <Field
        form={form}
        name="notes"
        render={(field) => <TextRow multiline label={t('documents.editor.notes')} {...field} />}
      />
    </FormScreen>
  );
}
