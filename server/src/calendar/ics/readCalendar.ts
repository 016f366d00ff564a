import {
  addDateBounds,
  getEventErrors,
  MAX_TITLE_LENGTH,
  type CalendarEvent,
  type IcsImportSummary,
} from '@daycomb/core/calendar';
import { getOrCreate } from '@daycomb/core/collections';
import { createInputError, Refusal } from '@daycomb/core/errors';
import { deriveId } from '@daycomb/core/records';
import {
  findProperty,
  parseComponent,
  readText,
  splitComponents,
  type Component,
} from './components';
import { UNTITLED_EVENT, type ReadContext } from './readFields';
import { isCancelled, readSeries } from './readSeries';
import { processInSlices } from '../../slices';
import { ZoneResolver } from './zoneResolver';

const MAX_UID_LENGTH = 500;

export interface ReadOptions extends Pick<ReadContext, 'getCategoryId'> {
  ownerId: string;
  /** The zone of floating times. */
  zone: string;
  now: string;
}

export interface ReadResult extends Omit<IcsImportSummary, 'imported' | 'existingCount'> {
  events: CalendarEvent[];
}

interface SeriesComponents {
  uid: string;
  master: Component;
  overrides: Component[];
}

function deriveUid(component: Component): string {
  const names = ['uid', 'recurrence-id', 'summary', 'dtstart', 'dtend'];
  return deriveId(...names.map((name) => readText(component, name)));
}

function readUid(component: Component): string {
  const uid = readText(component, 'uid');
  return uid && uid.length <= MAX_UID_LENGTH ? uid : deriveUid(component);
}

function readSequence(component: Component): number {
  return Number(readText(component, 'sequence')) || 0;
}

function* listSeries(componentsByUid: Map<string, Component[]>): Generator<SeriesComponents> {
  for (const [uid, components] of componentsByUid) {
    components.sort((first, second) => readSequence(first) - readSequence(second));
    const overrides = components.filter((component) => findProperty(component, 'recurrence-id'));
    const masters = components.filter((component) => !findProperty(component, 'recurrence-id'));
    const master = masters.pop();
    if (master) yield { uid, master, overrides };

    // A lower SEQUENCE is an older revision, but an equal one is a feed that reuses its UIDs.
    // Overrides without a master come from an invitation to single dates of a series.
    const independentEvents = master
      ? masters.filter((other) => readSequence(other) === readSequence(master))
      : overrides;
    for (const component of independentEvents) {
      const derivedUid = deriveUid(component);
      if (master && derivedUid === deriveUid(master)) continue;
      yield { uid: derivedUid, master: component, overrides: [] };
    }
  }
}

/** Reads every VEVENT of `text`. An event that cannot be read is reported and does not stop others. */
export async function readCalendar(text: string, options: ReadOptions): Promise<ReadResult> {
  if (!/BEGIN:V(CALENDAR|EVENT)/i.test(text)) {
    throw createInputError({
      file: 'This is not a calendar file. Choose a file that ends in .ics.',
    });
  }
  const { ownerId, now, getCategoryId } = options;
  const zones = new ZoneResolver(options.zone);
  const result: ReadResult = { events: [], skipped: [], droppedAlarmCount: 0, truncatedCount: 0 };

  function skipEvent(title: string | undefined, error: unknown): void {
    // ical.js and Date report a malformed value with a plain Error.
    const reason =
      error instanceof Refusal ? error.message : 'One of its values could not be read.';
    result.skipped.push({
      title: title?.slice(0, MAX_TITLE_LENGTH).trim() || UNTITLED_EVENT,
      reason,
    });
  }

  const componentsByUid = new Map<string, Component[]>();
  await processInSlices(splitComponents(text), ({ isEvent, source }) => {
    try {
      const component = parseComponent(source);
      if (isEvent) getOrCreate(componentsByUid, readUid(component), () => []).push(component);
      else zones.addDefinition(component);
    } catch (error) {
      // An unreadable VTIMEZONE is reported by the events that need it.
      if (isEvent) skipEvent(/^SUMMARY[^:\n]*:(.*)/im.exec(source)?.[1], error);
    }
  });

  await processInSlices(listSeries(componentsByUid), ({ uid, master, overrides }) => {
    if (isCancelled(master)) return;
    const losses = { droppedAlarmCount: 0, isTruncated: false };
    try {
      const identity = { uid, ownerId, updatedAt: now };
      for (const draft of readSeries(master, overrides, identity, {
        zones,
        getCategoryId,
        losses,
      })) {
        const errors = getEventErrors(draft);
        if (errors) throw createInputError(errors);
        result.events.push(addDateBounds(draft));
      }
      result.droppedAlarmCount += losses.droppedAlarmCount;
      if (losses.isTruncated) result.truncatedCount++;
    } catch (error) {
      skipEvent(readText(master, 'summary'), error);
    }
  });
  return result;
}
