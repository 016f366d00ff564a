import type { ServerFeature } from '../feature';

export const todosFeature: ServerFeature = {};
