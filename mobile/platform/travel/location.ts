import type { Coordinates } from '@daycomb/core/travel';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import type { LocationScope, LocationService } from '@/services/interfaces/travel';

const MAX_POSITION_AGE_MS = 5 * 60_000;
/** iOS can end a background run after about 30 seconds. */
const FIX_TIMEOUT_MS = 10_000;

function toCoordinates(position: Location.LocationObject | null): Coordinates | null {
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

async function isPermitted(scope: LocationScope): Promise<boolean> {
  const permission = await (scope === 'foreground'
    ? Location.getForegroundPermissionsAsync()
    : Location.getBackgroundPermissionsAsync());
  return permission.granted;
}

async function canReadPosition(): Promise<boolean> {
  const scope = AppState.currentState === 'background' ? 'background' : 'foreground';
  return (await isPermitted(scope)) && (await Location.hasServicesEnabledAsync());
}

/** `getCurrentPositionAsync` has no timeout option, and can wait indefinitely indoors. */
function waitForFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  isPermitted,
  async requestPermission(scope) {
    const permission = await (scope === 'foreground'
      ? Location.requestForegroundPermissionsAsync()
      : Location.requestBackgroundPermissionsAsync());
    return permission.granted;
  },
  async readPosition() {
    if (!(await canReadPosition())) return null;
    const recent = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return toCoordinates(recent ?? (await waitForFix()));
  },
  async readLastPosition() {
    if (!(await canReadPosition())) return null;
    return toCoordinates(await Location.getLastKnownPositionAsync());
  },
};
