import { getDateRange } from '@daycomb/core/calendar';
import type { ParsedSchedule } from '@daycomb/core/capture';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { formatEntryPeriod, formatRule } from '@/stores/calendar/format';
import { getDraftEvent, type DraftKind } from '@/stores/capture/quickAdd';
import { getFormatter, joinDetails } from '@/stores/format';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

function formatEventSchedule(schedule: ParsedSchedule): string {
  const event = getDraftEvent(schedule);
  const range = event.allDay ? getDateRange(event.start, event.end, event.timeZone) : event;
  return formatEntryPeriod({ ...range, allDay: event.allDay });
}

function formatTodoSchedule({ date, time }: ParsedSchedule): string {
  if (!date) return t('capture.quickAdd.noDate');
  const { formatDate, formatTimeOfDay } = getFormatter();
  return joinDetails(
    t('capture.quickAdd.due', { date: formatDate(date) }),
    time && t('capture.quickAdd.reminder', { time: formatTimeOfDay(time) }),
  );
}

type Props = { kind: DraftKind; schedule: ParsedSchedule };

/** Shows how the typed text was understood. */
export function DraftCard({ kind, schedule }: Props) {
  const { title, date, rrule } = schedule;
  return (
    <Card grows title={t('capture.quickAdd.understood')} aria-live="polite" style={styles.card}>
      <Text size="display" tone={title ? 'text' : 'secondary'}>
        {title || t('capture.quickAdd.untitled')}
      </Text>
      <Text>{kind === 'event' ? formatEventSchedule(schedule) : formatTodoSchedule(schedule)}</Text>
      {rrule !== null && date !== null && <Text tone="secondary">{formatRule(rrule, date)}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'flex-end' } });
