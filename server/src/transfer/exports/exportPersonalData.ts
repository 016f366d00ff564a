import { Readable } from 'node:stream';
import { formatWeekdays, ID_HEADER } from '@daycomb/core/transfer';
import { eq } from 'drizzle-orm';
import { syncedUsers } from '../../accounts/synced';
import { users } from '../../accounts/tables';
import { exportCalendar } from '../../calendar/ics/exportCalendar';
import { syncedCategories } from '../../calendar/synced';
import { categories } from '../../calendar/tables';
import { syncedCountdowns } from '../../countdowns/synced';
import { countdowns } from '../../countdowns/tables';
import { isAnyOf } from '../../db/columns';
import { syncedHabitLogs, syncedHabits } from '../../habits/synced';
import { habitLogs, habits } from '../../habits/tables';
import { syncedTodoLists, syncedTodos } from '../../todos/synced';
import { todoLists, todos } from '../../todos/tables';
import type { AccountReader } from './accountReader';
import type { ArchiveDirectory } from './archive';

async function exportProfile(reader: AccountReader, root: ArchiveDirectory) {
  const accounts = await reader.readAll(syncedUsers, eq(users.id, reader.userId));
  const photoName = await reader.copyMedia(root, 'profile-photo', accounts[0]?.avatarKey ?? null);
  await root.addCsv('account.csv', [accounts], {
    Name: (user) => user.displayName,
    Handle: (user) => user.handle,
    Email: (user) => user.email,
    Photo: () => photoName,
    Plan: (user) => user.plan,
    'Who can message me': (user) => user.messagePolicy,
    'Read receipts': (user) => user.readReceipts,
    'Holiday country': (user) => user.holidayCountry,
    'Default reminder (minutes)': (user) => user.defaultReminder,
    Created: (user) => user.createdAt,
    [ID_HEADER]: (user) => user.id,
  });
}

async function exportEvents(reader: AccountReader, root: ArchiveDirectory) {
  const { context, userId } = reader;
  const calendar = Readable.from(exportCalendar(context, userId), { objectMode: false });
  await root.addFile('calendar.ics', calendar);
  const pages = reader.readPages(syncedCategories, eq(categories.userId, userId), categories.name);
  await root.addCsv('categories.csv', pages, {
    Category: (category) => category.name,
    Colour: (category) => category.color,
  });
}

/** The to-do importer reads these columns back. */
async function exportTodos(reader: AccountReader, root: ArchiveDirectory) {
  const lists = await reader.readAll(syncedTodoLists, eq(todoLists.userId, reader.userId));
  const listNames = new Map(lists.map(({ id, name }) => [id, name]));
  const isOwnTodo = isAnyOf(todos.listId, [...listNames.keys()]);
  await root.addCsv('to-dos.csv', reader.readPages(syncedTodos, isOwnTodo, todos.createdAt), {
    List: (todo) => listNames.get(todo.listId),
    Title: (todo) => todo.title,
    Notes: (todo) => todo.notes,
    Priority: (todo) => todo.priority,
    'Due date': (todo) => todo.dueDate,
    Reminder: (todo) => todo.reminderTime,
    Repeat: (todo) => todo.rrule,
    Done: (todo) => todo.done,
    Completed: (todo) => todo.doneAt,
    Created: (todo) => todo.createdAt,
    [ID_HEADER]: (todo) => todo.id,
  });
}

async function exportHabits(reader: AccountReader, root: ArchiveDirectory) {
  const isOwnHabit = eq(habits.userId, reader.userId);
  const ownHabits = await reader.readAll(syncedHabits, isOwnHabit, habits.createdAt);
  await root.addCsv('habits.csv', [ownHabits], {
    Habit: (habit) => habit.name,
    Days: (habit) => formatWeekdays(habit.weekdays),
    'Times a day': (habit) => habit.targetPerDay,
    Reminder: (habit) => habit.reminderTime,
    Started: (habit) => habit.startDate,
    Breaks: ({ skips }) => skips.map((skip) => `${skip.firstDate} to ${skip.lastDate}`).join(', '),
    Archived: (habit) => habit.archived,
    [ID_HEADER]: (habit) => habit.id,
  });

  const habitNames = new Map(ownHabits.map(({ id, name }) => [id, name]));
  const isOwnLog = isAnyOf(habitLogs.habitId, [...habitNames.keys()]);
  const pages = reader.readPages(syncedHabitLogs, isOwnLog, habitLogs.habitId, habitLogs.date);
  await root.addCsv('habit-history.csv', pages, {
    Habit: (log) => habitNames.get(log.habitId),
    Date: (log) => log.date,
    Times: (log) => log.count,
    'Habit ID': (log) => log.habitId,
  });
}

async function exportCountdowns(reader: AccountReader, root: ArchiveDirectory) {
  const isOwnCountdown = eq(countdowns.userId, reader.userId);
  const pages = reader.readPages(syncedCountdowns, isOwnCountdown, countdowns.targetAt);
  await root.addCsv('countdowns.csv', pages, {
    Title: (countdown) => countdown.title,
    Emoji: (countdown) => countdown.emoji,
    Target: (countdown) => countdown.targetDate ?? countdown.targetAt,
    Archived: (countdown) => countdown.archived,
  });
}

export async function exportPersonalData(reader: AccountReader, root: ArchiveDirectory) {
  await exportProfile(reader, root);
  await exportEvents(reader, root);
  await exportTodos(reader, root);
  await exportHabits(reader, root);
  await exportCountdowns(reader, root);
}
