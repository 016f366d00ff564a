import type { ServerFeature } from '../feature';

export const accountingFeature: ServerFeature = {};
