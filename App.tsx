import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Preferences from './src/components/app/Preferences';
import { isConfigured } from './src/config/provider';
import { useLaunch } from './src/hooks/useLaunch';
import { RuntimeContext } from './src/hooks/useRuntime';
import Launcher from './src/navigation/Launcher';
import NotConfiguredScreen from './src/screens/NotConfiguredScreen';
import type { Services } from './src/services/services';

const App = ({ services }: { services: Services }) => {
  const runtime = useLaunch(services);
  // The launch screen shows through until the saved language and theme are known.
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {runtime && (
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <Preferences>
              {isConfigured(services.provider) ? (
                <Launcher />
              ) : (
                <NotConfiguredScreen />
              )}
            </Preferences>
          </Provider>
        </RuntimeContext>
      )}
    </SafeAreaProvider>
  );
};

export default App;
