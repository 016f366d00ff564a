import type { EventFields, EventTiming } from '../calendar';
import { addDays, addMinutes, combineDateAndTime, type LocalDate } from '../time';
import type { TodoFields } from '../todos';
import type { ParsedSchedule } from './parseSchedule';

const DEFAULT_DURATION_MINUTES = 60;

function getTiming(schedule: ParsedSchedule, date: LocalDate, timeZone: string): EventTiming {
  const { time, endDate, endTime } = schedule;
  if (!time) return { allDay: true, start: date, end: endDate ?? date, timeZone };

  const start = combineDateAndTime(date, time, timeZone);
  if (!endTime)
    return { allDay: false, start, end: addMinutes(start, DEFAULT_DURATION_MINUTES), timeZone };
  const earliestEndDate = endTime < time ? addDays(date, 1) : date;
  const lastDate = endDate && endDate > earliestEndDate ? endDate : earliestEndDate;
  return { allDay: false, start, end: combineDateAndTime(lastDate, endTime, timeZone), timeZone };
}

/** Without a time the event lasts all day, and without a date it is on `today`. */
export function convertScheduleToEvent(
  schedule: ParsedSchedule,
  today: LocalDate,
  zone: string,
): EventTiming & Pick<EventFields, 'title' | 'rrule'> {
  const { title, date, rrule } = schedule;
  return { title, rrule, ...getTiming(schedule, date ?? today, zone) };
}

export function convertScheduleToTodo({ title, date, time, rrule }: ParsedSchedule) {
  return { title, dueDate: date, reminderTime: time, rrule } satisfies Partial<TodoFields>;
}
