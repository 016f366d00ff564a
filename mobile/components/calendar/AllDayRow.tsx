import { layOutBars, spansWholeDay, type CalendarEntry } from '@daycomb/core/calendar';
import type { LocalDate } from '@daycomb/core/time';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatEntryPeriod } from '@/stores/calendar/format';
import { useLocale } from '@/stores/clock';
import { EntryTile } from './EntryTile';
import { getBarExtent, HOUR_AXIS_WIDTH } from './geometry';

const BAR_ROW_HEIGHT = 28;
/** The gap at each end of a bar, as a fraction of the row's width. */
const BAR_INSET = 0.003;
/** The half row shows that there are more to scroll to. */
const MAX_VISIBLE_ROW_COUNT = 3.5;

type Props = { firstDate: LocalDate; dayCount: number; entries: CalendarEntry[] };

/** All-day and multi-day entries, above the hour grid. */
export function AllDayRow({ firstDate, dayCount, entries }: Props) {
  const bars = layOutBars(entries.filter(spansWholeDay), firstDate, dayCount, useLocale().zone);
  if (bars.length === 0) return null;
  const rowCount = Math.max(...bars.map(({ rowIndex }) => rowIndex)) + 1;
  return (
    <ScrollView style={styles.row}>
      <View style={{ height: rowCount * BAR_ROW_HEIGHT }}>
        {bars.map((bar) => (
          <EntryTile
            key={bar.entry.key}
            entry={bar.entry}
            periodLabel={formatEntryPeriod(bar.entry)}
            details={dayCount === 1 ? bar.entry.label : undefined}
            frame={{
              top: bar.rowIndex * BAR_ROW_HEIGHT,
              height: BAR_ROW_HEIGHT - 2,
              ...getBarExtent(bar, dayCount, BAR_INSET * dayCount),
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_VISIBLE_ROW_COUNT * BAR_ROW_HEIGHT,
    marginLeft: HOUR_AXIS_WIDTH,
  },
});
