import { sharedCalendarKind } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Shown before an account is deleted, if other people use a calendar that it owns. */
export function OwnedCalendarsWarning() {
  const { t } = useTranslation();
  const { userId } = getSession();
  const names = useRecords((records) => records.listBy(sharedCalendarKind, 'ownerId', userId))
    .filter(({ memberIds }) => memberIds.length > 1)
    .map(({ name }) => name);
  if (names.length === 0) return null;

  return (
    <Card title={t('sharing.calendars.title')}>
      <Text size="label" tone="warning">
        {t('sharing.calendars.accountDeletion', { names: names.join(', ') })}
      </Text>
    </Card>
  );
}
