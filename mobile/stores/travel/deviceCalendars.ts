import {
  getDateRange,
  isInRange,
  type CalendarEntry,
  type TimeRange,
} from '@daycomb/core/calendar';
import { addDays } from '@daycomb/core/time';
import { toDeviceEntry, type DeviceCalendar } from '@daycomb/core/travel';
import { t } from 'i18next';
import { create } from 'zustand';
import type { Unsubscribe } from '@/services/interfaces/device';
import { coalesceRuns } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { invalidateEntries } from '../calendar/entries';
import { subscribeToResume, useClock, useLocale } from '../clock';
import { reportError, showNotice } from '../feedback';
import { getServices } from '../runtime';
import { getSession } from '../session';

const STORAGE_KEY = 'device-calendars';
const PAST_DAY_COUNT = 92;
const FUTURE_DAY_COUNT = 366;

/** Stored on the device, because calendar ids mean nothing on another. */
interface OverlaySettings {
  isEnabled: boolean;
  hiddenCalendarIds: string[];
}

interface Overlay {
  calendars: DeviceCalendar[];
  entries: CalendarEntry[];
}

const DEFAULT_SETTINGS: OverlaySettings = { isEnabled: false, hiddenCalendarIds: [] };
const EMPTY_OVERLAY: Overlay = { calendars: [], entries: [] };

export const useOverlaySettings = create(() => DEFAULT_SETTINGS);
export const useDeviceOverlay = create(() => EMPTY_OVERLAY);

export function listDeviceEntries(range: TimeRange): CalendarEntry[] {
  return useDeviceOverlay.getState().entries.filter((entry) => isInRange(entry, range));
}

async function readOverlay({ isEnabled, hiddenCalendarIds }: OverlaySettings): Promise<Overlay> {
  const { deviceCalendar } = getServices();
  if (!isEnabled || !(await deviceCalendar.isPermitted())) return EMPTY_OVERLAY;

  const { today } = useClock.getState();
  const { zone } = useLocale.getState();
  const range = getDateRange(
    addDays(today, -PAST_DAY_COUNT),
    addDays(today, FUTURE_DAY_COUNT),
    zone,
  );
  const calendars = await deviceCalendar.listCalendars();
  const visibleIds = calendars.map(({ id }) => id).filter((id) => !hiddenCalendarIds.includes(id));
  const events = await deviceCalendar.listEvents(visibleIds, range, zone);
  const entries = calendars.flatMap((calendar) =>
    events
      .filter(({ calendarId }) => calendarId === calendar.id)
      .map((event) => toDeviceEntry(event, calendar, zone)),
  );
  return { calendars, entries };
}

const refreshOverlay = coalesceRuns(async () => {
  const settings = useOverlaySettings.getState();
  const overlay = await readOverlay(settings);
  const isOutdated = settings !== useOverlaySettings.getState();
  if (isOutdated || overlay === useDeviceOverlay.getState()) return;
  useDeviceOverlay.setState(overlay, true);
  invalidateEntries();
});

export async function updateOverlaySettings(changes: Partial<OverlaySettings>): Promise<void> {
  const { deviceCalendar, links } = getServices();
  if (changes.isEnabled && !(await deviceCalendar.requestPermission())) {
    showNotice({
      message: t('travel.deviceCalendar.denied'),
      action: { label: t('travel.deviceCalendar.openSettings'), onPress: links.openSystemSettings },
    });
    return;
  }
  useOverlaySettings.setState(changes);
  await getSession().storage.writeJson(STORAGE_KEY, useOverlaySettings.getState());
  await refreshOverlay();
}

/** Reads the phone's calendars at launch and at each resume. */
export function monitorDeviceCalendars({ storage }: Session): Unsubscribe {
  async function loadSettings() {
    useOverlaySettings.setState((await storage.readJson<OverlaySettings>(STORAGE_KEY)) ?? {});
    await refreshOverlay();
  }

  loadSettings().catch(reportError);
  const unsubscribe = subscribeToResume(() => refreshOverlay().catch(reportError));
  return () => {
    unsubscribe();
    useOverlaySettings.setState(DEFAULT_SETTINGS);
    useDeviceOverlay.setState(EMPTY_OVERLAY, true);
  };
}
