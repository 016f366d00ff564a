import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { GAP } from '@/constants/theme';
import type { Tab } from '@/stores/feature';
import { TAB_NAMES } from '@/stores/navigation';
import { getFeatures } from '@/stores/runtime';
import { TabButton } from './TabButton';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function listTabs(): Tab[] {
  const tabs = getFeatures().flatMap((feature) => feature.tab ?? []);
  return TAB_NAMES.flatMap((name) => tabs.filter((tab) => tab.name === name));
}

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <Card role="tablist" style={styles.bar}>
      {listTabs().map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </Card>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName="Today"
      backBehavior="initialRoute"
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderTabBar}
    >
      {listTabs().map(({ name, Component }) => (
        <Tabs.Screen key={name} name={name} component={Component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, padding: 0, marginTop: GAP },
});
