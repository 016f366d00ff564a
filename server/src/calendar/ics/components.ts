import { Refusal } from '@daycomb/core/errors';
import { removeUnstorableCharacters } from '@daycomb/core/validation';
import ICAL from 'ical.js';

const MAX_COMPONENT_LENGTH = 2_000_000;

/** jCal (RFC 7265), the form that ical.js parses to. Its wrapper classes are several times slower. */
export type Property = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], children: Component[]];

/** Skips one event of an import. `reason` is shown beside its title. */
export function createSkipError(reason: string): Refusal {
  return new Refusal(400, 'unreadable_event', reason);
}

/** Yields the source of each VEVENT and VTIMEZONE, so that a syntax error affects only its own. */
export function* splitComponents(text: string): Generator<{ isEvent: boolean; source: string }> {
  let opening: { isEvent: boolean; index: number } | undefined;
  for (const match of text.matchAll(/^(?:(BEGIN)|END):(?:(VEVENT)|VTIMEZONE)[ \t]*$/gim)) {
    const [line, beginKeyword, eventKeyword] = match;
    const endIndex = beginKeyword ? match.index : match.index + line.length;
    if (opening) yield { isEvent: opening.isEvent, source: text.slice(opening.index, endIndex) };
    opening = beginKeyword ? { isEvent: Boolean(eventKeyword), index: match.index } : undefined;
  }
  if (opening) yield { isEvent: opening.isEvent, source: text.slice(opening.index) };
}

export function parseComponent(source: string): Component {
  if (source.length > MAX_COMPONENT_LENGTH) throw createSkipError('It is larger than 2 MB.');
  // ical.js takes trailing whitespace as part of a value, so lines are unfolded and trimmed first.
  const lines = source.replace(/(?:\r\n?|\n)[ \t]/g, '').split(/[\r\n]+/);
  try {
    return ICAL.parse(lines.map((line) => line.trimEnd()).join('\n')) as Component;
  } catch {
    throw createSkipError('One of its lines is damaged or missing.');
  }
}

export function findProperty([, properties]: Component, name: string): Property | undefined {
  return properties.find((property) => property[0] === name);
}

/** Every value of every property called `name`, each as a property of its own. */
export function listProperties([, properties]: Component, name: string): Property[] {
  return properties
    .filter((property) => property[0] === name)
    .flatMap(([, parameters, type, ...values]) =>
      values.map((value): Property => [name, parameters, type, value]),
    );
}

/** Returns an empty string if the property is absent. */
export function readText(component: Component, name: string): string {
  return removeUnstorableCharacters(String(findProperty(component, name)?.[3] ?? '')).trim();
}

/** The RRULE values of `component`, without duplicates or vendor-specific parts. */
export function listRules(component: Component): string[] {
  const rules = listProperties(component, 'rrule').map(([name, , type, value]) =>
    ICAL.stringify
      .property([name, {}, type, value], ICAL.design.icalendar, true)
      .toUpperCase()
      .replace(/^RRULE:|;X-[^;]*|;?=UNDEFINED/g, ''),
  );
  return [...new Set(rules)].filter(Boolean);
}

export function createRuleProperty(rrule: string): Property {
  return ICAL.parse.property(`RRULE:${rrule}`) as Property;
}
