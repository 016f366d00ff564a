import type { ServerFeature } from '../feature';

export const terminalFeature: ServerFeature = {};
