import type { LocationService, TravelServices } from '@/services/interfaces/travel';
import { showNotice } from '@/stores/feedback';
import { DEVICE_POSITION } from '../../server/travel/gazetteer';
import { localDeviceCalendar } from './localDeviceCalendar';
import { SketchMap } from './SketchMap';

/** Set this key to `denied` in localStorage to withdraw the permission until it is next requested. */
const PERMISSION_KEY = 'location-permission';

const localLocation: LocationService = {
  isPermitted: async () => localStorage.getItem(PERMISSION_KEY) !== 'denied',
  async requestPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    return true;
  },
  readPosition: async () => DEVICE_POSITION,
  readLastPosition: async () => DEVICE_POSITION,
};

export const travelServices: TravelServices = {
  location: localLocation,
  deviceCalendar: localDeviceCalendar,
  openInMaps: async ({ locationName }) =>
    showNotice({ message: `A phone opens its maps app at ${locationName}.` }),
  MapView: SketchMap,
};
