import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType, type ReactNode } from 'react';
import { Page } from '@/components/ui/Page';
import { navigationRef, runPendingNavigation } from '@/stores/navigation';
import { getFeatures } from '@/stores/runtime';
import { StatusPill } from './StatusPill';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// `Page` draws the background, and `Screen` animates its own content.
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};
const SCREEN_OPTIONS = { headerShown: false, animation: 'none' } as const;

function renderPage({ children }: { children: ReactNode }) {
  return (
    <Page>
      <StatusPill />
      {children}
    </Page>
  );
}

export const RootNavigator = memo(function RootNavigator() {
  const screens = getFeatures().flatMap((feature) => Object.entries(feature.screens ?? {}));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={runPendingNavigation}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderPage}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screens.map(([name, { Component }]) => (
          <Stack.Screen key={name} name={name} component={Component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
