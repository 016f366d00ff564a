import { layOutBars, type CalendarEntry, type EntryBar } from '@daycomb/core/calendar';
import { listDates, type LocalDate } from '@daycomb/core/time';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMarkColor } from '@/constants/theme';
import { selectDate } from '@/stores/calendar/page';
import { useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { usePalette } from '@/stores/theme';
import { Row } from '../common/Layout';
import { DateCell } from './DateCell';
import { DAYS_PER_WEEK, getBarExtent } from './geometry';

const MAX_BAR_ROW_COUNT = 3;
const FIRST_BAR_TOP = 32;
const BAR_ROW_HEIGHT = 6;
/** The gap at each end of a bar, as a fraction of a day's width. */
const BAR_INSET = 0.14;

type BarProps = Omit<EntryBar, 'entry'> & { color: string };

const Bar = memo(function Bar({ color, rowIndex, ...dayIndexes }: BarProps) {
  const backgroundColor = getMarkColor(color, usePalette());
  const top = FIRST_BAR_TOP + rowIndex * BAR_ROW_HEIGHT;
  const extent = getBarExtent(dayIndexes, DAYS_PER_WEEK, BAR_INSET);
  return <View style={[styles.bar, extent, { top, backgroundColor }]} />;
});

type Props = { firstDate: LocalDate; selectedDate: LocalDate; entries: CalendarEntry[] };

/** One week of the month grid, with a thin bar for each of a day's first entries. */
export function MonthWeekRow({ firstDate, selectedDate, entries }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { zone } = useLocale();
  const bars = useMemo(
    () => layOutBars(entries, firstDate, DAYS_PER_WEEK, zone),
    [entries, firstDate, zone],
  );

  return (
    <Row gap={0}>
      {listDates(firstDate, DAYS_PER_WEEK).map((date, index) => (
        <DateCell
          key={index}
          date={date}
          label={t('calendar.dayWithEntries', {
            date: formatDate(date, 'full'),
            count: bars.filter((bar) => bar.firstDayIndex <= index && index <= bar.lastDayIndex)
              .length,
          })}
          isSelected={date === selectedDate}
          onPress={selectDate}
          onLongPress={() => openScreen('NewEvent', { date })}
          isMuted={date.slice(0, 7) !== selectedDate.slice(0, 7)}
          style={styles.cell}
        />
      ))}
      {bars
        .filter(({ rowIndex }) => rowIndex < MAX_BAR_ROW_COUNT)
        .map(({ entry, ...position }, index) => (
          <Bar key={index} color={entry.color} {...position} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { height: 54, justifyContent: 'flex-start' },
  bar: { position: 'absolute', height: 4, borderRadius: 2, pointerEvents: 'none' },
});
