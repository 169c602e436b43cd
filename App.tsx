import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Calendar from './src/components/app/Calendar';
import Preferences from './src/components/app/Preferences';
import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import { isConfigured } from './src/config/provider';
import { useGoLive, useLaunch } from './src/hooks/useLaunch';
import { RuntimeContext } from './src/hooks/useRuntime';
import AppNavigator from './src/navigation/AppNavigator';
import { loadLaterScreens } from './src/navigation/later';
import NotConfiguredScreen from './src/screens/NotConfiguredScreen';
import RecoveryScreen from './src/screens/RecoveryScreen';
import type { Services } from './src/services/services';

const Configured = () => {
  // Outside the boundary: starting again would replay the link that launched the app.
  useGoLive(loadLaterScreens);
  return (
    <ErrorBoundary Fallback={RecoveryScreen}>
      <Calendar>
        <AppNavigator />
      </Calendar>
    </ErrorBoundary>
  );
};

const App = ({ services }: { services: Services }) => {
  const runtime = useLaunch(services);
  // The launch screen shows through until the saved language and theme are known.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime && (
          <RuntimeContext value={runtime}>
            <Provider store={runtime.store}>
              <Preferences>
                {isConfigured(services.provider) ? (
                  <Configured />
                ) : (
                  <NotConfiguredScreen />
                )}
              </Preferences>
            </Provider>
          </RuntimeContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
