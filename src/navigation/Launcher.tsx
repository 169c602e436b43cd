import { NavigationContainerRefContext } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from '../components/app/Calendar';
import ErrorBoundary from '../components/feedback/ErrorBoundary';
import { useSignedIn, useSuspended } from '../hooks/useAccount';
import { useGoLive } from '../hooks/useLaunch';
import HomeScreen from '../screens/HomeScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import { brandColors } from '../theme/colors';
import { afterNextFrame } from '../utils/afterNextFrame';
import { waitingNavigation } from './earlyTap';
import TabBar from './TabBar';

const FirstFrame = () => {
  const [signedIn, suspended] = [useSignedIn(), useSuspended()];
  return signedIn && !suspended ? (
    <NavigationContainerRefContext value={waitingNavigation}>
      <HomeScreen />
      <TabBar
        current="Home"
        onSelect={screen => waitingNavigation.navigate('Tabs', { screen })}
      />
    </NavigationContainerRefContext>
  ) : (
    <View style={styles.launchColor} />
  );
};

/** Draws Home from what is saved, then loads the navigator with the other screens, then Firebase. */
const Launcher = () => {
  // Not React.lazy, which would start loading before Home and hold the result back for 300 ms.
  const [navigator, setNavigator] = useState<typeof import('./AppNavigator')>();
  useEffect(() => {
    afterNextFrame()
      .then(() => import('./AppNavigator'))
      .then(setNavigator);
  }, []);
  // Outside the boundary: starting again would replay the link that launched the app.
  useGoLive(navigator !== undefined);
  return (
    <ErrorBoundary Fallback={RecoveryScreen}>
      <Calendar>{navigator ? <navigator.default /> : <FirstFrame />}</Calendar>
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  launchColor: { flex: 1, backgroundColor: brandColors.night },
});

export default Launcher;
