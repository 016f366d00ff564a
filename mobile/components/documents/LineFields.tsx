import type { Business } from '@daycomb/core/business';
import { MAX_DESCRIPTION_LENGTH, type DocumentLine } from '@daycomb/core/documents';
import { useDeferredValue, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DocumentValues } from '@/stores/documents/documentForm';
import { Field } from '../forms/Field';
import { TextRow } from '../forms/TextRow';
import { NumberRow } from '../money/NumberRow';
import { LineSuggestions } from './LineSuggestions';

type Props = { form: UseFormReturn<DocumentValues>; business: Business; index: number };

/** The inputs of the line at `index`. */
export function LineFields({ form, business, index }: Props) {
  const { t } = useTranslation();
  const [typedDescription, setTypedDescription] = useState('');
  const suggestionQuery = useDeferredValue(typedDescription);
  const path = `lines.${index}` as const;
  const isDiscount = form.getValues(`${path}.isDiscount`);

  function applySuggestion(line: DocumentLine) {
    for (const field of ['description', 'unitPrice', 'taxRatePct'] as const) {
      form.setValue(`${path}.${field}`, line[field], { shouldDirty: true });
    }
    form.clearErrors(path);
    setTypedDescription('');
  }

  return (
    <>
      <Field
        form={form}
        name={`${path}.description`}
        render={({ onChange, ...field }) => (
          <TextRow
            multiline
            label={t('documents.editor.description')}
            maxLength={MAX_DESCRIPTION_LENGTH}
            onChange={(text) => {
              onChange(text);
              setTypedDescription(text);
            }}
            {...field}
          />
        )}
      />
      {suggestionQuery !== '' && !isDiscount && (
        <LineSuggestions
          business={business}
          query={suggestionQuery}
          pricesIncludeTax={form.getValues('pricesIncludeTax')}
          onSelect={applySuggestion}
        />
      )}
      {!isDiscount && (
        <Field
          form={form}
          name={`${path}.qty`}
          render={(field) => <NumberRow label={t('documents.editor.qty')} {...field} />}
        />
      )}
      <Field
        form={form}
        name={`${path}.unitPrice`}
        render={(field) => (
          <NumberRow
            label={t(isDiscount ? 'documents.editor.discountAmount' : 'documents.editor.price')}
            placeholder={business.currency}
            currency={business.currency}
            {...field}
          />
        )}
      />
      <Field
        form={form}
        name={`${path}.taxRatePct`}
        render={(field) => <NumberRow label={t('documents.editor.taxRate')} {...field} />}
      />
    </>
  );
}
