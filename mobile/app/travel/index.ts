import type { AppFeature } from '@/stores/feature';

export const travelFeature: AppFeature = {};
