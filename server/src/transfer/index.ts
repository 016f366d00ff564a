import type { ServerFeature } from '../feature';
import { addExportRoutes } from './exports/routes';
import { addImportRoutes } from './imports/routes';

export const transferFeature: ServerFeature = {
  addRoutes(router, context) {
    addImportRoutes(router, context);
    addExportRoutes(router, context);
  },
};
