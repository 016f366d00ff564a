import type { ServerFeature } from '../feature';

export const countdownsFeature: ServerFeature = {};
