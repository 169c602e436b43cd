import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Toasts from '../components/feedback/Toasts';
import { useAwaitsCodeAtLaunch } from '../hooks/signIn/useCodeStep';
import { useSignedIn } from '../hooks/useAccount';
import { useReducedMotion } from '../hooks/useMotion';
import AddOnsScreen from '../screens/AddOnsScreen';
import BillDetailScreen from '../screens/BillDetailScreen';
import CodeEntryScreen from '../screens/CodeEntryScreen';
import ContactScreen from '../screens/ContactScreen';
import EditWifiScreen from '../screens/EditWifiScreen';
import InstallationRequestScreen from '../screens/InstallationRequestScreen';
import InstallationStatusScreen from '../screens/InstallationStatusScreen';
import NewTicketScreen from '../screens/NewTicketScreen';
import NotificationsScreen from '../screens/NotificationsScreen';
import PaymentScreen from '../screens/PaymentScreen';
import PaymentHistoryScreen from '../screens/PaymentHistoryScreen';
import PaymentMethodScreen from '../screens/PaymentMethodScreen';
import PhoneEntryScreen from '../screens/PhoneEntryScreen';
import SignedInPhonesScreen from '../screens/SignedInPhonesScreen';
import TicketDetailScreen from '../screens/TicketDetailScreen';
import TroubleshootScreen from '../screens/TroubleshootScreen';
import UpgradeScreen from '../screens/UpgradeScreen';
import UsageScreen from '../screens/UsageScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { layout } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import MainTabs from './MainTabs';
import { navigationRef, replayEarlyTap } from './earlyTap';
import type { ScreenProps, StackParams } from './routes';
import { unlessSuspended } from './unlessSuspended';

const Stack = createStackNavigator<StackParams>();

type Screens = {
  [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>>;
};

const visitorScreens: Screens = {
  Welcome: WelcomeScreen,
  PhoneEntry: PhoneEntryScreen,
  CodeEntry: CodeEntryScreen,
  InstallationRequest: InstallationRequestScreen,
  InstallationStatus: InstallationStatusScreen,
  Contact: ContactScreen,
};

const subscriberScreens: Screens = {
  Tabs: MainTabs,
  Notifications: NotificationsScreen,
  BillDetail: BillDetailScreen,
  PaymentMethod: PaymentMethodScreen,
  Payment: PaymentScreen,
  PaymentHistory: PaymentHistoryScreen,
  SignedInPhones: SignedInPhonesScreen,
  Contact: ContactScreen,
  Usage: unlessSuspended(UsageScreen),
  Upgrade: unlessSuspended(UpgradeScreen),
  AddOns: unlessSuspended(AddOnsScreen),
  EditWifi: unlessSuspended(EditWifiScreen),
  Troubleshoot: unlessSuspended(TroubleshootScreen),
  NewTicket: unlessSuspended(NewTicketScreen),
  TicketDetail: unlessSuspended(TicketDetailScreen),
};

const AT_THE_CODE_STEP = {
  routes: [{ name: 'Welcome' }, { name: 'PhoneEntry' }, { name: 'CodeEntry' }],
};

const AppNavigator = () => {
  const signedIn = useSignedIn();
  const awaitsCode = useAwaitsCodeAtLaunch();
  const animation = useReducedMotion() ? 'none' : undefined;
  const { background } = useTheme().colors;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigationRef}
        onReady={replayEarlyTap}
        theme={theme}
        initialState={awaitsCode ? AT_THE_CODE_STEP : undefined}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: layout.fill,
            animation,
          }}
        >
          <Stack.Group navigationKey={signedIn ? 'subscriber' : 'visitor'}>
            {Object.entries(signedIn ? subscriberScreens : visitorScreens).map(
              ([name, component]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof StackParams}
                  component={component as ComponentType}
                />
              ),
            )}
          </Stack.Group>
        </Stack.Navigator>
        <Toasts />
      </NavigationContainer>
    </GestureHandlerRootView>
  );
};

export default AppNavigator;
