import type { AppFeature } from '@/stores/feature';

export const calendarFeature: AppFeature = {};
