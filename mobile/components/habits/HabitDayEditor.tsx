import {
  findSkip,
  getHabitDay,
  MAX_LOG_COUNT,
  skipHabitDays,
  tickHabit,
  type Habit,
  type HabitDay,
} from '@daycomb/core/habits';
import type { RecordReader } from '@daycomb/core/records';
import { addDays, getWeekday, getWeekStart, listDates, type LocalDate } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import { formatProgress } from '@/stores/lists/format';
import { runCommand, useRecords } from '@/stores/records';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ToggleRow } from '../forms/ToggleRow';
import { DayMark } from './DayMarks';

type Props = {
  habit: Habit;
  chartDays: HabitDay[];
  date: LocalDate;
  onSelectDate(date: LocalDate): void;
};

/** Reaches any past day through full-size targets, and ticks or skips it. */
export function HabitDayEditor({ habit, chartDays, date, onSelectDate }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const today = useClock((clock) => clock.today);
  const weekStart = getWeekStart(date, useLocale().firstWeekday);
  const habitId = habit.id;

  function selectDay(records: RecordReader, dayDate: LocalDate): HabitDay {
    return chartDays.find((day) => day.date === dayDate) ?? getHabitDay(records, habit, dayDate);
  }
  const { count, target, status } = useRecords((records) => selectDay(records, date));
  const weekDays = useRecords((records) =>
    listDates(weekStart, 7).map((dayDate) => selectDay(records, dayDate)),
  );

  return (
    <>
      <Row align="stretch">
        <IconButton
          icon="chevronLeft"
          label={t('lists.habits.previousWeek')}
          onPress={() => onSelectDate(addDays(date, -7))}
        />
        <Card fill="cell" style={styles.value}>
          <Text size="label" align="center">
            {formatDate(date, 'full')}
          </Text>
        </Card>
        <IconButton
          icon="chevronRight"
          label={t('lists.habits.nextWeek')}
          disabled={addDays(weekStart, 7) > today}
          onPress={() => onSelectDate(addDays(date, 7))}
        />
      </Row>
      <Row role="radiogroup" gap={0} align="stretch">
        {weekDays.map((day) => (
          <Touchable
            key={day.date}
            role="radio"
            aria-checked={day.date === date}
            aria-label={`${formatDate(day.date, 'full')}: ${t(`lists.habits.status.${day.status}`)}`}
            isOutlined={day.date === date}
            fill={day.date === date ? 'solid' : undefined}
            disabled={day.date > today}
            onPress={() => onSelectDate(day.date)}
            style={styles.day}
          >
            <Text size="tiny" tone="secondary">
              {formatWeekday(getWeekday(day.date))}
            </Text>
            <DayMark day={day} size={26} />
            <Text size="caption">{Number(day.date.slice(8))}</Text>
          </Touchable>
        ))}
      </Row>
      <Row align="stretch" style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('lists.habits.untick')}
          disabled={count === 0}
          onPress={() => runCommand(tickHabit, { habitId, date, delta: -1 })}
        />
        <Card fill="cell" style={styles.value}>
          <Text align="center" aria-live="polite">
            {joinDetails(t(`lists.habits.status.${status}`), formatProgress(count, target))}
          </Text>
        </Card>
        <IconButton
          variant="primary"
          icon="plus"
          label={t('lists.habits.tick')}
          disabled={count === MAX_LOG_COUNT}
          onPress={() => runCommand(tickHabit, { habitId, date })}
        />
      </Row>
      <ToggleRow
        label={t('lists.habits.skipDay')}
        description={t('lists.habits.skipDayHint')}
        value={findSkip(habit.skips, date) !== undefined}
        onChange={(skipped) =>
          runCommand(skipHabitDays, { habitId, firstDate: date, lastDate: date, skipped })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', paddingVertical: 0 },
  day: { flex: 1, alignItems: 'center', gap: 2, minHeight: 76, paddingVertical: GAP },
  stepper: { minHeight: ROW_HEIGHT },
});
