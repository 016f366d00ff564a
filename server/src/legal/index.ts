import Handlebars from 'handlebars';
import type { ServerFeature } from '../feature';
import { sendPage } from '../http/pages';
import { createDeletionRouter } from './deletionPage';
import { LEGAL_PAGES } from './texts';

/** The public pages that the app stores require. */
export const legalFeature: ServerFeature = {
  addPublicRoutes(router, context) {
    const { operatorName, operatorEmail } = context.settings;
    for (const { path, title, template } of LEGAL_PAGES) {
      const content = Handlebars.compile(template)({ operatorName, operatorEmail });
      router.get(path, (_request, response) => sendPage(response, title, content));
    }
    router.use('/delete-account', createDeletionRouter(context));
  },
};
