import { getOrCreate } from '@daycomb/core/collections';
import { findRuleEnd, getRuleError, listRuleStarts } from '@daycomb/core/recurrence';
import {
  DAY_MS,
  getOffsetMinutes,
  isValidZone,
  MINUTE_MS,
  type LocalDateTime,
} from '@daycomb/core/time';
import windowsZones from 'cldr-core/supplemental/windowsZones.json' with { type: 'json' };
import ICAL from 'ical.js';
import { createSkipError, listProperties, listRules, readText, type Component } from './components';

const WORLD_TERRITORY = '001';

const zonesByWindowsName = new Map(
  windowsZones.supplemental.windowsZones.mapTimezones
    .filter(({ mapZone }) => mapZone._territory === WORLD_TERRITORY)
    .map(({ mapZone }) => [mapZone._other.toLowerCase(), mapZone._type]),
);

interface Transition {
  epochMs: number;
  offsetMinutes: number;
}

function readOffsetMinutes(observance: Component, name: string): number {
  return ICAL.UtcOffset.fromString(readText(observance, name)).toSeconds() / 60;
}

/** The transitions of a VTIMEZONE that decide its offsets in `year`, latest first. */
function listTransitions([, , observances]: Component, year: number): Transition[] {
  const [from, to] = [`${year - 1}-01-01T00:00:00`, `${year + 1}-01-01T00:00:00`];
  const transitions = observances.flatMap((observance) => {
    const start = readText(observance, 'dtstart').slice(0, 19);
    const onsets = [start, ...listProperties(observance, 'rdate').map((property) => property[3])];
    for (const rrule of listRules(observance).filter((rule) => !getRuleError(rule))) {
      const ruleEnd = findRuleEnd({ rrule, start });
      onsets.push(
        ...(ruleEnd && ruleEnd < from ? [ruleEnd] : listRuleStarts({ rrule, start }, from, to)),
      );
    }
    const previousOffsetMs = readOffsetMinutes(observance, 'tzoffsetfrom') * MINUTE_MS;
    const offsetMinutes = readOffsetMinutes(observance, 'tzoffsetto');
    return onsets.map((onset) => ({
      epochMs: Date.parse(`${onset}Z`) - previousOffsetMs,
      offsetMinutes,
    }));
  });
  return transitions.sort((first, second) => second.epochMs - first.epochMs);
}

function getDefinedOffset(transitions: Transition[], epochMs: number): number {
  const transition = transitions.find((candidate) => candidate.epochMs <= epochMs);
  return (transition ?? transitions.at(-1))?.offsetMinutes ?? NaN;
}

/** Maps the TZIDs of one file to IANA zones. */
export class ZoneResolver {
  private readonly definitions = new Map<string, Component>();
  private readonly resolvedZones = new Map<string, string | null>();

  /** `defaultZone` is the zone of floating times, and the first candidate for a custom zone. */
  constructor(readonly defaultZone: string) {}

  addDefinition(vtimezone: Component): void {
    this.definitions.set(readText(vtimezone, 'tzid'), vtimezone);
  }

  /** A repeating event needs a zone that agrees all year; a single one, only at `localTime`. */
  resolveZone(tzid: string, localTime: LocalDateTime, isRepeating: boolean): string {
    const year = Number(localTime.slice(0, 4));
    const zone =
      getOrCreate(
        this.resolvedZones,
        `${year} ${tzid}`,
        () => this.findZoneByName(tzid) ?? this.findZoneForYear(tzid, year) ?? null,
      ) ?? (isRepeating ? undefined : this.findZoneForTime(tzid, localTime));
    if (!zone) throw createSkipError(`Its time zone, "${tzid.slice(0, 80)}", is not known.`);
    return zone;
  }

  private findZoneByName(tzid: string): string | undefined {
    const windowsZone = zonesByWindowsName.get(tzid.toLowerCase());
    if (windowsZone) return windowsZone;
    // An abbreviation is ambiguous (ICU reads BST as Bangladesh), so its definition decides.
    if (!tzid.includes('/') && this.definitions.has(tzid)) return undefined;
    // Some producers add a prefix, as in /mozilla.org/20070129_1/Europe/Paris.
    return [-3, -2].map((index) => tzid.split('/').slice(index).join('/')).find(isValidZone);
  }

  private listTransitions(tzid: string, year: number): Transition[] {
    const definition = this.definitions.get(tzid);
    return definition ? listTransitions(definition, year) : [];
  }

  private findZoneForYear(tzid: string, year: number): string | undefined {
    const transitions = this.listTransitions(tzid, year);
    const changeTimes = transitions
      .map(({ epochMs }) => epochMs)
      .filter((epochMs) => new Date(epochMs).getUTCFullYear() === year);
    function listSamples(marginMs: number): number[] {
      const aroundChanges = changeTimes.flatMap((time) => [time - marginMs, time + marginMs]);
      return [Date.UTC(year, 0, 15), Date.UTC(year, 6, 15), ...aroundChanges];
    }
    return (
      this.findMatchingZone(transitions, listSamples(MINUTE_MS)) ??
      this.findMatchingZone(transitions, listSamples(DAY_MS))
    );
  }

  private findZoneForTime(tzid: string, localTime: LocalDateTime): string | undefined {
    const transitions = this.listTransitions(tzid, Number(localTime.slice(0, 4)));
    const wallMs = Date.parse(`${localTime}Z`);
    const epochMs = wallMs - getDefinedOffset(transitions, wallMs) * MINUTE_MS;
    return this.findMatchingZone(transitions, [epochMs]);
  }

  private findMatchingZone(transitions: Transition[], sampleTimes: number[]): string | undefined {
    if (transitions.length === 0) return undefined;
    return [this.defaultZone, ...zonesByWindowsName.values()].find((zone) =>
      sampleTimes.every(
        (time) => getOffsetMinutes(zone, time) === getDefinedOffset(transitions, time),
      ),
    );
  }
}
