import { areListsIdentical } from '@daycomb/core/collections';
import {
  computeHabitProgress,
  habitLogKind,
  type Habit,
  type HabitLog,
  type HabitProgress,
} from '@daycomb/core/habits';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback } from 'react';
import { useClock, useLocale } from '../clock';

interface CachedProgress {
  logs: HabitLog[];
  calendarKey: string;
  progress: HabitProgress;
}

const progressCache = new WeakMap<Habit, CachedProgress>();

/** The selector returns the same object until its habit changes, so a tick recounts only one. */
export function useProgressSelector(): (records: RecordReader, habit: Habit) => HabitProgress {
  const today = useClock((clock) => clock.today);
  const firstWeekday = useLocale((locale) => locale.firstWeekday);
  return useCallback(
    (records, habit) => {
      const logs = records.listBy(habitLogKind, 'habitId', habit.id);
      const calendarKey = `${today} ${firstWeekday}`;
      const cached = progressCache.get(habit);
      if (cached?.calendarKey === calendarKey && areListsIdentical(cached.logs, logs)) {
        return cached.progress;
      }
      const progress = computeHabitProgress(habit, logs, today, firstWeekday);
      progressCache.set(habit, { logs, calendarKey, progress });
      return progress;
    },
    [today, firstWeekday],
  );
}
