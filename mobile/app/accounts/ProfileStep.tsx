import { updateAccount } from '@daycomb/core/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ProfileFields, type ProfileValues } from '@/components/forms/ProfileFields';
import { submitForm } from '@/components/forms/submitForm';
import { signOut } from '@/stores/authentication';
import { runCommandOnline } from '@/stores/records';
import { ForwardButton } from './ForwardButton';
import { OnboardingStep } from './OnboardingStep';

type Props = { banner: string; onDone(): void };

export function ProfileStep({ banner, onDone }: Props) {
  const { t } = useTranslation();
  const form = useForm<ProfileValues>({ defaultValues: { displayName: '', handle: '' } });

  async function saveProfile(values: ProfileValues) {
    await runCommandOnline(updateAccount, values);
    onDone();
  }

  const footer = (
    <>
      <ForwardButton label={t('common.continue')} onPress={() => submitForm(form, saveProfile)} />
      <Button isCompact isOutlined={false} label={t('accounts.signOut.action')} onPress={signOut} />
    </>
  );
  return (
    <OnboardingStep
      banner={banner}
      icon="person"
      title={t('accounts.onboarding.profileTitle')}
      text={t('accounts.onboarding.profileText')}
      footer={footer}
    >
      <ProfileFields form={form} />
    </OnboardingStep>
  );
}
