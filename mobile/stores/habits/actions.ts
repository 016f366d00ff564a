import {
  assertCanAddHabit,
  deleteHabit,
  getHabitDay,
  isTargetReached,
  requireEditableHabit,
  tickHabit,
  updateHabit,
  type Habit,
} from '@daycomb/core/habits';
import type { LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { useClock } from '../clock';
import { confirmDeletion } from '../dialog';
import { playConfirmHaptic, showUndoNotice } from '../feedback';
import { joinDetails } from '../format';
import { formatProgress, formatRelativeDate } from '../lists/format';
import { getCommandContext } from '../lists/limits';
import { goBack, openScreen } from '../navigation';
import { getRecords, runCommand } from '../records';

export function openNewHabit(): void {
  assertCanAddHabit(getCommandContext());
  openScreen('HabitEditor');
}

export function openHabitEditor(id: string): void {
  requireEditableHabit(getCommandContext(), id);
  openScreen('HabitEditor', { id });
}

export function showTickNotice(habit: Habit, date: LocalDate): void {
  const { count, target } = getHabitDay(getRecords(), habit, date);
  const detail = joinDetails(
    target === 1 ? t('common.done') : formatProgress(count, target),
    formatRelativeDate(date, useClock.getState().today),
  );
  showUndoNotice(t('lists.habits.tickNotice', { name: habit.name, detail }), () =>
    runCommand(tickHabit, { habitId: habit.id, date, delta: -1 }),
  );
}

/** Adds a tick to today, or removes one if today's target is already reached. */
export function toggleTodayTick(habit: Habit): void {
  const date = useClock.getState().today;
  const day = getHabitDay(getRecords(), habit, date);
  const delta = isTargetReached(day) ? -1 : 1;
  runCommand(tickHabit, { habitId: habit.id, date, delta });
  playConfirmHaptic();
  // With a target of 1, a second tap is the undo.
  if (delta === 1 && day.target > 1) showTickNotice(habit, date);
}

export function setHabitArchived(id: string, archived: boolean): void {
  runCommand(updateHabit, { id, archived, effectiveDate: useClock.getState().today });
}

export function archiveHabitAndLeave({ id, name }: Habit): void {
  setHabitArchived(id, true);
  goBack();
  showUndoNotice(t('lists.archivedNotice', { name }), () => setHabitArchived(id, false));
}

export async function deleteHabitAndLeave({ id, name }: Habit): Promise<void> {
  const question = t('lists.deleteQuestion', { name });
  if (!(await confirmDeletion(question, t('lists.habits.deleteMessage')))) return;
  runCommand(deleteHabit, { id });
  goBack();
}
