import { cardAccountKind, type CardActivation } from '@daycomb/core/terminal';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { askConfirmation } from '@/stores/dialog';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { activateCardPayments, deactivateCardPayments } from '@/stores/terminal/enrolment';

export function ActivationScreen({ route }: ScreenProps<'CardActivation'>) {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const account = useRecord(cardAccountKind, businessId);
  const form = useForm<CardActivation>({
    defaultValues: { businessId, merchantAccount: account?.merchantAccount ?? '', apiKey: '' },
  });
  const deactivateLabel = t('terminal.deactivation.action');

  async function saveActivation(activation: CardActivation) {
    await activateCardPayments(activation);
    goBack();
  }

  async function confirmDeactivation() {
    const isConfirmed = await askConfirmation({
      title: t('terminal.deactivation.title'),
      message: t('terminal.deactivation.message'),
      confirmLabel: deactivateLabel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deactivateCardPayments(businessId);
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('terminal.title')}
      onSave={saveActivation}
      actions={
        account && [{ label: deactivateLabel, isDestructive: true, onPress: confirmDeactivation }]
      }
    >
      <HeaderCard grows title={t('terminal.activation.title')}>
        <Text size="label" tone="secondary">
          {t('terminal.activation.message')}
        </Text>
      </HeaderCard>
      {(['merchantAccount', 'apiKey'] as const).map((name) => (
        <Field
          key={name}
          form={form}
          name={name}
          render={(field) => (
            <TextRow
              label={t(`terminal.activation.${name}`)}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              secureTextEntry={name === 'apiKey'}
              {...field}
            />
          )}
        />
      ))}
    </FormScreen>
  );
}
