import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';
import type { TravelServices } from '@/services/interfaces/travel';
import { crashReporter } from '../crashReporter';
import { deviceCalendar } from './deviceCalendar';
import { location } from './location';
import { MapboxMap } from './MapboxMap';
import { openInMaps } from './openInMaps';

function configureMapView(): TravelServices['MapView'] {
  const accessToken: string | undefined = Constants.expoConfig?.extra?.mapboxToken;
  if (!accessToken) return null;
  // On Android the telemetry call creates a map view, which needs the token first.
  setAccessToken(accessToken)
    .then(() => setTelemetryEnabled(false))
    .catch(crashReporter.report);
  return MapboxMap;
}

export const travelServices: TravelServices = {
  location,
  deviceCalendar,
  openInMaps,
  MapView: configureMapView(),
};
