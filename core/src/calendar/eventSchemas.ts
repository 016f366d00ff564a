import Joi from 'joi';
import { MAX_REMINDER_MINUTES } from '../accounts';
import type { FieldErrors } from '../errors';
import { rruleSchema } from '../recurrence';
import { DAY_MS, zoneSchema } from '../time';
import {
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  textSchema,
} from '../validation';
import { TRAVEL_MODES, type EventFields, type EventTiming } from './event';
import type { EventDraft } from './occurrences';

export const MAX_REMINDER_COUNT = 5;
export const MAX_TITLE_LENGTH = 200;
export const MAX_LOCATION_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
const MAX_DURATION_MS = 36_525 * DAY_MS;
/** Keeps the largest series far below the size of one entry in the device cache. */
const MAX_EXCEPTIONS_JSON_LENGTH = 400_000;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

export const EVENT_DEFAULTS = {
  allDay: false,
  timeZone: 'UTC',
  locationName: null,
  lat: null,
  lng: null,
  travelAlert: false,
  travelMode: 'driving',
  reminders: [],
  notes: null,
  rrule: null,
  calendarId: null,
} satisfies Partial<EventFields>;

const dateOrInstantSchema = Joi.alternatives().conditional(Joi.string().length(DATE_LENGTH), {
  then: dateSchema,
  otherwise: instantSchema,
});

const remindersSchema = Joi.array()
  .items(Joi.number().integer().min(0).max(MAX_REMINDER_MINUTES).label('A reminder'))
  .unique()
  .max(MAX_REMINDER_COUNT)
  .label('Reminders');

/** The original local start that identifies an occurrence. */
export const occurrenceSchema = Joi.string().custom((text: string, helpers) =>
  /^[\d-]{10}T[\d:]{8}$/.test(text) && !instantSchema.validate(`${text}Z`).error
    ? text
    : helpers.message({ custom: '{#label} must be a local time such as 2027-03-31T09:00:00' }),
);

export const eventFieldSchemas = {
  title: textSchema.max(MAX_TITLE_LENGTH).label('Title'),
  start: dateOrInstantSchema.label('Start'),
  end: dateOrInstantSchema.label('End'),
  allDay: Joi.boolean(),
  timeZone: zoneSchema.label('Time zone'),
  categoryId: idSchema.label('Category'),
  locationName: createOptionalTextSchema(MAX_LOCATION_LENGTH).label('Location'),
  lat: Joi.number().min(-90).max(90).allow(null),
  lng: Joi.number().min(-180).max(180).allow(null),
  travelAlert: Joi.boolean(),
  travelMode: Joi.valid(...TRAVEL_MODES),
  reminders: remindersSchema,
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH).label('Notes'),
  rrule: rruleSchema.allow(null),
  calendarId: idSchema.allow(null).label('Calendar'),
} satisfies Record<keyof EventFields, Joi.Schema>;

export function getTimingErrors({ start, end, allDay }: EventTiming): FieldErrors | null {
  if ([start, end].some((time) => (time.length === DATE_LENGTH) !== allDay)) {
    return { start: allDay ? 'An all-day event needs dates without times.' : 'Choose a time.' };
  }
  if (end < start) return { end: 'The end cannot be before the start.' };
  if (start < '1000' || end >= '9000') return { start: 'The year must be from 1000 to 8999.' };
  if (Date.parse(end) - Date.parse(start) > MAX_DURATION_MS) {
    return { end: 'An event can last up to 100 years.' };
  }
  return null;
}

/** Checks the rules that involve several fields, which a PATCH can break with one of them. */
export function getEventErrors(event: EventDraft): FieldErrors | null {
  if (JSON.stringify([event.exceptions, event.extraStarts]).length > MAX_EXCEPTIONS_JSON_LENGTH) {
    return { rrule: 'This series has too many separately changed dates.' };
  }
  if ((event.lat === null) !== (event.lng === null)) {
    return { lat: 'A place needs both a latitude and a longitude.' };
  }
  return getTimingErrors(event);
}
