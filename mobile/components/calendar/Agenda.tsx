import { getDateRange, isInRange, type CalendarEntry } from '@daycomb/core/calendar';
import type { LocalDate } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { openDayView } from '@/stores/calendar/page';
import { useLocale } from '@/stores/clock';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Icon } from '../icons/Icon';
import { EntryRow } from './EntryRow';

const MAX_ROW_COUNT = 20;

type Props = { date: LocalDate; entries: CalendarEntry[]; emptyTitle: string };

/** Lists those of `entries` that touch `date`. */
export function Agenda({ date, entries, emptyTitle }: Props) {
  const { t } = useTranslation();
  const day = getDateRange(date, date, useLocale().zone);
  const dayEntries = entries.filter((entry) => isInRange(entry, day));

  if (dayEntries.length === 0) {
    return (
      <Column align="center" style={styles.empty}>
        <Icon name="calendar" size={32} tone="secondary" />
        <Text align="center">{emptyTitle}</Text>
        <Text size="caption" tone="secondary" align="center">
          {t('calendar.today.emptyMessage')}
        </Text>
      </Column>
    );
  }
  return (
    <Column gap={0}>
      {dayEntries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <EntryRow key={entry.key} entry={entry} day={day} />
      ))}
      {dayEntries.length > MAX_ROW_COUNT && (
        <Button
          isCompact
          label={t('calendar.today.showAll', { count: dayEntries.length })}
          onPress={() => openDayView(date)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', padding: INSET },
});
