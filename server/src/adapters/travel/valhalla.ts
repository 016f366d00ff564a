import type { TravelMode } from '@daycomb/core/calendar';
import axios from 'axios';
import type { RoutingEngine } from '../../travel/ports';

const COSTING_MODELS: Record<TravelMode, string> = {
  driving: 'auto',
  walking: 'pedestrian',
  cycling: 'bicycle',
};

/** Distance limit exceeded, unconnected regions, no road nearby, unreachable location, no path. */
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 441, 442];

type RouteResponse = { trip: { summary: { time: number } } } | { error_code: number };

export function createValhallaEngine(baseUrl: string, timeoutMs: number): RoutingEngine {
  const client = axios.create({
    baseURL: baseUrl,
    validateStatus: (status) => status === 200 || status === 400,
  });
  return {
    async getDurationSeconds({ from, to, mode }) {
      // POST keeps the device's position out of the engine's access log.
      const { data } = await client.post<RouteResponse>(
        '/route',
        {
          locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
          costing: COSTING_MODELS[mode],
          directions_type: 'none',
        },
        { signal: AbortSignal.timeout(timeoutMs) },
      );
      if ('trip' in data) return Math.round(data.trip.summary.time);
      if (NO_ROUTE_ERROR_CODES.includes(data.error_code)) return null;
      throw new Error(`Valhalla returned error_code ${data.error_code}`);
    },
  };
}
