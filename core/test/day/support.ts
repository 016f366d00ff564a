import { getInstantAt } from '../business/testBusiness';

export const SITE = { lat: 51.43, lng: -2.53 };
export const SCHOOL = { lat: 51.46, lng: -2.46 };

export function createRange(startTime, endTime) {
  return { start: getInstantAt(startTime), end: getInstantAt(endTime) };
}

export function createEntry(key, startTime, endTime, fields = {}) {
  const defaults = { title: key, lat: null, lng: null, allDay: false, travelMode: 'driving' };
  return { key, ...createRange(startTime, endTime), ...defaults, ...fields };
}
