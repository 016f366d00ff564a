import { randomUUID } from 'node:crypto';
import { categoryKind, type EventFields } from '@daycomb/core/calendar';
import {
  addDays,
  combineDateAndTime,
  getWeekStart,
  toLocalDate,
  type LocalDate,
} from '@daycomb/core/time';
import { getSamplePlace } from '../server/travel/gazetteer';
import type { SampleAccounts } from './sampleAccounts';

type SampleEvent = Partial<EventFields> & { category: 'Work' | 'Family' | 'Self' };

function listSampleEvents(today: LocalDate, zone: string): SampleEvent[] {
  const firstMonday = addDays(getWeekStart(today, 1), -28);

  function createTimes(baseDate: LocalDate, dayOffset: number, start: string, end: string) {
    const date = addDays(baseDate, dayOffset);
    return {
      start: combineDateAndTime(date, start, zone),
      end: combineDateAndTime(date, end, zone),
    };
  }
  function createDates(firstDayOffset: number, lastDayOffset: number) {
    return {
      allDay: true,
      start: addDays(today, firstDayOffset),
      end: addDays(today, lastDayOffset),
    };
  }

  return [
    {
      title: 'Run',
      category: 'Self',
      ...createTimes(firstMonday, 0, '07:30', '08:15'),
      rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR',
    },
    {
      title: 'Team call',
      category: 'Work',
      ...createTimes(firstMonday, 0, '09:00', '10:00'),
      rrule: 'FREQ=WEEKLY;BYDAY=MO,TH',
      reminders: [5],
    },
    {
      title: 'School pick-up',
      category: 'Family',
      ...createTimes(firstMonday, 1, '15:15', '16:00'),
      rrule: 'FREQ=WEEKLY;BYDAY=TU,TH',
      ...getSamplePlace('school'),
      travelAlert: true,
      reminders: [30],
      notes: 'Bring the swim bag.',
    },
    {
      title: 'Swim',
      category: 'Family',
      ...createTimes(firstMonday, 5, '10:00', '11:30'),
      rrule: 'FREQ=WEEKLY;BYDAY=SA',
      ...getSamplePlace('pool'),
      travelAlert: true,
      reminders: [60],
    },
    {
      title: 'Book club',
      category: 'Self',
      ...createTimes(firstMonday, 2, '19:30', '21:00'),
      rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=WE',
    },
    { title: 'Site visit', category: 'Work', ...createTimes(today, -2, '11:00', '14:00') },
    { title: 'Pitch prep', category: 'Work', ...createTimes(today, -3, '10:00', '12:30') },
    {
      title: 'Design review',
      category: 'Work',
      ...createTimes(today, 0, '11:00', '12:30'),
      locationName: 'Studio 2',
      reminders: [10],
    },
    {
      title: 'Lunch with Sam',
      category: 'Family',
      ...createTimes(today, 0, '13:00', '14:00'),
      ...getSamplePlace('cafe'),
      travelAlert: true,
    },
    {
      title: 'Film night',
      category: 'Family',
      ...createTimes(today, 0, '20:30', '22:30'),
      reminders: [15],
    },
    {
      title: 'Dentist',
      category: 'Self',
      ...createTimes(today, 3, '11:30', '12:15'),
      ...getSamplePlace('dentist'),
      travelAlert: true,
      reminders: [60, 1440],
    },
    { title: 'Budget', category: 'Work', ...createTimes(today, 3, '12:00', '13:30') },
    {
      title: "Mum's birthday",
      category: 'Family',
      ...createDates(2, 2),
      rrule: 'FREQ=YEARLY',
      reminders: [1440],
    },
    { title: 'Trade fair', category: 'Work', ...createDates(11, 13) },
  ];
}

export async function seedCalendar({ robin, zone, now }: SampleAccounts): Promise<void> {
  const categories = await robin.listRecords(categoryKind);
  for (const { category, ...fields } of listSampleEvents(toLocalDate(now, zone), zone)) {
    const categoryId = categories.find(({ name }) => name === category)?.id;
    await robin.call('POST', '/events', {
      id: randomUUID(),
      timeZone: zone,
      categoryId,
      ...fields,
    });
  }
}
