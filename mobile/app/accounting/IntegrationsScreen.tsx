import { useTranslation } from 'react-i18next';
import { XeroCard } from '@/components/accounting/XeroCard';
import { TapToPayCard } from '@/components/terminal/TapToPayCard';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/stores/business/membership';
import { useCapabilities } from '@/stores/capabilities';
import type { ScreenProps } from '@/stores/navigation';

export function IntegrationsScreen({ route }: ScreenProps<'Integrations'>) {
  const { t } = useTranslation();
  const { accounting, cardPayments } = useCapabilities();
  const membership = useMembership(route.params.businessId);
  if (!membership?.isAdmin) return <MissingRecordScreen />;

  return (
    <Screen footer={<BottomBar title={t('accounting.integrations')} />}>
      <HeaderCard grows title={membership.business.name} subtitle={t('accounting.subtitle')}>
        {!accounting && !cardPayments && (
          <EmptyState
            icon="link"
            title={t('accounting.unavailable.title')}
            message={t('accounting.unavailable.message')}
          />
        )}
      </HeaderCard>
      {cardPayments && <TapToPayCard membership={membership} />}
      {accounting && <XeroCard membership={membership} />}
    </Screen>
  );
}
