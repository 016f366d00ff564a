import { and, eq, gt, min, ne } from 'drizzle-orm';
import ICAL from 'ical.js';
import type { ServerContext } from '../../context';
import { createPageLimit } from '../../db/pageLimit';
import { processInSlices } from '../../slices';
import { categories, events } from '../tables';
import type { Component } from './components';
import { createEventComponents } from './writeEvent';
import { createZoneComponent } from './writeZone';

/** Parsing one page of rows blocks the event loop for a few milliseconds. */
const PAGE_SIZE = 250;

function listZones([, properties]: Component): string[] {
  return properties.flatMap(([, { tzid }]) => tzid ?? []);
}

/** Yields the user's events as the consecutive parts of one iCalendar file. */
export async function* exportCalendar(
  { db, adapters }: ServerContext,
  userId: string,
): AsyncGenerator<string> {
  const isOwnEvent = eq(events.ownerId, userId);
  const ownCategories = await db.select().from(categories).where(eq(categories.userId, userId));
  const categoryNamesById = new Map(ownCategories.map(({ id, name }) => [id, name]));
  const [earliest] = await db
    .select({ date: min(events.firstDate) })
    .from(events)
    .where(and(isOwnEvent, ne(events.allDay, true)));
  const currentYear = adapters.clock.now().getUTCFullYear();
  const firstYear = Number(earliest?.date?.slice(0, 4) ?? currentYear);

  yield 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Daycomb//Calendar//EN\r\n';
  const writtenZones = new Set<string>();
  let lastUid: string | undefined = '';
  while (lastUid !== undefined) {
    const page: (typeof events.$inferSelect)[] = await db
      .select()
      .from(events)
      .where(and(isOwnEvent, gt(events.uid, lastUid)))
      .orderBy(events.uid)
      .limit(createPageLimit(PAGE_SIZE));
    lastUid = page[PAGE_SIZE - 1]?.uid;

    let pageText = '';
    const pageZones = new Set<string>();
    await processInSlices(page, (event) => {
      for (const component of createEventComponents(event, categoryNamesById)) {
        pageText += ICAL.stringify(component);
        for (const zone of listZones(component)) pageZones.add(zone);
      }
    });
    // Each zone is defined once, before the first event that uses it.
    for (const zone of pageZones) {
      if (writtenZones.has(zone)) continue;
      writtenZones.add(zone);
      yield ICAL.stringify(await createZoneComponent(zone, firstYear, currentYear));
    }
    yield pageText;
  }
  yield 'END:VCALENDAR\r\n';
}
