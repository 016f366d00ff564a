import type { TimeRange, TravelMode } from '@daycomb/core/calendar';
import type { Coordinates, DeviceCalendar, DeviceEvent, Place } from '@daycomb/core/travel';
import type { ComponentType, ReactElement } from 'react';

export type LocationScope = 'foreground' | 'background';

export interface LocationService {
  isPermitted(scope: LocationScope): Promise<boolean>;
  /** Resolves to whether it is granted. The background scope needs the foreground scope first. */
  requestPermission(scope: LocationScope): Promise<boolean>;
  /** Resolves to null if the device has no fix, or may not take one in the background. */
  readPosition(): Promise<Coordinates | null>;
  /** The system's cached position, of any age. It does not wait for a fix. */
  readLastPosition(): Promise<Coordinates | null>;
}

/** Read-only access to the phone's own calendars. */
export interface DeviceCalendarService {
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** `zone` is the device's zone. */
  listEvents(calendarIds: string[], range: TimeRange, zone: string): Promise<DeviceEvent[]>;
}

export interface MapMarker extends Coordinates {
  content: ReactElement;
}

export interface MapViewProps {
  /** At least one. The map fills its parent and frames all of them. */
  markers: MapMarker[];
}

export interface TravelServices {
  location: LocationService;
  deviceCalendar: DeviceCalendarService;
  /** Opens the phone's maps app. */
  openInMaps(place: Place, mode: TravelMode): Promise<unknown>;
  /** Null if the app was built without a Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
}
