import { tzOffset } from '@date-fns/tz';
import Joi from 'joi';
import { getOrCreate } from '../collections';
import { DAY_MS, MINUTE_MS, type Instant, type LocalDate, type LocalDateTime } from './dates';

const MAX_CACHED_OFFSET_COUNT = 20_000;
const ZONE_NAME_PATTERN = /^(Etc\/GMT[+-]\d{1,2}|[A-Za-z]\w*([/-][A-Za-z]\w*)*)$/;

const midnightOffsets = new Map<string, number>();

function getMidnightOffset(zone: string, dayIndex: number): number {
  if (midnightOffsets.size > MAX_CACHED_OFFSET_COUNT) midnightOffsets.clear();
  return getOrCreate(midnightOffsets, `${zone} ${dayIndex}`, () =>
    tzOffset(zone, new Date(dayIndex * DAY_MS)),
  );
}

/** Minutes east of UTC. `tzOffset` is slow, so it is called per instant only on a transition day. */
export function getOffsetMinutes(zone: string, epochMs: number): number {
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const offset = getMidnightOffset(zone, dayIndex);
  return offset === getMidnightOffset(zone, dayIndex + 1)
    ? offset
    : tzOffset(zone, new Date(epochMs));
}

function getOffsetMs(zone: string, epochMs: number): number {
  return Math.round(getOffsetMinutes(zone, epochMs) * MINUTE_MS);
}

/** Whether `zone` is an IANA name that this host knows. */
export function isValidZone(zone: string): boolean {
  return ZONE_NAME_PATTERN.test(zone) && !Number.isNaN(getMidnightOffset(zone, 0));
}

export const zoneSchema = Joi.string().custom((zone: string, helpers) =>
  zone.length <= 64 && isValidZone(zone)
    ? zone
    : helpers.message({ custom: '{#label} must be a time zone such as Europe/London' }),
);

export function toLocalDateTime(instant: Instant, zone: string): LocalDateTime {
  const epochMs = Date.parse(instant);
  return new Date(epochMs + getOffsetMs(zone, epochMs)).toISOString().slice(0, 19);
}

export function toLocalDate(instant: Instant, zone: string): LocalDate {
  return toLocalDateTime(instant, zone).slice(0, 10);
}

/** The wall-clock time of day, `HH:mm`. */
export function toLocalTime(instant: Instant, zone: string): string {
  return toLocalDateTime(instant, zone).slice(11, 16);
}

/** A time that a clock change skips moves forward; one that it repeats takes its first instant. */
export function toInstant(localDateTime: LocalDateTime, zone: string): Instant {
  const wallMs = Date.parse(`${localDateTime}Z`);
  const offsetBefore = getOffsetMs(zone, wallMs - DAY_MS);
  const offsetAfter = getOffsetMs(zone, wallMs + DAY_MS);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(zone, wallMs - offset) === offset,
  );
  return new Date(wallMs - (validOffset ?? offsetBefore)).toISOString();
}

/** The instant of `time` (`HH:mm`) on `date`. */
export function combineDateAndTime(date: LocalDate, time: string, zone: string): Instant {
  return toInstant(`${date}T${time}:00`, zone);
}

export function getDayStart(date: LocalDate, zone: string): Instant {
  return combineDateAndTime(date, '00:00', zone);
}
