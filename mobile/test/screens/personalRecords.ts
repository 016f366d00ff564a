import { userKind } from '@daycomb/core/accounts';
import {
  categoryKind,
  createEvent,
  eventKind,
  getParticipantId,
  attendeeKind,
  handoverKind,
} from '@daycomb/core/calendar';
import { createCountdown, updateCountdown } from '@daycomb/core/countdowns';
import { createHabit, tickHabit } from '@daycomb/core/habits';
import { subscriptionKind } from '@daycomb/core/plans';
import { createSharedCalendar } from '@daycomb/core/sharing';
import { createTodo, createTodoList } from '@daycomb/core/todos';
import { FRIEND, getId, TODAY, USER, ZONE } from './fixtures';

function addCalendarRecords(feed) {
  const eventId = getId('event');
  const categoryId = getId('category');
  const category = { id: categoryId, userId: USER.id, name: 'Family', color: '#A34800' };
  feed.addRecord(categoryKind, { ...category, isDefault: true });
  feed.runCommand(createSharedCalendar, { id: getId('calendar'), name: 'Household' });
  feed.runCommand(createEvent, {
    id: eventId,
    categoryId,
    title: 'Swimming lesson',
    start: `${TODAY}T09:30:00.000Z`,
    end: `${TODAY}T10:30:00.000Z`,
    allDay: false,
    timeZone: ZONE,
    rrule: 'FREQ=WEEKLY',
    locationName: 'Harbour pool',
    lat: 51.45,
    lng: -2.6,
    travelAlert: true,
    reminders: [0, 30],
    notes: 'Timetable at https://pool.example.test',
  });
  feed.addRecord(attendeeKind, {
    id: getParticipantId(eventId, FRIEND.id),
    eventId,
    userId: FRIEND.id,
    displayName: FRIEND.displayName,
    status: 'accepted',
  });
  feed.addRecord(handoverKind, {
    id: getId('handover'),
    eventId: getId("friend's event"),
    originalStart: null,
    senderId: FRIEND.id,
    assigneeId: USER.id,
    details: { ...feed.records.get(eventKind, eventId), title: 'School run' },
  });
}

function addListRecords(feed) {
  const habitId = getId('habit');
  feed.runCommand(createHabit, { id: habitId, name: 'Stretch', startDate: '2027-02-01' });
  feed.runCommand(tickHabit, { habitId, date: '2027-03-01' });

  const listId = getId('list');
  const todo = { id: getId('todo'), listId, title: 'Renew passport', priority: 'high' };
  feed.runCommand(createTodoList, { id: listId, name: 'Errands' });
  feed.runCommand(createTodo, { ...todo, dueDate: TODAY });

  const target = { targetDate: '2027-07-01', timeZone: ZONE };
  feed.runCommand(createCountdown, { ...target, id: getId('countdown'), title: 'Lisbon' });
  feed.runCommand(createCountdown, { ...target, id: getId('archived'), title: 'Marathon' });
  feed.runCommand(updateCountdown, { id: getId('archived'), archived: true });
}

export function addPersonalRecords(feed) {
  feed.addRecord(userKind, USER);
  feed.addRecord(subscriptionKind, {
    id: getId('subscription'),
    store: 'app_store',
    plan: USER.plan,
    status: 'active',
    expiresAt: USER.planExpiresAt,
  });
  addCalendarRecords(feed);
  addListRecords(feed);
}
