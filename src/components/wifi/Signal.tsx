import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Router } from '../../../domain/records';
import { darkColors } from '../../theme/colors';
import Text from '../base/Text';
import Row from '../layout/Row';

type Quality = NonNullable<Router['quality']>;

// It always stands on the night-blue card, so it takes the dark theme's colours.
const LOOKS: Record<Quality, { lit: number; color: string }> = {
  good: { lit: 4, color: darkColors.success },
  fair: { lit: 2, color: darkColors.accent },
  poor: { lit: 1, color: darkColors.danger },
};

const Signal = ({ quality, dbm }: { quality: Quality; dbm: number }) => {
  const { t } = useTranslation();
  const { lit, color } = LOOKS[quality];
  return (
    <Row accessible>
      <View style={styles.bars}>
        {[8, 14, 20, 26].map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              {
                height,
                backgroundColor: index < lit ? color : darkColors.onNightFaint,
              },
            ]}
          />
        ))}
      </View>
      <View>
        <Text variant="strong" color="onNight">
          {t(`wifi.quality.${quality}`)}
        </Text>
        <Text variant="caption" color="onNightMuted">
          {`${dbm} dBm`.replace('-', '−')}
        </Text>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2 },
});

export default Signal;
