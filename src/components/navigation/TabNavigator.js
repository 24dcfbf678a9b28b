import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InventoryScreen } from '../inventory/InventoryScreen';
import { ListsScreen } from '../lists/ListsScreen';
import { MixScreen } from '../mix/MixScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SearchNavigator } from './SearchNavigator';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={tabBarProps => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Mix" component={MixScreen} />
      <Tab.Screen name="Search" component={SearchNavigator} />
      <Tab.Screen name="MyPaints" component={InventoryScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
