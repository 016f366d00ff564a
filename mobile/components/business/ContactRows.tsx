import type { ClientFields } from '@daycomb/core/business';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../forms/Field';
import { TextRow } from '../forms/TextRow';

const INPUT_PROPS = {
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  taxNumber: { autoCapitalize: 'characters' },
} as const;

const FIELD_NAMES = ['phone', 'email', 'taxNumber'] as const;

/** Edits the contact fields, of a business or a client, in the enclosing `FormProvider`. */
export function ContactRows() {
  const { t } = useTranslation();
  const form = useFormContext<Pick<ClientFields, keyof typeof INPUT_PROPS>>();
  return FIELD_NAMES.map((name) => (
    <Field
      key={name}
      form={form}
      name={name}
      render={(field) => (
        <TextRow
          label={t(`business.settings.fields.${name}`)}
          autoCorrect={false}
          {...INPUT_PROPS[name]}
          {...field}
        />
      )}
    />
  ));
}
