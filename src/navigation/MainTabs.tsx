import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useLandOnBills } from '../hooks/useAccount';
import HomeScreen from '../screens/HomeScreen';
import { later } from './later';
import type { TabParams } from './routes';
import TabBar from './TabBar';
import { unlessSuspended } from './unlessSuspended';

const Tabs = createBottomTabNavigator<TabParams>();

const IncomingLinks = later('IncomingLinks');

const screens = {
  Home: unlessSuspended(HomeScreen),
  Bills: later('Bills'),
  Wifi: unlessSuspended(later('Wifi')),
  Help: unlessSuspended(later('Help')),
  Account: later('Account'),
};

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const MainTabs = () => {
  useLandOnBills();
  return (
    <>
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
      <IncomingLinks />
    </>
  );
};

export default MainTabs;
