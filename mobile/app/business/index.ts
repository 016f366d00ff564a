import type { AppFeature } from '@/stores/feature';

export const businessFeature: AppFeature = {};
