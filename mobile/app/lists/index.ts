import type { AppFeature } from '@/stores/feature';

export const listsFeature: AppFeature = {};
