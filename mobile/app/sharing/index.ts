import type { AppFeature } from '@/stores/feature';

export const sharingFeature: AppFeature = {};
