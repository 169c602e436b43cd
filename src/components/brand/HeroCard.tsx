import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandColors } from '../../theme/colors';
import { CARD_RADIUS, GAP } from '../../theme/metrics';
import Stack from '../layout/Stack';
import NightSky from './NightSky';

const HeroCard = ({
  centered,
  children,
}: PropsWithChildren<{ centered?: boolean }>) => (
  <View style={styles.card}>
    <NightSky direction="diagonal" />
    <Stack centered={centered} gap={centered ? 4 : GAP} style={styles.content}>
      {children}
    </Stack>
  </View>
);

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: brandColors.night,
  },
  content: { padding: 20 },
});

export default HeroCard;
