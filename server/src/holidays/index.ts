import type { ServerFeature } from '../feature';

export const holidaysFeature: ServerFeature = {};
