import { randomUUID } from 'node:crypto';
import {
  editAllOccurrences,
  findOccurrence,
  getSeriesBefore,
  getSeriesFrom,
  moveTiming,
  type EventDraft,
  type OccurrenceFields,
} from '@daycomb/core/calendar';
import { getChangedFields } from '@daycomb/core/records';
import { getRuleError, localizeRule } from '@daycomb/core/recurrence';
import type { LocalDateTime } from '@daycomb/core/time';
import {
  createSkipError,
  findProperty,
  listProperties,
  listRules,
  readText,
  type Component,
  type Property,
} from './components';
import { readFields, type ReadContext } from './readFields';
import { readOriginalStart, readTiming } from './readTimes';

const MAX_LISTED_DATE_COUNT = 10_000;
const MAX_SPLIT_COUNT = 100;

export type EventIdentity = Pick<EventDraft, 'uid' | 'ownerId' | 'updatedAt'>;

export function isCancelled(component: Component): boolean {
  return readText(component, 'status').toUpperCase() === 'CANCELLED';
}

function readRule(component: Component, { allDay, timeZone }: OccurrenceFields): string | null {
  const [rrule, ...otherRules] = listRules(component);
  if (!rrule) return null;
  if (otherRules.length > 0 || findProperty(component, 'exrule')) {
    throw createSkipError('It combines several repeat rules.');
  }
  const error = getRuleError(rrule);
  if (error) throw createSkipError(error);
  // On an all-day series, midnight UTC names that date; any other time is a local day boundary.
  return localizeRule(rrule, allDay && /T(000000|235959)Z/.test(rrule) ? 'UTC' : timeZone);
}

function addExtraStart(series: EventDraft, property: Property, { zones }: ReadContext): void {
  const [, parameters, type, value] = property;
  const [start, periodEnd] = [value].flat().map(String);
  const startProperty: Property = ['dtstart', parameters, type, start];
  const originalStart = readOriginalStart(startProperty, series, zones);
  series.extraStarts.push(originalStart);
  if (!periodEnd) return;
  const endName = periodEnd.includes('P') ? 'duration' : 'dtend';
  const period: Component = ['vevent', [startProperty, [endName, parameters, type, periodEnd]], []];
  series.exceptions[originalStart] = readTiming(period, zones);
}

/** The fields of `override` that differ from `series`. Timing is overridden whole or not at all. */
function readOverrides(
  override: Component,
  series: EventDraft,
  originalStart: LocalDateTime,
  context: ReadContext,
): Partial<OccurrenceFields> {
  const { start, end, allDay, timeZone, ...details } = readFields(override, context);
  const scheduled = moveTiming(series, originalStart);
  const isMoved = start !== scheduled.start || end !== scheduled.end;
  return { ...getChangedFields(series, details), ...(isMoved && { start, end, allDay, timeZone }) };
}

/** Splits `series` at each RANGE=THISANDFUTURE override, as editing "this and following" does. */
function splitSeries(series: EventDraft, splitStarts: LocalDateTime[]): EventDraft[] {
  if (splitStarts.length > MAX_SPLIT_COUNT)
    throw createSkipError('It was rescheduled too many times.');
  const tails: EventDraft[] = [];
  let head: EventDraft | null = series;
  for (const splitStart of splitStarts.sort().reverse()) {
    if (!head) break;
    const { [splitStart]: overrides, ...exceptions }: EventDraft['exceptions'] = head.exceptions;
    const whole: EventDraft = { ...head, exceptions };
    const occurrence = findOccurrence(whole, splitStart);
    if (!occurrence) continue;
    if (overrides) {
      const tail = editAllOccurrences(getSeriesFrom(whole, splitStart), occurrence, overrides);
      tails.push({ ...tail, id: randomUUID(), uid: `${series.uid}/${splitStart}` });
    }
    head = getSeriesBefore(whole, splitStart);
  }
  return head ? [head, ...tails] : tails;
}

/** Reads a VEVENT with the RECURRENCE-ID components that share its UID. */
export function readSeries(
  master: Component,
  overrides: Component[],
  identity: EventIdentity,
  context: ReadContext,
): EventDraft[] {
  const fields = readFields(master, context);
  const rrule = readRule(master, fields);
  const series: EventDraft = {
    id: randomUUID(),
    calendarId: null,
    rrule,
    extraStarts: [],
    sourceLink: null,
    exceptions: {},
    ...identity,
    ...fields,
  };

  const extraDates = listProperties(master, 'rdate');
  const excludedDates = listProperties(master, 'exdate');
  if (extraDates.length + excludedDates.length + overrides.length > MAX_LISTED_DATE_COUNT) {
    throw createSkipError('It lists more than 10,000 separate dates.');
  }
  for (const property of extraDates) addExtraStart(series, property, context);
  for (const property of excludedDates) {
    series.exceptions[readOriginalStart(property, series, context.zones)] = null;
  }

  const splitStarts = new Set<LocalDateTime>();
  for (const override of overrides) {
    for (const property of listProperties(override, 'recurrence-id')) {
      const originalStart = readOriginalStart(property, series, context.zones);
      series.exceptions[originalStart] = isCancelled(override)
        ? null
        : readOverrides(override, series, originalStart, context);
      if (property[1].range?.toUpperCase() === 'THISANDFUTURE') splitStarts.add(originalStart);
    }
  }
  return splitSeries(series, [...splitStarts]);
}
