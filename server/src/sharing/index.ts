import type { ServerFeature } from '../feature';
import { addLinkPreviewRoute } from '../linkPreviews/routes';

export const sharingFeature: ServerFeature = { addRoutes: addLinkPreviewRoute };
