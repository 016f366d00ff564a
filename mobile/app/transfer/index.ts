import type { AppFeature } from '@/stores/feature';

export const transferFeature: AppFeature = {};
