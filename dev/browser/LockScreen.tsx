import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../src/components/base/Text';
import Mark from '../../src/components/brand/Mark';
import NightSky from '../../src/components/brand/NightSky';
import Touchable from '../../src/components/controls/Touchable';
import ListRow from '../../src/components/layout/ListRow';
import RowGroup from '../../src/components/layout/RowGroup';
import { layout } from '../../src/theme/metrics';
import type { ArrivedPush } from '../localPush';
import type { HandsetState } from './handset';

interface Props extends Pick<HandsetState, 'app' | 'tray'> {
  onOpen(push?: ArrivedPush): void;
}

/** What the pretend phone shows while the app is not in front. */
const LockScreen = ({ app, tray, onOpen }: Props) => (
  <View role="dialog" aria-label="Lock screen" style={StyleSheet.absoluteFill}>
    <NightSky direction="diagonal" />
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="title" color="onNight" align="center">
        {app === 'closed'
          ? 'The app is closed'
          : 'The app is in the background'}
      </Text>
      <Text color="onNightMuted" align="center">
        Pushes arrive here. Tap one to open it.
      </Text>
      {tray.map(push => (
        <RowGroup key={push.key}>
          <ListRow
            tile={{ icon: 'bell' }}
            title={push.title}
            subtitle={push.body}
            onPress={() => onOpen(push)}
          />
        </RowGroup>
      ))}
    </ScrollView>
    <Touchable onPress={onOpen} style={[layout.centered, styles.icon]}>
      <Mark size={60} />
      <Text variant="captionStrong" color="onNight">
        Open Kunang
      </Text>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  content: { gap: 10, padding: 16, paddingTop: 72 },
  icon: { gap: 6, padding: 32 },
});

export default LockScreen;
