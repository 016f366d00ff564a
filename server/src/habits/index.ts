import type { ServerFeature } from '../feature';

export const habitsFeature: ServerFeature = {};
