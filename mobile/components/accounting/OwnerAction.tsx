import type { Membership } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

type Props = { membership: Membership; label: string; onPress(): unknown };

/** A button for the owner, and for an admin a note on who can take the step. */
export function OwnerAction({ membership, label, onPress }: Props) {
  const { t } = useTranslation();
  if (membership.role !== 'owner') return <Text size="label">{t('accounting.ownerOnly')}</Text>;
  return <Button variant="primary" label={label} onPress={onPress} />;
}
