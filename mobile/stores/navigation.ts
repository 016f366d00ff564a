import {
  CommonActions,
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { getFeatures } from './runtime';

export const TAB_NAMES = ['Calendar', 'Lists', 'Today', 'Chats', 'Business'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** The parameters of each screen. A feature adds its own by augmenting this interface. */
export interface ScreenParams {
  Tabs: { screen: TabName } | undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

type ScreenTarget = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Opens a link that arrived before the navigator was mounted, or before sign-in. */
let pendingNavigation: (() => void) | undefined;

function runWhenReady(navigate: () => void): void {
  if (navigationRef.isReady()) navigate();
  else pendingNavigation = navigate;
}

export function openScreen(...[name, params]: ScreenTarget): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

export function replaceScreen(...[name, params]: ScreenTarget): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

export function closeScreens(screenCount: number): void {
  navigationRef.dispatch(StackActions.pop(screenCount));
}

/** Closes every screen above the tabs and selects `tab`. */
export function openTab(tab: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tab }));
}

/** The parameters of `link` if it matches `path`. */
function matchLink(link: string, path: string): Record<string, string | undefined> | undefined {
  const route = getStateFromPath(link, { screens: { Match: path } })?.routes[0];
  return route && { ...route.params };
}

/** Opens the screen whose `path` matches `link`, if there is one. */
export function openLink(link: string): void {
  const screens = getFeatures().flatMap((feature) => Object.entries(feature.screens ?? {}));
  const paths = screens.flatMap(([name, { path }]) => (path ? [[name, path]] : []));
  const route = getStateFromPath(link, { screens: Object.fromEntries(paths) })?.routes[0];
  // An unmatched link, such as Android's sign-in redirect, must not replace a pending one.
  if (route)
    runWhenReady(() => navigationRef.dispatch(StackActions.push(route.name, route.params)));
}

/** Like `openLink`, but also runs link actions, which a URL from another app must never trigger. */
export function openNotificationLink(link: string): void {
  const actions = getFeatures().flatMap((feature) => Object.entries(feature.linkActions ?? {}));
  for (const [path, runLinkAction] of actions) {
    const params = matchLink(link, path);
    if (params) return runWhenReady(() => runLinkAction(params));
  }
  openLink(link);
}

export function runPendingNavigation(): void {
  const navigate = pendingNavigation;
  pendingNavigation = undefined;
  navigate?.();
}
