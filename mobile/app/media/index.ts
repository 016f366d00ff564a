import type { AppFeature } from '@/stores/feature';

export const mediaFeature: AppFeature = {};
