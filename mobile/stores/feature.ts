import type { CalendarEntry, TimeRange } from '@daycomb/core/calendar';
import type { AnyCommand, RecordKind, RecordReader } from '@daycomb/core/records';
import type { Reminder } from '@daycomb/core/reminders';
import type { Instant, LocalDate } from '@daycomb/core/time';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '@/constants/iconPaths';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import type { ScreenName, ScreenProps, TabName } from './navigation';

export interface ReminderContext {
  records: RecordReader;
  userId: string;
  now: Instant;
  today: LocalDate;
  zone: string;
}

/** A component in a list that several features fill. Lower `order` comes first. */
export interface OrderedComponent {
  order: number;
  Component: ComponentType;
}

export interface Tab {
  name: TabName;
  icon: IconName;
  Component: ComponentType;
  useBadgeCount?(): number;
}

export interface CreateAction {
  labelKey: ParseKeys;
  icon: IconName;
  onPress(): unknown;
}

/** An onboarding step that offers one system permission. */
export interface PermissionStep {
  icon: IconName;
  titleKey: ParseKeys;
  textKey: ParseKeys;
  request(): Promise<unknown>;
}

/** What one directory under `app/` contributes to the app. */
export interface AppFeature {
  kinds?: RecordKind[];
  commands?: AnyCommand[];
  /** A screen with a `path`, such as `events/:id`, can be opened by a link or a notification. */
  screens?: {
    [Name in ScreenName]?: { Component: ComponentType<ScreenProps<Name>>; path?: string };
  };
  /** Links that run a function and open no screen, such as a notification's button, by path. */
  linkActions?: Record<string, (params: Record<string, string | undefined>) => void>;
  tab?: Tab;
  /** The body of Today's overview card, below the date. */
  todayOverview?: OrderedComponent[];
  /** Beside Today's "+". */
  todayBanners?: OrderedComponent[];
  /** The cards of Today, below the overview. */
  todayCards?: OrderedComponent[];
  /** The choices behind Today's "+". */
  createActions?: CreateAction[];
  settingsRows?: OrderedComponent[];
  /** Shown before an account is deleted. */
  accountDeletionCards?: OrderedComponent[];
  permissionSteps?: PermissionStep[];
  /** Pure. What the feature shows on Today and in the calendar. */
  listEntries?(records: RecordReader, range: TimeRange, zone: string): CalendarEntry[];
  /** Pure. Runs after every change to the records; only the nearest reminders are scheduled. */
  planReminders?(context: ReminderContext): Reminder[];
  /** Runs when a session opens, in a background launch too. Its result undoes it. */
  onSessionStart?(session: Session): Unsubscribe;
  /** Removes what the feature keeps outside `session.storage`, such as files. */
  onSignOut?(session: Session): Promise<void>;
  /** Runs in each background task, after the pull and before reminders are reconciled. */
  onBackgroundRun?(session: Session): Promise<void>;
}
