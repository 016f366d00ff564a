import type { AppFeature } from '@/stores/feature';
import { TodayScreen } from './TodayScreen';

export const todayFeature: AppFeature = {
  tab: { name: 'Today', icon: 'today', Component: TodayScreen },
};
