// First, as in the entry: libraries read Intl when they load.
import '@/platform/polyfills';
import { recordError } from '@react-native-firebase/crashlytics';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import * as Calendar from 'expo-calendar';
import { t } from 'i18next';
import { AppRegistry } from 'react-native';
import { restoreSession } from '@/stores/authentication';
import { askChoice } from '@/stores/dialog';
import { openScreen, openTab } from '@/stores/navigation';
import { getFeatures } from '@/stores/runtime';
import { updateOverlaySettings } from '@/stores/travel/deviceCalendars';
import { NOW } from './fixtures';
import { installMockServer, storeCredentials } from './mockServer';
import { DEVICE_EVENT, SCREEN_CASES, TAB_CASES } from './screenCases';

jest.useFakeTimers({ now: new Date(NOW) });
jest.spyOn(console, 'error');
jest.spyOn(console, 'warn');

/** Runs `action`, and then the timers and requests that its render starts. */
async function runAndSettle(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openZonePicker() {
  await runAndSettle(() => openTab('Today'));
  await runAndSettle(() => openScreen('NewEvent'));
  await runAndSettle(() => fireEvent.press(screen.getByLabelText(/^Time zone/)));
}

function loadReleaseEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

/** The texts, input values and labels below `node`, except on screens that are hidden. */
function getShownText(node = screen.toJSON()) {
  if (typeof node === 'string') return node;
  const { props, children } = node;
  if (props['aria-hidden']) return '';
  const labels = [props.value, props.accessibilityLabel ?? props['aria-label']];
  return [...labels, ...(children ?? []).map(getShownText)].filter(Boolean).join(' ');
}

/** The test renderer accepts a string outside `Text`, which React Native's renderer does not. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

function listErrors() {
  return [
    ...console.error.mock.calls,
    ...console.warn.mock.calls,
    ...recordError.mock.calls.map(([, error]) => error.stack),
    ...listStringsOutsideText(screen.toJSON()),
  ];
}

installMockServer();
const Root = loadReleaseEntry();

// One mounted app serves every test, because mounting Today is most of a test's time.
beforeAll(async () => {
  render(<Root />);
  await runAndSettle(() => undefined);
});

afterEach(() => jest.clearAllMocks());

test('offers Sign in when no session is stored', () => {
  expect(listErrors()).toEqual([]);
  expect(getShownText()).toContain('Sign in');
});

describe('signed in', () => {
  beforeAll(async () => {
    Calendar.getCalendars.mockResolvedValue([{ id: DEVICE_EVENT.calendarId, title: 'Work' }]);
    Calendar.listEvents.mockResolvedValue([DEVICE_EVENT]);
    await storeCredentials();
    await runAndSettle(restoreSession);
    await runAndSettle(() => updateOverlaySettings({ isEnabled: true }));
  });

  test('every registered screen has a case', () => {
    const names = getFeatures().flatMap(({ screens = {} }) => Object.keys(screens));

    expect(Object.keys(SCREEN_CASES).sort()).toEqual(names.sort());
  });

  test('every registered tab has a case', () => {
    const names = getFeatures().flatMap(({ tab }) => tab?.name ?? []);

    expect(Object.keys(TAB_CASES).sort()).toEqual(names.sort());
  });

  test.each(Object.entries(SCREEN_CASES))('%s mounts', async (name, [expectedText, params]) => {
    await runAndSettle(() => openTab('Today'));

    await runAndSettle(() => openScreen(name, params));

    expect(listErrors()).toEqual([]);
    expect(getShownText()).toContain(expectedText);
  });

  test.each(Object.entries(TAB_CASES))('the %s tab mounts', async (name, expectedText) => {
    await runAndSettle(() => openTab(name));

    expect(listErrors()).toEqual([]);
    expect(getShownText()).toContain(expectedText);
  });

  test('a picker mounts above an editor', async () => {
    await openZonePicker();

    expect(listErrors()).toEqual([]);
    expect(getShownText()).toContain('Abidjan');
  });

  test('a picker hides the editor from screen readers', async () => {
    await openZonePicker();

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test.each([
    ['Calendar', 'Day', 'Swimming lesson'],
    ['Calendar', 'Week', 'Swimming lesson'],
    ['Calendar', 'Month', 'Swimming lesson'],
    ['Lists', 'Habits', 'Stretch'],
    ['Lists', 'Countdowns', 'Lisbon'],
    ['Business', 'Quotes', 'Quay Bakery'],
    ['Business', 'Invoices', 'INV-0001'],
    ['Business', 'Clients', 'Quay Bakery'],
    ['Business', 'Team', 'Noor Haddad'],
  ])('the %s tab mounts its %s segment', async (tabName, segmentName, expectedText) => {
    await runAndSettle(() => openTab(tabName));

    await runAndSettle(() => fireEvent.press(screen.getByRole('tab', { name: segmentName })));

    expect(listErrors()).toEqual([]);
    expect(getShownText()).toContain(expectedText);
  });

  test('the app recovers from a render error in a dialog', async () => {
    console.error.mockImplementationOnce(() => undefined);
    await runAndSettle(() => void askChoice({ title: 'Invalid options', options: null }));

    await runAndSettle(() => fireEvent.press(screen.getByText(t('common.errors.crashAction'))));

    expect(getShownText()).toContain(TAB_CASES.Today);
  });
});
