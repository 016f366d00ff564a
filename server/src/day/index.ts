import type { ServerFeature } from '../feature';

export const dayFeature: ServerFeature = {};
