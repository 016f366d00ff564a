import './nativeModules';
import { render, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { AppState, Platform, View } from 'react-native';
import { travelServices } from '@/platform/travel';
import { MapboxMap } from '@/platform/travel/MapboxMap';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.useFakeTimers();

const { location, deviceCalendar, openInMaps } = travelServices;

afterEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('location', () => {
  test('uses a recent position without waiting for a fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce({
      coords: { latitude: 1, longitude: 2 },
    });

    expect(await location.readPosition()).toEqual({ lat: 1, lng: 2 });
  });

  test('takes a fix when there is no recent position', async () => {
    expect(await location.readPosition()).toEqual({ lat: 51.4, lng: -2.5 });
  });

  test('resolves to null when the fix times out', async () => {
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));

    const position = location.readPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await position).toBeNull();
  });

  test('takes no fix in the background without the background permission', async () => {
    AppState.currentState = 'background';

    expect(await location.readPosition()).toBeNull();
  });
});

describe('device calendar', () => {
  const june = { start: '2027-06-01T00:00:00.000Z', end: '2027-07-01T00:00:00.000Z' };
  const event = {
    id: '7',
    calendarId: 'work',
    title: 'Review',
    startDate: '2027-06-10T09:00:00Z',
    endDate: '2027-06-10T10:00:00Z',
  };

  function listEvents(nativeEvents) {
    Calendar.listEvents.mockResolvedValueOnce(nativeEvents);
    return deviceCalendar.listEvents(['work'], june, 'America/Los_Angeles');
  }

  test('an all-day event keeps its date west of UTC', async () => {
    const timing = Platform.select({
      ios: { startDate: '2027-06-10T07:00:00Z', endDate: '2027-06-11T06:59:59Z' },
      android: { startDate: '2027-06-10T00:00:00Z', endDate: '2027-06-11T00:00:00Z' },
    });

    expect(await listEvents([{ ...event, ...timing, allDay: true }])).toMatchObject([
      { start: '2027-06-10', end: '2027-06-10' },
    ]);
  });

  test('occurrences of one series get distinct ids', async () => {
    const [first, second] = await listEvents([
      event,
      { ...event, startDate: '2027-06-03T09:00:00Z' },
    ]);

    expect(first.id).not.toBe(second.id);
  });

  test('omits cancelled events', async () => {
    expect(await listEvents([{ ...event, status: 'canceled' }])).toEqual([]);
  });

  test('makes no query when every calendar is hidden', async () => {
    await deviceCalendar.listEvents([], june, 'UTC');

    expect(Calendar.listEvents).not.toHaveBeenCalled();
  });
});

describe('maps', () => {
  test('opens the maps app with a typed place encoded', async () => {
    await openInMaps({ locationName: 'B&Q #2', lat: null, lng: null }, 'walking');

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=B%26Q%20%232&dirflg=w',
        android: 'geo:0,0?q=B%26Q%20%232',
      }),
    );
  });

  test('there is no map view without a Mapbox token', () => {
    expect(travelServices.MapView).toBeNull();
  });

  test('turns telemetry off when there is a Mapbox token', async () => {
    let mapbox;
    jest.isolateModules(() => {
      const { expoConfig } = jest.requireMock('expo-constants').default;
      const replacedExtra = jest.replaceProperty(expoConfig, 'extra', { mapboxToken: 'pk.test' });
      jest.requireActual('@/platform/travel');
      mapbox = jest.requireMock('@rnmapbox/maps');
      replacedExtra.restore();
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('the camera frames every marker, longitude first', () => {
    const content = <View />;

    render(
      <MapboxMap
        markers={[
          { lat: 51, lng: -3, content },
          { lat: 52, lng: -2, content },
        ]}
      />,
    );

    expect(screen.UNSAFE_getByType('MapboxCamera').props.bounds).toEqual({
      ne: [-2, 52],
      sw: [-3, 51],
    });
  });
});
