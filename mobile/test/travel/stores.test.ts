import { travelFeature } from '@/app/travel';
import { initializeTranslations } from '@/locales';
import { storage } from '@/platform/storage';
import { AccountStorage } from '@/services/accountStorage';
import { ConnectionError } from '@/services/api/http';
import { configureRuntime } from '@/stores/runtime';
import { getSession, useSession } from '@/stores/session';
import { getTravelMinutes } from '@/stores/travel/travelTimes';

const SCHOOL = { lat: 51.46, lng: -2.46 };
const POOL = { lat: 51.37, lng: -2.46 };
const TRIP = {
  ...SCHOOL,
  key: 'job 1',
  title: 'Rewire',
  start: '2027-03-02T10:00:00.000Z',
  travelAlert: true,
  travelMode: 'driving',
};

const api = { get: jest.fn() };
const services = {
  clock: { now: () => new Date('2027-03-02T08:00:00Z') },
  push: { isPermitted: async () => true, schedule: jest.fn(), cancel: jest.fn() },
  location: {
    isPermitted: async () => true,
    readPosition: async () => ({ lat: 51.41234, lng: -2.51234 }),
  },
};

initializeTranslations();
configureRuntime(services, [travelFeature, { listEntries: () => [TRIP] }]);

beforeEach(() => {
  api.get.mockReset().mockResolvedValue({ durationSeconds: 1150 });
  const session = { api, storage: new AccountStorage(storage, 'user'), sync: { records: {} } };
  useSession.setState({ session });
});
afterEach(() => getSession().storage.clear());

describe('a background run', () => {
  test('schedules the alert of any kind of entry', async () => {
    await travelFeature.onBackgroundRun();

    expect(services.push.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({ kind: 'leave_now', fireAt: '2027-03-02T09:30:00.000Z' }),
    );
  });

  test('stores the travel time without the position', async () => {
    await travelFeature.onBackgroundRun();

    const storedText = (await storage.read(await storage.listKeys())).join();
    expect(storedText).toContain('"travelMinutes":20');
    expect(storedText).not.toMatch(/51\.41|2\.51/);
  });
});

describe('travel minutes between two places', () => {
  test('a cached result works offline', async () => {
    await getTravelMinutes(SCHOOL, POOL, 'driving');
    api.get.mockRejectedValue(new ConnectionError());

    expect(await getTravelMinutes(SCHOOL, POOL, 'driving')).toBe(20);
  });

  test('a failure is not cached', async () => {
    api.get.mockRejectedValueOnce(new ConnectionError());

    expect(await getTravelMinutes(SCHOOL, POOL, 'driving')).toBeNull();
    expect(await getTravelMinutes(SCHOOL, POOL, 'driving')).toBe(20);
  });

  test('simultaneous lookups share one request per mode', async () => {
    await Promise.all(
      ['driving', 'driving', 'walking'].map((mode) => getTravelMinutes(SCHOOL, POOL, mode)),
    );

    expect(api.get).toHaveBeenCalledTimes(2);
  });

  test('a place without coordinates has no travel time', async () => {
    expect(await getTravelMinutes(SCHOOL, { lat: null, lng: null }, 'driving')).toBeNull();
  });
});
