import Joi from 'joi';
import { TRAVEL_MODES, type TravelFields, type TravelMode } from '../calendar';
import { textSchema } from '../validation';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 200;

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A place typed as plain text has a name and no coordinates. */
export type Place = Pick<TravelFields, 'locationName' | 'lat' | 'lng'>;

/** One result of `GET /places`. */
export interface PlaceMatch extends Coordinates {
  name: string;
  address: string;
}

export interface RouteQuery {
  from: Coordinates;
  to: Coordinates;
  mode: TravelMode;
}

export function getCoordinates({ lat, lng }: Pick<Place, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** `lat,lng`. Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates, decimalCount = 5): string {
  return `${lat.toFixed(decimalCount)},${lng.toFixed(decimalCount)}`;
}

export function toPlace({ name, address, lat, lng }: PlaceMatch): Place {
  return { locationName: address ? `${name}, ${address}` : name, lat, lng };
}

const coordinatesSchema = Joi.string().custom((text: string, helpers) => {
  const [, lat = NaN, lng = NaN] = COORDINATES_PATTERN.exec(text)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { lat, lng }
    : helpers.message({ custom: '{#label} must be a latitude and longitude such as 51.45,-2.59' });
});

export const placeQuerySchema = Joi.object<{ q: string; near?: Coordinates }>({
  q: textSchema.min(MIN_PLACE_QUERY_LENGTH).max(MAX_PLACE_QUERY_LENGTH).required(),
  near: coordinatesSchema,
});

export const routeQuerySchema = Joi.object<RouteQuery>({
  from: coordinatesSchema.required(),
  to: coordinatesSchema.required(),
  mode: Joi.valid(...TRAVEL_MODES).default('driving'),
});
