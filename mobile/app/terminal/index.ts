import type { AppFeature } from '@/stores/feature';

export const terminalFeature: AppFeature = {};
