import type { Coordinates, Place } from '@daycomb/core/travel';

export interface GazetteerEntry extends Coordinates {
  name?: string;
  housenumber?: string;
  street: string;
}

/** An invented town. */
export const TOWN_NAME = 'Combeford';

/** Where the browser's location stand-in says that the device is. */
export const DEVICE_POSITION: Coordinates = { lat: 51.4, lng: -2.5 };

/** The routing stand-in drives 0.01 degrees in two minutes, so `school` is 20 minutes away. */
export const GAZETTEER = {
  school: { name: 'Hillside School', street: 'Beacon Road', lat: 51.46, lng: -2.46 },
  dentist: {
    name: 'Bridge Dental',
    housenumber: '8',
    street: 'Bridge Street',
    lat: 51.42,
    lng: -2.54,
  },
  pool: { name: 'Riverside Pool', street: 'Weir Road', lat: 51.37, lng: -2.46 },
  cafe: { name: 'Corner Cafe', housenumber: '2', street: 'Market Street', lat: 51.41, lng: -2.49 },
  station: { name: 'Combeford Station', street: 'Station Road', lat: 51.38, lng: -2.52 },
  library: {
    name: 'Central Library',
    housenumber: '30',
    street: 'High Street',
    lat: 51.405,
    lng: -2.51,
  },
  office: {
    name: 'Foundry Studios',
    housenumber: '5',
    street: 'Canal Street',
    lat: 51.44,
    lng: -2.55,
  },
  wholesaler: { name: 'Volt Trade Supplies', street: 'Quarry Way', lat: 51.35, lng: -2.56 },
  millLane: { housenumber: '14', street: 'Mill Lane', lat: 51.43, lng: -2.53 },
  orchardClose: { housenumber: '7', street: 'Orchard Close', lat: 51.39, lng: -2.43 },
  elmAvenue: { housenumber: '52', street: 'Elm Avenue', lat: 51.47, lng: -2.56 },
} satisfies Record<string, GazetteerEntry>;

/** The place fields of a sample event or job. */
export function getSamplePlace(key: keyof typeof GAZETTEER): Place & Coordinates {
  const { name, housenumber, street, lat, lng }: GazetteerEntry = GAZETTEER[key];
  return { locationName: name ?? `${housenumber} ${street}`, lat, lng };
}
