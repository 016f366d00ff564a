import type { Coordinates } from '@daycomb/core/travel';
import type { LocationService, TravelServices } from '@/services/interfaces/travel';
import { showNotice } from '@/stores/feedback';
import { DEVICE_POSITION } from '../../server/travel/gazetteer';
import { localDeviceCalendar } from './localDeviceCalendar';
import { SketchMap } from './SketchMap';

/** Set this key to `denied` in localStorage to withdraw the permission until it is next requested. */
const PERMISSION_KEY = 'location-permission';
/** Set this key to the JSON of other coordinates to move the device, or to `null` for no fix. */
const POSITION_KEY = 'position';

async function readPosition(): Promise<Coordinates | null> {
  const storedPosition = localStorage.getItem(POSITION_KEY);
  return storedPosition === null ? DEVICE_POSITION : JSON.parse(storedPosition);
}

const localLocation: LocationService = {
  isPermitted: async () => localStorage.getItem(PERMISSION_KEY) !== 'denied',
  async requestPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    return true;
  },
  readPosition,
  readLastPosition: readPosition,
};

export const travelServices: TravelServices = {
  location: localLocation,
  deviceCalendar: localDeviceCalendar,
  openInMaps: async ({ locationName }) =>
    showNotice({ message: `A phone opens its maps app at ${locationName}.` }),
  MapView: SketchMap,
};
