import { compileDateParser } from '@daycomb/core/transfer/sources';
import type { ServerFeature } from '../feature';
import { addExportRoutes } from './exports/routes';
import { addImportRoutes } from './imports/routes';

export const transferFeature: ServerFeature = {
  onStart: compileDateParser,
  addRoutes(router, context) {
    addImportRoutes(router, context);
    addExportRoutes(router, context);
  },
};
