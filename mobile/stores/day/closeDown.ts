import { findReadOnlyRefusal } from '@daycomb/core/business';
import { getDateRange, type CalendarEntry } from '@daycomb/core/calendar';
import {
  findFirstTrip,
  listUninvoicedJobs,
  needsReminder,
  selectUntickedHabits,
} from '@daycomb/core/day';
import { getHabitDay, listHabits, tickHabit, type Habit } from '@daycomb/core/habits';
import type { RecordReader } from '@daycomb/core/records';
import { addDays, type Instant } from '@daycomb/core/time';
import { getTripKey } from '@daycomb/core/travel';
import { t } from 'i18next';
import { useCallback } from 'react';
import { listMemberships } from '../business/membership';
import { useClock, useLocale } from '../clock';
import { listUnpaidInvoices } from '../documents/selectors';
import { playConfirmHaptic, showUndoNotice } from '../feedback';
import { useReadOnlyIds } from '../lists/limits';
import { getRecords, runCommand, useRecords } from '../records';
import { getSession } from '../session';
import { useCommitments } from './commitments';
import { useDismissals } from './dismissals';

function selectOpenBilling(records: RecordReader, now: Instant) {
  const context = { records, now, userId: getSession().userId };
  const businesses = listMemberships(records)
    .filter(({ business, isAdmin }) => isAdmin && !findReadOnlyRefusal(context, business))
    .map(({ business }) => business);
  return {
    jobs: businesses.flatMap(({ id }) => listUninvoicedJobs(records, id, now)),
    invoices: businesses.flatMap(({ id, timeZone }) =>
      listUnpaidInvoices(records, id).filter((invoice) => needsReminder(invoice, now, timeZone)),
    ),
  };
}

/** The jobs to invoice and the invoices to send reminders for, wherever the user may do so. */
export function useOpenBilling() {
  const now = useClock((clock) => clock.now);
  return useRecords(useCallback((records) => selectOpenBilling(records, now), [now]));
}

export function useUntickedHabits(): Habit[] {
  const today = useClock((clock) => clock.today);
  const habits = useRecords(listHabits);
  const readOnlyIds = useReadOnlyIds('habits', habits);
  return useRecords(
    useCallback((records) => selectUntickedHabits(records, habits, today), [habits, today]),
  ).filter(({ id }) => !readOnlyIds.has(id));
}

/** Undefined once the user has dismissed the trip, until it is moved. */
export function useFirstTripTomorrow(): CalendarEntry | undefined {
  const { now, today } = useClock();
  const { zone } = useLocale();
  const dismissals = useDismissals();
  const tomorrow = getDateRange(addDays(today, 1), addDays(today, 1), zone);
  const trip = findFirstTrip(useCommitments(tomorrow), tomorrow, now);
  return trip && getTripKey(trip) in dismissals ? undefined : trip;
}

/** Adds the ticks that today still lacks to reach the habit's target. */
export function completeHabit(habit: Habit): void {
  const date = useClock.getState().today;
  const { count, target } = getHabitDay(getRecords(), habit, date);

  function applyTicks(delta: 1 | -1) {
    for (let index = count; index < target; index++) {
      runCommand(tickHabit, { habitId: habit.id, date, delta });
    }
  }

  applyTicks(1);
  playConfirmHaptic();
  showUndoNotice(t('day.closeDown.habitDone', { name: habit.name }), () => applyTicks(-1));
}
