import type { AppFeature } from '@/stores/feature';

export const dayFeature: AppFeature = {};
