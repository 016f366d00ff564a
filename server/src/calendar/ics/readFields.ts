import { MAX_REMINDER_MINUTES } from '@daycomb/core/accounts';
import {
  ALL_DAY_REMINDER_TIME,
  MAX_LOCATION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_TITLE_LENGTH,
  TRAVEL_MODES,
  type EventTiming,
  type OccurrenceFields,
} from '@daycomb/core/calendar';
import { combineDateAndTime, countMinutesBetween, MINUTES_PER_DAY } from '@daycomb/core/time';
import { removeUnstorableCharacters } from '@daycomb/core/validation';
import ICAL from 'ical.js';
import { findProperty, readText, type Component } from './components';
import { readTiming } from './readTimes';
import type { ZoneResolver } from './zoneResolver';

export const UNTITLED_EVENT = 'Untitled event';
/** Holds the travel mode of an event whose travel alerts are on. */
export const TRAVEL_ALERT_PROPERTY = 'x-daycomb-travel-alert';
/** iCalendar counts an all-day alarm from midnight; reminders count from this minute of the day. */
export const ALL_DAY_REMINDER_MINUTE = Number(ALL_DAY_REMINDER_TIME.slice(0, 2)) * 60;

const DURATION_PATTERN = /^[+-]?P(?=.*\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/;

export interface ReadContext {
  zones: ZoneResolver;
  /** Returns the default category's id if no category has this name. */
  getCategoryId(name: string): string;
  /** What did not fit the limits. Reading an event adds to it. */
  losses: { droppedAlarmCount: number; isTruncated: boolean };
}

/** Returns NaN for a trigger that cannot be read. */
function readMinutesBefore(
  alarm: Component,
  { start, end, allDay, timeZone }: EventTiming,
): number {
  const trigger = readText(alarm, 'trigger');
  if (!DURATION_PATTERN.test(trigger)) {
    const referenceTime = allDay
      ? combineDateAndTime(start, ALL_DAY_REMINDER_TIME, timeZone)
      : start;
    return Math.round(countMinutesBetween(trigger, referenceTime));
  }
  let minutesAfterStart = ICAL.Duration.fromString(trigger).toSeconds() / 60;
  if (findProperty(alarm, 'trigger')?.[1].related?.toUpperCase() === 'END') {
    minutesAfterStart += countMinutesBetween(start, end) + (allDay ? MINUTES_PER_DAY : 0);
  }
  return Math.round((allDay ? ALL_DAY_REMINDER_MINUTE : 0) - minutesAfterStart);
}

function readReminders([, , children]: Component, timing: EventTiming, { losses }: ReadContext) {
  // Apple writes ACTION:NONE as a placeholder for "no alarm".
  const alarms = children.filter(
    (child) => child[0] === 'valarm' && readText(child, 'action') !== 'NONE',
  );
  const offsets = new Set(alarms.map((alarm) => readMinutesBefore(alarm, timing)));
  const reminders = [...offsets]
    .filter((minutes) => minutes >= 0 && minutes <= MAX_REMINDER_MINUTES)
    .sort((first, second) => first - second)
    .slice(0, MAX_REMINDER_COUNT);
  losses.droppedAlarmCount += offsets.size - reminders.length;
  return reminders;
}

function readCoordinates(component: Component) {
  const text = readText(component, 'geo') || readText(component, 'x-apple-structured-location');
  const [lat = NaN, lng = NaN] = text.replace(/^geo:/, '').split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : { lat: null, lng: null };
}

export function readFields(component: Component, context: ReadContext): OccurrenceFields {
  function readLimitedText(name: string, maxLength: number): string | null {
    const text = readText(component, name);
    if (text.length <= maxLength) return text || null;
    context.losses.isTruncated = true;
    return `${removeUnstorableCharacters(text.slice(0, maxLength - 1))}…`;
  }

  const timing = readTiming(component, context.zones);
  const alertModeName = readText(component, TRAVEL_ALERT_PROPERTY);
  const alertMode = TRAVEL_MODES.find((mode) => mode === alertModeName);
  return {
    title: readLimitedText('summary', MAX_TITLE_LENGTH) ?? UNTITLED_EVENT,
    locationName: readLimitedText('location', MAX_LOCATION_LENGTH),
    notes: readLimitedText('description', MAX_NOTES_LENGTH),
    categoryId: context.getCategoryId(readText(component, 'categories')),
    travelAlert: alertMode !== undefined,
    travelMode: alertMode ?? 'driving',
    reminders: readReminders(component, timing, context),
    ...timing,
    ...readCoordinates(component),
  };
}
