import { createConflictError } from '../../errors';
import {
  assertCanAddHabit,
  getHabitLogId,
  habitKind,
  habitLogKind,
  MAX_HABIT_COUNT,
  requireEditableHabit,
  type Habit,
} from '../../habits';
import { createRecord, type Change } from '../../records';
import { addDays, type LocalDate } from '../../time';
import { toNameKey, type HabitDraft } from '../sources';
import {
  createIdGenerator,
  type PlanningContext,
  type RowPlan,
  type RowPlanner,
} from './importPlan';

function createRowPlan(
  habitId: string,
  habitChanges: Change[],
  ticks: HabitDraft['ticks'],
): RowPlan {
  function* listChanges() {
    yield* habitChanges;
    for (const tick of ticks) {
      yield createRecord(habitLogKind, { ...tick, id: getHabitLogId(habitId, tick.date), habitId });
    }
  }
  const description = `${ticks.length} ticked ${ticks.length === 1 ? 'day' : 'days'}`;
  return { changes: listChanges(), description, tickCount: ticks.length };
}

/** An archived habit was active until its last tick, so its history keeps its streaks. */
function listPastSchedules({ fields, ticks }: HabitDraft): Habit['pastSchedules'] {
  const { weekdays, targetPerDay, archived } = fields;
  const lastTick = ticks.at(-1);
  if (!archived || !lastTick) return [];
  return [{ weekdays, targetPerDay, archived: false, endDate: addDays(lastTick.date, 1) }];
}

/** `context.records` holds the user's habits. A day that already has a log is never changed. */
export function createHabitPlanner(
  context: PlanningContext,
  loggedDatesByHabitId: Map<string, Set<LocalDate>>,
): RowPlanner<HabitDraft> {
  const { records, userId, now } = context;
  const generateId = createIdGenerator('habit', userId);
  const unmatchedHabits = new Map(records.list(habitKind).map((habit) => [habit.id, habit]));

  function planNewHabit(id: string, draft: HabitDraft, rowNumber: number): RowPlan {
    if (!draft.fields.archived) assertCanAddHabit(context);
    if (records.list(habitKind).length >= MAX_HABIT_COUNT) {
      throw createConflictError(`You can keep up to ${MAX_HABIT_COUNT} habits.`);
    }
    const change = createRecord(habitKind, {
      ...draft.fields,
      id,
      userId,
      reminderTime: null,
      pastSchedules: listPastSchedules(draft),
      // Habits are listed by `createdAt`, so this keeps the order of the file.
      createdAt: new Date(Date.parse(now) + rowNumber).toISOString(),
    });
    records.apply([change]);
    return createRowPlan(id, [change], draft.ticks);
  }

  function planMissingTicks({ id }: Habit, { ticks }: HabitDraft): RowPlan | null {
    const missingTicks = ticks.filter(({ date }) => !loggedDatesByHabitId.get(id)?.has(date));
    if (missingTicks.length === 0) return null;
    requireEditableHabit(context, id);
    const reason = 'You already have this habit, so only the days that it lacks are added.';
    return { ...createRowPlan(id, [], missingTicks), reason };
  }

  return (draft, rowNumber) => {
    const nameKey = toNameKey(draft.fields.name);
    const id = generateId(nameKey);
    const habit =
      records.get(habitKind, id) ??
      [...unmatchedHabits.values()].find(({ name }) => toNameKey(name) === nameKey);
    if (!habit) return planNewHabit(id, draft, rowNumber);
    // Two rows of one name must not both add the same day to one habit.
    return unmatchedHabits.delete(habit.id) ? planMissingTicks(habit, draft) : null;
  };
}
