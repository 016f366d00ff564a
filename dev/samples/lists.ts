import { randomUUID } from 'node:crypto';
import { EVERY_WEEKDAY, type HabitFields } from '@daycomb/core/habits';
import { convertRepeatToRule, createRepeat } from '@daycomb/core/recurrence';
import { addDays, getWeekday, toLocalDate, type LocalDate } from '@daycomb/core/time';
import type { UserClient } from '../server/apiClient';
import type { SampleAccounts } from './sampleAccounts';

interface SampleHabit extends HabitFields {
  ageInDays: number;
  missedDaysAgo: number[];
  countToday: number;
}

const HOLIDAY_DAYS_AGO = { first: 40, last: 36 };

const HABITS: SampleHabit[] = [
  {
    name: 'Run',
    weekdays: [1, 2, 3, 4, 5],
    targetPerDay: 1,
    reminderTime: '07:00',
    ageInDays: 80,
    missedDaysAgo: [17, 18, 29, 45, 51, 58, 59, 66, 73],
    countToday: 1,
  },
  {
    name: 'Read',
    weekdays: EVERY_WEEKDAY,
    targetPerDay: 1,
    reminderTime: '21:30',
    ageInDays: 80,
    missedDaysAgo: [5, 11, 12, 31, 47, 52, 55, 61, 68, 69, 74, 77],
    countToday: 0,
  },
  {
    name: 'Water',
    weekdays: EVERY_WEEKDAY,
    targetPerDay: 4,
    reminderTime: null,
    ageInDays: 9,
    missedDaysAgo: [6],
    countToday: 2,
  },
];

function createItem(user: UserClient, path: string, fields: object) {
  return user.call('POST', path, { id: randomUUID(), ...fields });
}

async function seedHabit(user: UserClient, today: LocalDate, sample: SampleHabit): Promise<void> {
  const { ageInDays, missedDaysAgo, countToday, ...fields } = sample;
  const startDate = addDays(today, -ageInDays);
  const { id } = await createItem(user, '/habits', { ...fields, startDate });
  const firstDate = addDays(today, -HOLIDAY_DAYS_AGO.first);
  const lastDate = addDays(today, -HOLIDAY_DAYS_AGO.last);
  if (startDate < firstDate)
    await user.call('POST', `/habits/${id}/skips`, { firstDate, lastDate });

  for (let daysAgo = ageInDays; daysAgo >= 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    const isHoliday = firstDate <= date && date <= lastDate;
    const isScheduled = fields.weekdays.includes(getWeekday(date));
    if (!isScheduled || isHoliday || missedDaysAgo.includes(daysAgo)) continue;
    const tickCount = daysAgo === 0 ? countToday : fields.targetPerDay;
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) {
      await user.call('POST', `/habits/${id}/ticks`, { date });
    }
  }
}

async function seedTodos(user: UserClient, today: LocalDate, now: string): Promise<void> {
  const home = await createItem(user, '/todo-lists', { name: 'Home' });
  const shopping = await createItem(user, '/todo-lists', { name: 'Shopping' });
  const tomorrow = addDays(today, 1);
  const todos = [
    { title: 'Sign the school trip form', priority: 'high', dueDate: today },
    { title: 'Return library books', dueDate: addDays(today, -2) },
    {
      title: 'Renew passports',
      priority: 'medium',
      dueDate: addDays(today, 9),
      notes: 'The photo booth at the station takes cards.',
    },
    {
      title: 'Put the bins out',
      dueDate: tomorrow,
      reminderTime: '19:00',
      rrule: convertRepeatToRule(createRepeat('weekly'), tomorrow),
    },
    { title: 'Find a piano teacher', priority: 'low' },
    { title: 'Pay for swimming lessons', doneAt: now },
    { title: 'Bleed the radiators', listId: home.id },
    { title: 'Book the boiler service', listId: home.id, dueDate: addDays(today, 5) },
    ...['Oat milk', 'Lemons', 'Birthday candles'].map((title) => ({ title, listId: shopping.id })),
  ];
  for (const todo of todos) await createItem(user, '/todos', todo);
}

async function seedCountdowns(user: UserClient, today: LocalDate, timeZone: string): Promise<void> {
  const countdowns = [
    { title: 'Lisbon', emoji: '✈️', targetDate: addDays(today, 19) },
    { title: 'Mia turns eight', emoji: '🎂', targetDate: addDays(today, 47) },
    { title: 'Half marathon', emoji: '🏃', targetDate: addDays(today, 112) },
    { title: 'Moving day', emoji: '📦', targetDate: addDays(today, -30) },
  ];
  for (const fields of countdowns) await createItem(user, '/countdowns', { ...fields, timeZone });
}

export async function seedLists({ robin, now, zone }: SampleAccounts): Promise<void> {
  const today = toLocalDate(now, zone);
  for (const habit of HABITS) await seedHabit(robin, today, habit);
  await seedTodos(robin, today, now);
  await seedCountdowns(robin, today, zone);
}
