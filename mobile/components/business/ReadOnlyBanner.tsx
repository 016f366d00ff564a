import type { Business } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { useReadOnlyRefusal } from '@/stores/business/membership';
import { showError } from '@/stores/feedback';
import { ListRow } from '../ui/ListRow';

type Props = { business: Business };

/** Renders nothing unless a downgrade has left the business read-only for the user. */
export function ReadOnlyBanner({ business }: Props) {
  const { t } = useTranslation();
  const refusal = useReadOnlyRefusal(business);
  if (!refusal) return null;
  return (
    <ListRow
      icon="lock"
      tone="warning"
      title={t('business.home.readOnly')}
      subtitle={refusal.message}
      onPress={refusal.code === 'plan_limit' ? () => showError(refusal) : undefined}
    />
  );
}
