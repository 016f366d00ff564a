import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { TextRow } from './TextRow';

export type ProfileValues = { displayName: string; handle: string };

type Props = { form: UseFormReturn<ProfileValues> };

export function ProfileFields({ form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        form={form}
        name="displayName"
        render={(field) => (
          <TextRow
            label={t('accounts.onboarding.name')}
            autoComplete="name"
            autoCapitalize="words"
            {...field}
          />
        )}
      />
      <Field
        form={form}
        name="handle"
        render={(field) => (
          <TextRow
            label={t('accounts.onboarding.handle')}
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
          />
        )}
      />
    </>
  );
}
