import type { AppFeature } from '@/stores/feature';

export const accountingFeature: AppFeature = {};
