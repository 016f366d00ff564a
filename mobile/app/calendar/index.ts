import {
  categoryKind,
  createCategory,
  createEvent,
  deleteCategory,
  deleteEvent,
  deleteOccurrence,
  eventKind,
  listEventEntries,
  updateCategory,
  updateEvent,
  updateOccurrence,
} from '@daycomb/core/calendar';
import {
  CalendarSettingsLinks,
  DefaultReminderRow,
} from '@/components/calendar/CalendarSettingsRows';
import { TodayAgenda } from '@/components/calendar/TodayAgenda';
import { resetCalendarPage } from '@/stores/calendar/page';
import { planEntryReminders } from '@/stores/calendar/reminders';
import { resetCalendarImport } from '@/stores/calendar/transfer';
import type { AppFeature } from '@/stores/feature';
import { openScreen } from '@/stores/navigation';
import { CalendarScreen } from './CalendarScreen';
import { CalendarTransferScreen } from './CalendarTransferScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryEditorScreen } from './CategoryEditorScreen';
import { EditEventScreen } from './EditEventScreen';
import { EventDetailScreen } from './EventDetailScreen';
import { NewEventScreen } from './NewEventScreen';

export const calendarFeature: AppFeature = {
  kinds: [categoryKind, eventKind],
  commands: [
    createCategory,
    updateCategory,
    deleteCategory,
    createEvent,
    updateEvent,
    deleteEvent,
    updateOccurrence,
    deleteOccurrence,
  ],
  tab: { name: 'Calendar', icon: 'calendar', Component: CalendarScreen },
  screens: {
    EventDetail: { Component: EventDetailScreen, path: 'events/:id' },
    NewEvent: { Component: NewEventScreen },
    EditEvent: { Component: EditEventScreen },
    Categories: { Component: CategoriesScreen },
    CategoryEditor: { Component: CategoryEditorScreen },
    CalendarTransfer: { Component: CalendarTransferScreen },
  },
  todayOverview: [{ order: 10, Component: TodayAgenda }],
  createActions: [
    { labelKey: 'calendar.event.name', icon: 'calendar', onPress: () => openScreen('NewEvent') },
  ],
  settingsRows: [
    { order: 10, Component: DefaultReminderRow },
    { order: 30, Component: CalendarSettingsLinks },
  ],
  listEntries: listEventEntries,
  planReminders: planEntryReminders,
  onSessionStart: () => () => {
    resetCalendarPage();
    resetCalendarImport();
  },
};
