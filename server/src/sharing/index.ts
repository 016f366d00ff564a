import type { ServerFeature } from '../feature';

export const sharingFeature: ServerFeature = {};
