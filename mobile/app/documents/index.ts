import type { AppFeature } from '@/stores/feature';

export const documentsFeature: AppFeature = {};
