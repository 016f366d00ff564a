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

/** A link that arrived before the navigator was mounted, or before sign-in. */
let pendingLink: string | undefined;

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

/** Opens the screen whose `path` matches `link`, if there is one. */
export function openLink(link: string): void {
  if (!navigationRef.isReady()) {
    pendingLink = link;
    return;
  }
  const pathEntries = getFeatures()
    .flatMap((feature) => Object.entries(feature.screens ?? {}))
    .flatMap(([name, { path }]) => (path ? [[name, path]] : []));
  const route = getStateFromPath(link, { screens: Object.fromEntries(pathEntries) })?.routes[0];
  if (route) navigationRef.dispatch(StackActions.push(route.name, route.params));
}

export function openPendingLink(): void {
  const link = pendingLink;
  pendingLink = undefined;
  if (link) openLink(link);
}
