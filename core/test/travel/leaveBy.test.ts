import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMinutes } from '../../src/time';
import {
  createEstimate,
  getLeaveBy,
  getTripKey,
  isEstimateStale,
  selectTrips,
} from '../../src/travel';

function toInstant(time) {
  return new Date(`2027-03-02T${time}Z`).toISOString();
}

const START = toInstant('10:00');
const TRIP = {
  key: 'event 1',
  start: START,
  allDay: false,
  locationName: 'School',
  lat: 51,
  lng: -2,
  travelAlert: false,
  travelMode: 'driving',
};

test('leave-by is the start, less the travel time and ten minutes', () => {
  expect(getLeaveBy(START, 20)).toBe(toInstant('09:30'));
});

test.each([
  ['coordinates', {}, 1],
  ['a typed place and travel alerts', { lat: null, travelAlert: true }, 1],
  ['a typed place alone', { lat: null }, 0],
  ['no place', { lat: null, locationName: null, travelAlert: true }, 0],
  ['no time', { allDay: true }, 0],
  ['another person assigned', { assigneeId: 'sam' }, 0],
  ['a start in the past', { start: toInstant('07:00') }, 0],
])('an entry with %s (%j) gives %i trips', (_name, fields, expectedCount) => {
  expect(selectTrips([{ ...TRIP, ...fields }], toInstant('08:00'))).toHaveLength(expectedCount);
});

test.each([{ start: toInstant('11:00') }, { lat: 52 }, { travelMode: 'walking' }])(
  'editing %j changes the trip key',
  (fields) => {
    expect(getTripKey({ ...TRIP, ...fields })).not.toBe(getTripKey(TRIP));
  },
);

test.each([
  [20, '05:00', '08:00'],
  [20, '07:50', '08:00'],
  [20, '08:00', '08:30'],
  [null, '05:00', '05:05'],
])(
  'an estimate of %s minutes made at %s becomes stale at %s',
  (minutes, computedTime, staleTime) => {
    const estimate = createEstimate(START, minutes, toInstant(computedTime));

    expect(isEstimateStale(estimate, START, addMinutes(toInstant(staleTime), -1))).toBe(false);
    expect(isEstimateStale(estimate, START, toInstant(staleTime))).toBe(true);
  },
);

test('an unavailable travel time removes the pending alert', () => {
  const previous = createEstimate(START, 20, toInstant('08:00'));

  expect(createEstimate(START, null, toInstant('08:30'), previous).alertAt).toBeNull();
});

test('a refinement that puts leave-by in the past alerts at once', () => {
  const previous = createEstimate(START, 20, toInstant('08:30'));

  expect(createEstimate(START, 55, toInstant('09:00'), previous).alertAt).toBe(
    toInstant('09:00:10'),
  );
});

test('no sequence of refinements alerts twice', () => {
  const travelTimes = fc.array(fc.option(fc.nat(150)), { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(travelTimes, (minuteCounts) => {
      let estimate;
      let alertCount = 0;
      for (const [index, minutes] of minuteCounts.entries()) {
        const now = addMinutes(START, 10 * index - 120);
        estimate = createEstimate(START, minutes, now, estimate);
        if (estimate.alertAt > now && estimate.alertAt <= addMinutes(now, 10)) alertCount++;
      }
      expect(alertCount).toBeLessThanOrEqual(1);
    }),
  );
});
