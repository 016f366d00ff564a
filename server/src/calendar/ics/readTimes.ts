import { getLocalStart, getTimingErrors, type EventTiming } from '@daycomb/core/calendar';
import { createInputError } from '@daycomb/core/errors';
import {
  addDays,
  addMinutes,
  toInstant,
  toLocalDateTime,
  type LocalDateTime,
} from '@daycomb/core/time';
import ICAL from 'ical.js';
import {
  createSkipError,
  findProperty,
  readText,
  type Component,
  type Property,
} from './components';
import type { ZoneResolver } from './zoneResolver';

// ical.js appends "T::" to a date that lacks VALUE=DATE.
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d:\d\d)(Z)?)?$/;

interface IcsTime {
  localTime: LocalDateTime;
  isDate: boolean;
  /** Null for a date or a floating time. */
  zone: string | null;
}

function readTime(
  [, { tzid }, , value]: Property,
  zones: ZoneResolver,
  isRepeating = false,
): IcsTime {
  const [, date, time, utcSuffix] = TIME_PATTERN.exec(String(value)) ?? [];
  const localTime = `${date}T${time ?? '00:00:00'}`;
  // Date rolls 30 February over to March, so the parsed value is compared with the text.
  if (new Date(`${localTime}Z`).toJSON()?.slice(0, 19) !== localTime) {
    throw createSkipError('One of its dates is not a real date.');
  }
  if (!time) return { localTime, isDate: true, zone: null };
  if (utcSuffix) return { localTime, isDate: false, zone: 'UTC' };
  const zone = tzid ? zones.resolveZone(tzid.trim(), localTime, isRepeating) : null;
  return { localTime, isDate: false, zone };
}

/** RFC 5545 counts days in wall time, and hours, minutes and seconds in elapsed time. */
function readDuration(component: Component) {
  const duration = ICAL.Duration.fromString(readText(component, 'duration') || 'PT0S');
  const dayCount = (duration.weeks * 7 + duration.days) * (duration.isNegative ? -1 : 1);
  return { dayCount, minuteCount: duration.toSeconds() / 60 - dayCount * 24 * 60 };
}

function readUncheckedTiming(component: Component, zones: ZoneResolver): EventTiming {
  const startProperty = findProperty(component, 'dtstart');
  if (!startProperty) throw createSkipError('It has no start.');
  const endProperty = findProperty(component, 'dtend');
  const isRepeating = findProperty(component, 'rrule') !== undefined;
  const { localTime, isDate, zone } = readTime(startProperty, zones, isRepeating);
  const endTime = endProperty && readTime(endProperty, zones);
  const date = localTime.slice(0, 10);

  if (isDate) {
    const endDate =
      endTime?.localTime.slice(0, 10) ?? addDays(date, readDuration(component).dayCount);
    const lastDate = endDate === date ? date : addDays(endDate, -1);
    return { start: date, end: lastDate, allDay: true, timeZone: zones.defaultZone };
  }

  const startZone = zone ?? zones.defaultZone;
  // UTC on a single event is only how its instants were written; on a series it fixes the repeats.
  const timeZone = zone === 'UTC' && !isRepeating ? zones.defaultZone : startZone;
  const start = toInstant(localTime, startZone);
  if (endTime) {
    return {
      start,
      end: toInstant(endTime.localTime, endTime.zone ?? startZone),
      allDay: false,
      timeZone,
    };
  }
  const { dayCount, minuteCount } = readDuration(component);
  const endOfDays = toInstant(addDays(date, dayCount) + localTime.slice(10), startZone);
  return { start, end: addMinutes(endOfDays, minuteCount), allDay: false, timeZone };
}

export function readTiming(component: Component, zones: ZoneResolver): EventTiming {
  const timing = readUncheckedTiming(component, zones);
  const errors = getTimingErrors(timing);
  if (errors) throw createInputError(errors);
  return timing;
}

/** Reads an EXDATE, RDATE or RECURRENCE-ID as a local start of `series`, whatever its value type. */
export function readOriginalStart(
  property: Property,
  series: EventTiming,
  zones: ZoneResolver,
): LocalDateTime {
  const { localTime, isDate, zone } = readTime(property, zones);
  if (isDate || series.allDay) return localTime.slice(0, 10) + getLocalStart(series).slice(10);
  if (!zone || zone === series.timeZone) return localTime;
  return toLocalDateTime(toInstant(localTime, zone), series.timeZone);
}
