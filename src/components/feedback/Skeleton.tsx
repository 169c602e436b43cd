import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS, CONTROL_RADIUS, layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Stack from '../layout/Stack';

/** A list row, or a block of the given height. */
export type Shape = 'row' | number;

const Skeleton = ({ shapes }: { shapes: Shape[] }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bone = { backgroundColor: colors.divider };
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {shapes.map((shape, index) =>
        shape === 'row' ? (
          <Card key={index}>
            <Row>
              <View style={[styles.tile, bone]} />
              <Stack gap={8} style={layout.fill}>
                <View style={[styles.line, bone]} />
                <View style={[styles.line, styles.short, bone]} />
              </Stack>
            </Row>
          </Card>
        ) : (
          <View key={index} style={[styles.block, bone, { height: shape }]} />
        ),
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  block: { borderRadius: CARD_RADIUS },
  tile: { width: 40, height: 40, borderRadius: CONTROL_RADIUS },
  line: { width: '70%', height: 12, borderRadius: 6 },
  short: { width: '45%' },
});

export default Skeleton;
