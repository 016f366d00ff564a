import { normalizeText } from '@daycomb/core/text';
import type { Request, Response } from 'express';
import { GAZETTEER, TOWN_NAME, type GazetteerEntry } from './gazetteer';

const DEFAULT_LIMIT = 15;

function isMatch({ name, housenumber, street }: GazetteerEntry, query: string): boolean {
  const text = normalizeText([name, housenumber, street, TOWN_NAME].join(' '));
  return normalizeText(query)
    .split(/[\s,]+/)
    .every((word) => text.includes(word));
}

function toFeature({ lat, lng, ...address }: GazetteerEntry) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { ...address, city: TOWN_NAME, country: 'United Kingdom', countrycode: 'GB' },
  };
}

/** Photon's `GET /api`. */
export function handlePlaceSearch(request: Request, response: Response): void {
  const { q: query, limit = DEFAULT_LIMIT } = request.query;
  if (typeof query !== 'string') {
    response.status(400).json({ message: 'The q parameter is required' });
    return;
  }
  const matches = Object.values(GAZETTEER).filter((entry) => isMatch(entry, query));
  response.json({
    type: 'FeatureCollection',
    features: matches.slice(0, Number(limit)).map(toFeature),
  });
}
