import { EventDetail } from '@/components/calendar/EventDetail';
import type { ScreenProps } from '@/stores/navigation';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  return <EventDetail target={route.params} />;
}
