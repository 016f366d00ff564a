import { categoryKind, listInitialCategories } from '@daycomb/core/calendar';
import { createRecord } from '@daycomb/core/records';
import type { ServerFeature } from '../feature';
import { calendarCommands } from './commands';
import { addIcsRoutes } from './ics/routes';
import { syncedCategories, syncedEvents } from './synced';

export const calendarFeature: ServerFeature = {
  syncedTables: [syncedCategories, syncedEvents],
  commands: calendarCommands,
  addRoutes: addIcsRoutes,

  async onAccountCreated(write) {
    const categories = listInitialCategories(write.userId);
    await write.apply(categories.map((category) => createRecord(categoryKind, category)));
  },
};
