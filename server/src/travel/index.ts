import type { ServerFeature } from '../feature';

export const travelFeature: ServerFeature = {};
