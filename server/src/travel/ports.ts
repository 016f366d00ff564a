import type { Coordinates, PlaceMatch, RouteQuery } from '@daycomb/core/travel';

export interface Geocoder {
  /** Places close to `near` rank higher. */
  searchPlaces(query: string, near?: Coordinates): Promise<PlaceMatch[]>;
}

export interface RoutingEngine {
  /** Resolves to null if no route connects the two points. */
  getDurationSeconds(query: RouteQuery): Promise<number | null>;
}

export interface TravelAdapters {
  geocoder?: Geocoder;
  routingEngine?: RoutingEngine;
}
