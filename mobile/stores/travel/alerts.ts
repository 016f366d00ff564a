import type { CalendarEntry, TravelMode } from '@daycomb/core/calendar';
import type { Reminder } from '@daycomb/core/reminders';
import { t } from 'i18next';
import type { ReminderContext } from '../feature';
import { getFormatter, joinDetails } from '../format';
import { getEstimate, listTrips } from './estimates';

/** 20 min drive */
export function formatTravelTime(travelMinutes: number, mode: TravelMode): string {
  return t(`travel.duration.${mode}`, { duration: getFormatter().formatDuration(travelMinutes) });
}

export function getLeaveAlertKey(trip: CalendarEntry): string {
  return `${trip.key} leave`;
}

function planTripAlerts(trip: CalendarEntry): Reminder[] {
  const estimate = getEstimate(trip);
  if (!trip.travelAlert || !estimate?.alertAt || estimate.travelMinutes === null) return [];
  return [
    {
      key: getLeaveAlertKey(trip),
      kind: 'leave_now',
      fireAt: estimate.alertAt,
      title: t('travel.alerts.title', { title: trip.title }),
      body: joinDetails(
        formatTravelTime(estimate.travelMinutes, trip.travelMode),
        t('travel.alerts.starts', { time: getFormatter().formatTime(trip.start) }),
      ),
      link: trip.link ?? '/',
    },
  ];
}

export function planLeaveAlerts({ records, now, zone }: ReminderContext): Reminder[] {
  return listTrips(records, now, zone).flatMap(planTripAlerts);
}
