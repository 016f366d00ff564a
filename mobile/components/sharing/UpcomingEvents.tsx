import { eventKind } from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { formatTiming } from '@/stores/sharing/format';
import { listUpcomingEvents } from '@/stores/sharing/upcomingEvents';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_EVENT_COUNT = 4;

type Props = { calendarId: string };

/** The next events of a shared calendar. */
export function UpcomingEvents({ calendarId }: Props) {
  const { t } = useTranslation();
  const upcomingEvents = useRecords(
    useCallback(
      (records: RecordReader) =>
        listUpcomingEvents(records.listBy(eventKind, 'calendarId', calendarId)),
      [calendarId],
    ),
  );
  return (
    <Card grows title={t('sharing.calendars.upcoming')}>
      {upcomingEvents.length === 0 && <Text size="label">{t('sharing.calendars.noEvents')}</Text>}
      {upcomingEvents.slice(0, MAX_EVENT_COUNT).map(({ id, occurrence }) => (
        <Touchable key={id} onPress={() => openScreen('EventDetail', { id })}>
          <Text>{occurrence.title}</Text>
          <Text size="caption" tone="secondary">
            {formatTiming(occurrence)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
