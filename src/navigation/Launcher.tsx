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
import { layout } from '../theme/metrics';
import { afterNextFrame } from '../utils/afterNextFrame';
import { waitingNavigation } from './earlyTap';
import TabBar from './TabBar';

const FirstFrame = ({ onTouch }: { onTouch(down: boolean): void }) => {
  const press = () => onTouch(true);
  const release = () => afterNextFrame().then(() => onTouch(false));
  const [signedIn, suspended] = [useSignedIn(), useSuspended()];
  return signedIn && !suspended ? (
    <NavigationContainerRefContext value={waitingNavigation}>
      <View
        style={layout.fill}
        onTouchStart={press}
        onTouchEnd={release}
        onTouchCancel={release}
        onPointerDown={press}
        onPointerUp={release}
        onPointerLeave={release}
      >
        <HomeScreen />
        <TabBar
          current="Home"
          onSelect={screen => waitingNavigation.navigate('Tabs', { screen })}
        />
      </View>
    </NavigationContainerRefContext>
  ) : (
    <View style={styles.launchColor} />
  );
};

/** Draws Home from what is saved, then loads the navigator with the other screens, then Firebase. */
const Launcher = () => {
  // Not React.lazy, which would start loading before Home and hold the result back for 300 ms.
  const [loaded, setLoaded] = useState<typeof import('./AppNavigator')>();
  useEffect(() => {
    afterNextFrame()
      .then(() => import('./AppNavigator'))
      .then(setLoaded);
  }, []);
  // The navigator draws Home anew, which would drop a press that is under way.
  const [touching, setTouching] = useState(false);
  const Navigator = touching ? undefined : loaded?.default;
  // Outside the boundary: starting again would replay the link that launched the app.
  useGoLive(Navigator !== undefined);
  return (
    <ErrorBoundary Fallback={RecoveryScreen}>
      <Calendar>
        {Navigator ? <Navigator /> : <FirstFrame onTouch={setTouching} />}
      </Calendar>
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  launchColor: { flex: 1, backgroundColor: brandColors.night },
});

export default Launcher;
