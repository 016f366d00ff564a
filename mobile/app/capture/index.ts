import type { AppFeature } from '@/stores/feature';

export const captureFeature: AppFeature = {};
