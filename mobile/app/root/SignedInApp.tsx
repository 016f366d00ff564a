import { userKind, type User } from '@daycomb/core/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useRecord } from '@/stores/records';
import { getSession } from '@/stores/session';
import { OnboardingScreen } from '../accounts/OnboardingScreen';
import { RootNavigator } from './RootNavigator';

type Props = { user: User };

function OnboardingGate({ user }: Props) {
  // State, because the permission steps follow the step that sets the handle.
  const [isOnboarding, setIsOnboarding] = useState(user.handle === null);
  return isOnboarding ? (
    <OnboardingScreen onFinish={() => setIsOnboarding(false)} />
  ) : (
    <RootNavigator />
  );
}

export function SignedInApp() {
  const { t } = useTranslation();
  const user = useRecord(userKind, getSession().userId);
  if (user) return <OnboardingGate user={user} />;

  // The cache was lost or damaged, and the first pull has not finished.
  return (
    <Page>
      <EmptyState
        icon="download"
        title={t('common.sync.connectingTitle')}
        message={t('common.sync.connectingMessage')}
      />
    </Page>
  );
}
