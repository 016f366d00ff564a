import type { PlaceMatch } from '@daycomb/core/travel';
import axios from 'axios';
import type { Geocoder } from '../../travel/ports';

const MAX_MATCH_COUNT = 6;

type AddressPart = 'name' | 'housenumber' | 'street' | 'city' | 'postcode' | 'state' | 'country';

interface PhotonFeature {
  geometry: { coordinates: [lng: number, lat: number] };
  properties: Partial<Record<AddressPart, string>>;
}

function toPlaceMatch({ geometry, properties }: PhotonFeature): PlaceMatch {
  const [lng, lat] = geometry.coordinates;
  const { housenumber, street, city, postcode, state, country } = properties;
  const streetAddress = [housenumber, street].filter(Boolean).join(' ');
  const area = city ? [city, postcode] : [state, country];
  // A house has no name, and a city can have the name of its state.
  const [name = '', ...address] = new Set(
    [properties.name, streetAddress, ...area].filter(Boolean),
  );
  return { name, address: address.join(', '), lat, lng };
}

export function createPhotonGeocoder(baseUrl: string, timeoutMs: number): Geocoder {
  const client = axios.create({ baseURL: baseUrl });
  return {
    async searchPlaces(query, near) {
      const { data } = await client.get<{ features: PhotonFeature[] }>('/api', {
        params: { q: query, limit: MAX_MATCH_COUNT, lat: near?.lat, lon: near?.lng },
        signal: AbortSignal.timeout(timeoutMs),
      });
      return data.features.map(toPlaceMatch).filter(({ name }) => name !== '');
    },
  };
}
