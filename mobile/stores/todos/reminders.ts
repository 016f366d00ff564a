import { sortBy } from '@daycomb/core/collections';
import { requireRecord } from '@daycomb/core/records';
import { MAX_SCHEDULED_REMINDER_COUNT, type Reminder } from '@daycomb/core/reminders';
import { combineDateAndTime, toLocalDateTime, type LocalDate } from '@daycomb/core/time';
import { listTodoReminders, todoKind, type TodoReminder } from '@daycomb/core/todos';
import { dateSchema, idSchema, validateInput } from '@daycomb/core/validation';
import { t } from 'i18next';
import Joi from 'joi';
import type { ReminderContext } from '../feature';
import { showNotice } from '../feedback';
import { getRecords } from '../records';
import { completeOccurrence } from './actions';

const linkParamsSchema = Joi.object<{ id: string; date: LocalDate }>({
  id: idSchema.required(),
  date: dateSchema.required(),
});

function getWallTime({ date, time }: TodoReminder): string {
  return `${date}T${time}:00`;
}

export function planTodoReminders({ records, now, today, zone }: ReminderContext): Reminder[] {
  const wallNow = toLocalDateTime(now, zone);
  const upcoming = listTodoReminders(records, today).filter((item) => getWallTime(item) > wallNow);
  const nearest = sortBy(upcoming, getWallTime, ({ todo }) => todo.id);
  return nearest.slice(0, MAX_SCHEDULED_REMINDER_COUNT).map(({ todo, date, time }) => ({
    key: `todo ${todo.id} ${date}`,
    kind: 'reminder',
    fireAt: combineDateAndTime(date, time, zone),
    title: todo.title,
    body: t('lists.todos.dueToday'),
    link: `/todos/${todo.id}`,
    action: { label: t('common.done'), link: `/todos/${todo.id}/done/${date}` },
  }));
}

/** Completes the reminder's own occurrence and no later one, however late it is answered. */
export function answerTodoReminder(linkParams: object): void {
  const { id, date } = validateInput(linkParamsSchema, linkParams);
  const todo = requireRecord(getRecords(), todoKind, id);
  const hasRepeatedSince = todo.rrule && todo.dueDate && date < todo.dueDate;
  if (todo.done || hasRepeatedSince) {
    showNotice({ message: t('lists.todos.alreadyDoneNotice', { title: todo.title }) });
  } else {
    completeOccurrence(todo, date, date);
  }
}
