import type { ServerFeature } from '../feature';

export const businessFeature: ServerFeature = {};
