import { layOutBlocks, type CalendarEntry } from '@daycomb/core/calendar';
import { addMinutes, MINUTES_PER_DAY, type LocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { formatRange } from '@/stores/calendar/format';
import { useLocale } from '@/stores/clock';
import { playConfirmHaptic } from '@/stores/feedback';
import { joinDetails, useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { usePalette } from '@/stores/theme';
import { EntryTile } from './EntryTile';
import { convertMinutesToPoints, HOUR_HEIGHT, toPercentage } from './geometry';
import { NowLine } from './NowLine';

const SLOT_MINUTES = 30;
/** The part of its column that a tile fills. The rest separates it from its neighbour. */
const NARROW_TILE_FRACTION = 0.96;
const WIDE_TILE_FRACTION = 0.99;
/** A touch that becomes a scroll within this time highlights no slot. */
const PRESS_DELAY_MS = 120;

type Props = { date: LocalDate; entries: CalendarEntry[]; isWide: boolean };

/** One day of the hour grid. A long press on an empty slot creates an event there. */
export function DayColumn({ date, entries, isWide }: Props) {
  const palette = usePalette();
  const { zone } = useLocale();
  const { formatDate, formatTime } = useFormatter();
  const [pressedMinute, setPressedMinute] = useState<number | null>(null);
  const dateLabel = formatDate(date);

  function selectSlot({ nativeEvent }: GestureResponderEvent) {
    const slotIndex = Math.floor(nativeEvent.locationY / convertMinutesToPoints(SLOT_MINUTES));
    setPressedMinute(Math.min(slotIndex * SLOT_MINUTES, MINUTES_PER_DAY - SLOT_MINUTES));
  }

  function createEventInSlot() {
    if (pressedMinute === null) return;
    playConfirmHaptic();
    openScreen('NewEvent', {
      date,
      time: addMinutes(`${date}T00:00:00Z`, pressedMinute).slice(11, 16),
    });
  }

  return (
    <View style={styles.column}>
      <Pressable
        testID={`slots-${date}`}
        aria-hidden
        tabIndex={-1}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPressIn={selectSlot}
        onPressOut={() => setPressedMinute(null)}
        onLongPress={createEventInSlot}
        style={StyleSheet.absoluteFill}
      />
      {pressedMinute !== null && (
        <View
          style={[
            styles.slot,
            { top: convertMinutesToPoints(pressedMinute), backgroundColor: palette.cell },
          ]}
        />
      )}
      {layOutBlocks(entries, date, zone).map(({ entry, ...block }, index) => {
        const times = formatRange(formatTime(entry.start), formatTime(entry.end));
        return (
          // Keyed by index, so that turning the page updates tiles instead of mounting new ones.
          <EntryTile
            key={index}
            entry={entry}
            periodLabel={joinDetails(dateLabel, times)}
            details={isWide ? joinDetails(times, entry.locationName) : undefined}
            frame={{
              top: convertMinutesToPoints(block.startMinute),
              height: convertMinutesToPoints(block.endMinute - block.startMinute) - 1,
              left: toPercentage(block.columnIndex, block.columnCount),
              width: toPercentage(
                isWide ? WIDE_TILE_FRACTION : NARROW_TILE_FRACTION,
                block.columnCount,
              ),
            }}
          />
        );
      })}
      <NowLine date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  slot: {
    position: 'absolute',
    width: '100%',
    height: HOUR_HEIGHT,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
});
