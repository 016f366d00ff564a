import type { AppFeature } from '@/stores/feature';

export const chatFeature: AppFeature = {};
