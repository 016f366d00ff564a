import { HolidaySettings } from '@/components/holidays/HolidaySettings';
import { DeviceCalendarSettings } from '@/components/travel/DeviceCalendarSettings';
import { LeaveByBanner } from '@/components/travel/LeaveByBanner';
import { LocationSettings } from '@/components/travel/LocationSettings';
import { combineUnsubscribes } from '@/services/emitter';
import type { AppFeature } from '@/stores/feature';
import { listHolidayEntries, monitorHolidays } from '@/stores/holidays/holidays';
import { planLeaveAlerts } from '@/stores/travel/alerts';
import { listDeviceEntries, monitorDeviceCalendars } from '@/stores/travel/deviceCalendars';
import { refreshAllEstimates } from '@/stores/travel/estimates';
import { requestLocationPermission } from '@/stores/travel/locationPermission';
import { monitorTrips } from '@/stores/travel/monitorTrips';
import { DeviceEventScreen } from './DeviceEventScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    DeviceEvent: { entryKey: string };
  }
}

export const travelFeature: AppFeature = {
  screens: { DeviceEvent: { Component: DeviceEventScreen, path: 'phone-event' } },
  todayBanners: [{ order: 10, Component: LeaveByBanner }],
  settingsRows: [
    { order: 24, Component: HolidaySettings },
    { order: 25, Component: DeviceCalendarSettings },
    { order: 26, Component: LocationSettings },
  ],
  permissionSteps: [
    {
      icon: 'pin',
      titleKey: 'travel.permission.title',
      textKey: 'travel.permission.text',
      request: () => requestLocationPermission('foreground'),
    },
  ],
  listEntries: (_records, range, zone) => [
    ...listHolidayEntries(range, zone),
    ...listDeviceEntries(range),
  ],
  planReminders: planLeaveAlerts,
  onSessionStart: (session) =>
    combineUnsubscribes([
      monitorTrips(session),
      monitorHolidays(session),
      monitorDeviceCalendars(session),
    ]),
  onBackgroundRun: refreshAllEstimates,
};
