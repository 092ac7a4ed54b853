import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { PassesScreen } from '../screens/Passes/PassesScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { BuyScreen } from '../screens/Purchases/BuyScreen';
import { StationsScreen } from '../screens/Stations/StationsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function MotoristTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Passes" component={PassesScreen} />
      <Tab.Screen name="Buy" component={BuyScreen} />
      <Tab.Screen name="Stations" component={StationsScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
