import { groupBy } from '@daycomb/core/collections';
import {
  convertRepeatToRule,
  createRepeat,
  listRuleStarts,
  parseRule,
} from '@daycomb/core/recurrence';
import { DAY_MS, getOffsetMinutes, MINUTE_MS, type LocalDateTime } from '@daycomb/core/time';
import ICAL from 'ical.js';
import { createRuleProperty, type Component, type Property } from './components';
import { processInSlices } from '../../slices';

const EARLIEST_YEAR = 1900;
/** Enough years for a date to fall on every weekday, which tells "fourth" from "last". */
const FUTURE_YEAR_COUNT = 12;
const SCAN_STEP_MS = 14 * DAY_MS;

interface Transition {
  /** Wall time before the change. */
  onset: LocalDateTime;
  offsetFrom: number;
  offsetTo: number;
}

/** Finds by bisection the change of offset between two times, if their offsets differ. */
function findTransition(zone: string, fromMs: number, toMs: number): Transition | undefined {
  const [offsetFrom, offsetTo] = [getOffsetMinutes(zone, fromMs), getOffsetMinutes(zone, toMs)];
  if (offsetFrom === offsetTo) return undefined;
  if (toMs - fromMs <= MINUTE_MS) {
    const onset = new Date(toMs + offsetFrom * MINUTE_MS).toISOString().slice(0, 19);
    return { onset, offsetFrom, offsetTo };
  }
  const middleMs = fromMs + Math.floor((toMs - fromMs) / MINUTE_MS / 2) * MINUTE_MS;
  return findTransition(zone, fromMs, middleMs) ?? findTransition(zone, middleMs, toMs);
}

async function scanTransitions(zone: string, firstYear: number, lastYear: number) {
  const [startMs, endMs] = [Date.UTC(firstYear, 0), Date.UTC(lastYear + 1, 0)];
  const stepCount = Math.ceil((endMs - startMs) / SCAN_STEP_MS);
  const stepStarts = Array.from(
    { length: stepCount },
    (_, index) => startMs + index * SCAN_STEP_MS,
  );
  const transitions: Transition[] = [];
  await processInSlices(stepStarts, (stepStart) => {
    const transition = findTransition(zone, stepStart, stepStart + SCAN_STEP_MS);
    if (transition) transitions.push(transition);
  });
  return transitions;
}

/** The yearly rule that gives exactly `onsets` until the end of `lastYear`, if there is one. */
function findYearlyRule(start: LocalDateTime, onsets: LocalDateTime[], lastYear: number) {
  if (onsets.length < FUTURE_YEAR_COUNT) return undefined;
  const rules = (['lastWeekday', 'nthWeekday'] as const).map((monthlyMode) => {
    const monthlyRule = convertRepeatToRule(
      createRepeat('monthly', { monthlyMode }),
      start.slice(0, 10),
    );
    return `FREQ=YEARLY;BYMONTH=${Number(start.slice(5, 7))};BYDAY=${parseRule(monthlyRule).BYDAY}`;
  });
  const end = `${lastYear}-12-31T23:59:59`;
  return rules.find(
    (rrule) => listRuleStarts({ rrule, start }, start, end).join() === onsets.join(),
  );
}

function formatOffset(offsetMinutes: number): string {
  return ICAL.UtcOffset.fromSeconds(Math.round(offsetMinutes) * 60).toString();
}

function createObservance({ onset, offsetFrom, offsetTo }: Transition, rrule?: string): Component {
  const properties: Property[] = [
    ['dtstart', {}, 'date-time', onset],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(offsetFrom)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(offsetTo)],
  ];
  if (rrule) properties.push(createRuleProperty(rrule));
  return [offsetTo > offsetFrom ? 'daylight' : 'standard', properties, []];
}

/** One observance for each transition, until an endless yearly rule describes all the rest. */
function listObservances(transitions: Transition[], lastYear: number): Component[] {
  const onsets = transitions.map(({ onset }) => onset);
  const observances: Component[] = [];
  for (const [index, transition] of transitions.entries()) {
    const rrule = findYearlyRule(transition.onset, onsets.slice(index), lastYear);
    observances.push(createObservance(transition, rrule));
    if (rrule) break;
  }
  return observances;
}

/** Builds the VTIMEZONE of `zone` for events from `firstEventYear` on. */
export async function createZoneComponent(
  zone: string,
  firstEventYear: number,
  currentYear: number,
): Promise<Component> {
  const firstYear = Math.max(EARLIEST_YEAR, Math.min(firstEventYear, currentYear) - 1);
  const lastYear = currentYear + FUTURE_YEAR_COUNT;
  const offset = getOffsetMinutes(zone, Date.UTC(firstYear, 0));
  const initial = createObservance({
    onset: `${firstYear}-01-01T00:00:00`,
    offsetFrom: offset,
    offsetTo: offset,
  });

  const transitions = await scanTransitions(zone, firstYear, lastYear);
  const groups = groupBy(transitions, ({ offsetFrom, offsetTo }) => `${offsetFrom} ${offsetTo}`);
  const observances = [...groups.values()].flatMap((group) => listObservances(group, lastYear));
  return ['vtimezone', [['tzid', {}, 'text', zone]], [initial, ...observances]];
}
