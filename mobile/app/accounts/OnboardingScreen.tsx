import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/ui/Page';
import { getFeatures } from '@/stores/runtime';
import { ForwardButton } from './ForwardButton';
import { OnboardingStep } from './OnboardingStep';
import { ProfileStep } from './ProfileStep';

type Props = { onFinish(): void };

export function OnboardingScreen({ onFinish }: Props) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const permissionSteps = getFeatures().flatMap((feature) => feature.permissionSteps ?? []);
  const stepCount = 1 + permissionSteps.length;
  const banner = t('accounts.onboarding.step', { number: stepIndex + 1, total: stepCount });

  function showNextStep() {
    if (stepIndex + 1 < stepCount) setStepIndex(stepIndex + 1);
    else onFinish();
  }

  const permissionStep = permissionSteps[stepIndex - 1];
  if (!permissionStep)
    return (
      <Page>
        <ProfileStep banner={banner} onDone={showNextStep} />
      </Page>
    );

  const footer = (
    <>
      <ForwardButton
        label={t('accounts.onboarding.allow')}
        onPress={() => permissionStep.request().then(showNextStep)}
      />
      <Button isCompact isOutlined={false} label={t('common.skip')} onPress={showNextStep} />
    </>
  );
  return (
    <Page>
      <OnboardingStep
        key={stepIndex}
        banner={banner}
        icon={permissionStep.icon}
        title={t(permissionStep.titleKey)}
        text={t(permissionStep.textKey)}
        footer={footer}
      />
    </Page>
  );
}
