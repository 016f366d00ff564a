import type { CardEnrolment } from '@daycomb/core/terminal';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { enrolPhone } from '@/stores/terminal/enrolment';

export function EnrolmentScreen({ route }: ScreenProps<'CardEnrolment'>) {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const form = useForm<CardEnrolment>({ defaultValues: { businessId, poiId: '' } });

  async function saveEnrolment(enrolment: CardEnrolment) {
    await enrolPhone(enrolment);
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('terminal.title')}
      saveLabel={t('terminal.enrolment.action')}
      onSave={saveEnrolment}
    >
      <HeaderCard grows title={t('terminal.enrolment.title')}>
        <Text size="label" tone="secondary">
          {t('terminal.enrolment.message')}
        </Text>
      </HeaderCard>
      <Field
        form={form}
        name="poiId"
        render={(field) => (
          <TextRow
            label={t('terminal.enrolment.poiId')}
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
          />
        )}
      />
    </FormScreen>
  );
}
