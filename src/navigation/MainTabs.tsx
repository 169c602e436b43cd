import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIncomingLinks } from '../hooks/notices/useIncomingLinks';
import { useLandOnBills } from '../hooks/useAccount';
import AccountScreen from '../screens/AccountScreen';
import BillsScreen from '../screens/BillsScreen';
import HelpScreen from '../screens/HelpScreen';
import HomeScreen from '../screens/HomeScreen';
import WifiScreen from '../screens/WifiScreen';
import type { TabParams } from './routes';
import TabBar from './TabBar';
import { unlessSuspended } from './unlessSuspended';

const Tabs = createBottomTabNavigator<TabParams>();

const screens = {
  Home: unlessSuspended(HomeScreen),
  Bills: BillsScreen,
  Wifi: unlessSuspended(WifiScreen),
  Help: unlessSuspended(HelpScreen),
  Account: AccountScreen,
};

const renderTabBar = ({ state, navigation }: BottomTabBarProps) => (
  <TabBar
    current={state.routeNames[state.index]}
    onSelect={navigation.navigate}
  />
);

const MainTabs = () => {
  useLandOnBills();
  useIncomingLinks();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabParams}
          component={component}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default MainTabs;
