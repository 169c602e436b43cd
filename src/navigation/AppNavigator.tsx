import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ComponentType } from 'react';
import { useAwaitsCodeAtLaunch } from '../hooks/signIn/useCodeStep';
import { useSignedIn } from '../hooks/useAccount';
import { useReducedMotion } from '../hooks/useMotion';
import WelcomeScreen from '../screens/WelcomeScreen';
import { layout } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { later } from './later';
import MainTabs from './MainTabs';
import type { StackParams } from './routes';
import { unlessSuspended } from './unlessSuspended';

const Stack = createStackNavigator<StackParams>();

const Toasts = later('Toasts');

type Screens = { [Name in keyof StackParams]?: ComponentType<object> };

const visitorScreens: Screens = {
  Welcome: WelcomeScreen,
  PhoneEntry: later('PhoneEntry'),
  CodeEntry: later('CodeEntry'),
  InstallationRequest: later('InstallationRequest'),
  InstallationStatus: later('InstallationStatus'),
  Contact: later('Contact'),
};

const subscriberScreens: Screens = {
  Tabs: MainTabs,
  Notifications: later('Notifications'),
  BillDetail: later('BillDetail'),
  PaymentMethod: later('PaymentMethod'),
  Payment: later('Payment'),
  PaymentHistory: later('PaymentHistory'),
  SignedInPhones: later('SignedInPhones'),
  Contact: later('Contact'),
  Usage: unlessSuspended(later('Usage')),
  Upgrade: unlessSuspended(later('Upgrade')),
  AddOns: unlessSuspended(later('AddOns')),
  EditWifi: unlessSuspended(later('EditWifi')),
  Troubleshoot: unlessSuspended(later('Troubleshoot')),
  NewTicket: unlessSuspended(later('NewTicket')),
  TicketDetail: unlessSuspended(later('TicketDetail')),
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
    <NavigationContainer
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
                component={component}
              />
            ),
          )}
        </Stack.Group>
      </Stack.Navigator>
      <Toasts />
    </NavigationContainer>
  );
};

export default AppNavigator;
