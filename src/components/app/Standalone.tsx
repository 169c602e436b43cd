import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, GUTTER, layout } from '../../theme/metrics';

/** A screen that stands outside the navigator. */
const Standalone = ({ children }: PropsWithChildren) => (
  <SafeAreaView style={layout.fill}>
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: GAP, padding: GUTTER },
});

export default Standalone;
