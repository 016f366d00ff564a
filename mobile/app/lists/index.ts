import {
  countdownKind,
  createCountdown,
  deleteCountdown,
  updateCountdown,
} from '@daycomb/core/countdowns';
import {
  createHabit,
  deleteHabit,
  habitKind,
  habitLogKind,
  skipHabitDays,
  tickHabit,
  updateHabit,
} from '@daycomb/core/habits';
import type { LocalDate } from '@daycomb/core/time';
import {
  clearDoneTodos,
  completeTodo,
  createTodo,
  createTodoList,
  deleteTodo,
  deleteTodoList,
  reorderTodoLists,
  todoKind,
  todoListKind,
  updateTodo,
  updateTodoList,
  type TodoFields,
} from '@daycomb/core/todos';
import { TodayCountdownsCard } from '@/components/countdowns/TodayCountdownsCard';
import { TodayHabitsCard } from '@/components/habits/TodayHabitsCard';
import { TodayTodosCard } from '@/components/todos/TodayTodosCard';
import { useClock } from '@/stores/clock';
import { openNewCountdown } from '@/stores/countdowns/countdowns';
import type { AppFeature } from '@/stores/feature';
import { runAction } from '@/stores/feedback';
import { openNewHabit } from '@/stores/habits/actions';
import { answerHabitReminder, planHabitReminders } from '@/stores/habits/reminders';
import { openScreen } from '@/stores/navigation';
import { setTodoDraft } from '@/stores/todos/draft';
import { answerTodoReminder, planTodoReminders } from '@/stores/todos/reminders';
import { CountdownArchiveScreen } from '../countdowns/CountdownArchiveScreen';
import { CountdownEditorScreen } from '../countdowns/CountdownEditorScreen';
import { HabitArchiveScreen } from '../habits/HabitArchiveScreen';
import { HabitBreakScreen } from '../habits/HabitBreakScreen';
import { HabitEditorScreen } from '../habits/HabitEditorScreen';
import { HabitScreen } from '../habits/HabitScreen';
import { TodoEditorScreen } from '../todos/TodoEditorScreen';
import { TodoListEditorScreen } from '../todos/TodoListEditorScreen';
import { TodoListsScreen } from '../todos/TodoListsScreen';
import { ListsScreen } from './ListsScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Habit: { id: string; date?: LocalDate };
    HabitEditor: { id: string } | undefined;
    HabitBreak: { habitId: string } | undefined;
    HabitArchive: undefined;
    /** Without `id`, the other parameters are the initial values of a new to-do. */
    TodoEditor: ({ id?: string } & Partial<TodoFields>) | undefined;
    TodoLists: undefined;
    TodoListEditor: { id: string } | undefined;
    CountdownEditor: { id: string } | undefined;
    CountdownArchive: undefined;
  }
}

export const listsFeature: AppFeature = {
  kinds: [habitKind, habitLogKind, todoListKind, todoKind, countdownKind],
  commands: [
    createHabit,
    updateHabit,
    deleteHabit,
    tickHabit,
    skipHabitDays,
    createTodoList,
    updateTodoList,
    reorderTodoLists,
    deleteTodoList,
    clearDoneTodos,
    createTodo,
    updateTodo,
    completeTodo,
    deleteTodo,
    createCountdown,
    updateCountdown,
    deleteCountdown,
  ],
  tab: { name: 'Lists', icon: 'list', Component: ListsScreen },
  screens: {
    Habit: { Component: HabitScreen, path: 'habits/:id' },
    HabitEditor: { Component: HabitEditorScreen },
    HabitBreak: { Component: HabitBreakScreen },
    HabitArchive: { Component: HabitArchiveScreen },
    TodoEditor: { Component: TodoEditorScreen, path: 'todos/:id?' },
    TodoLists: { Component: TodoListsScreen },
    TodoListEditor: { Component: TodoListEditorScreen },
    CountdownEditor: { Component: CountdownEditorScreen, path: 'countdowns/:id' },
    CountdownArchive: { Component: CountdownArchiveScreen },
  },
  linkActions: {
    'habits/:habitId/done/:date': (params) => runAction(() => answerHabitReminder(params)),
    'todos/:id/done/:date': (params) => runAction(() => answerTodoReminder(params)),
  },
  todayCards: [
    { order: 30, Component: TodayHabitsCard },
    { order: 40, Component: TodayTodosCard },
    { order: 50, Component: TodayCountdownsCard },
  ],
  createActions: [
    {
      labelKey: 'lists.todos.one',
      icon: 'list',
      onPress: () => openScreen('TodoEditor', { dueDate: useClock.getState().today }),
    },
    { labelKey: 'lists.habits.one', icon: 'hexagon', onPress: openNewHabit },
    { labelKey: 'lists.countdowns.one', icon: 'hourglass', onPress: openNewCountdown },
  ],
  planReminders: (context) => [...planHabitReminders(context), ...planTodoReminders(context)],
  onSessionStart: () => () => setTodoDraft(''),
};
