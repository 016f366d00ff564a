import type { Request, Response } from 'express';

const SECONDS_PER_DEGREE = new Map([
  ['auto', 12_000],
  ['bicycle', 24_000],
  ['pedestrian', 72_000],
]);
const MAX_DISTANCE_DEGREES = 5;

interface RouteRequest {
  locations?: { lat: number; lon: number }[];
  costing?: string;
}

function sendError(response: Response, errorCode: number, error: string): void {
  response
    .status(400)
    .json({ error_code: errorCode, error, status_code: 400, status: 'Bad Request' });
}

/** Valhalla's `POST /route`, over a grid of streets that run north-south and east-west. */
export function handleRoute(request: Request, response: Response): void {
  const { locations: [from, to] = [], costing = '' }: RouteRequest = request.body ?? {};
  const secondsPerDegree = SECONDS_PER_DEGREE.get(costing);
  if (!from || !to) return sendError(response, 120, 'Too few locations');
  if (!secondsPerDegree) return sendError(response, 125, 'Unknown costing');

  const distanceDegrees = Math.abs(from.lat - to.lat) + Math.abs(from.lon - to.lon);
  if (Number.isNaN(distanceDegrees)) return sendError(response, 130, 'Invalid location');
  if (distanceDegrees > MAX_DISTANCE_DEGREES) return sendError(response, 154, 'Path too long');
  response.json({ trip: { status: 0, summary: { time: distanceDegrees * secondsPerDegree } } });
}
