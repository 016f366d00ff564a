jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapboxMapView',
  Camera: 'MapboxCamera',
  MarkerView: 'MapboxMarkerView',
  StyleURL: { Light: 'light', Dark: 'dark' },
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: jest.fn(async () => ({ granted: true })),
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getCalendars: jest.fn(async () => []),
  listEvents: jest.fn(async () => []),
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.4, longitude: -2.5 } })),
}));
