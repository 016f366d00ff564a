import type { AppFeature } from '@/stores/feature';

export const plansFeature: AppFeature = {};
