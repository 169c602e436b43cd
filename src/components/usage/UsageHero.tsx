import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UsageSummary } from '../../hooks/network/useUsage';
import { useFormat } from '../../hooks/useFormat';
import { useNarrow } from '../../hooks/useNarrow';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';
import HeroCard from '../brand/HeroCard';
import Row from '../layout/Row';
import UsageRing from './UsageRing';

interface Props extends Pick<UsageSummary, 'quotaGB' | 'percent'> {
  totalGB: number;
  current: boolean;
}

const UsageHero = ({ totalGB, quotaGB, percent, current }: Props) => {
  const { t } = useTranslation();
  const { gigabytes } = useFormat();
  const narrow = useNarrow();
  const align = quotaGB ? undefined : 'center';
  return (
    <HeroCard>
      <Row wrap gap={narrow ? 10 : 20} style={layout.centered}>
        {quotaGB && (
          <UsageRing
            percent={percent}
            figure={`${percent}%`}
            caption={t('usage.used')}
          />
        )}
        <View accessible style={styles.figures}>
          <Text color="onNightMuted" align={align}>
            {t('usage.total')}
          </Text>
          <Text
            variant={narrow ? 'title' : 'display'}
            color="onNight"
            align={align}
          >
            {gigabytes(totalGB)}
          </Text>
          {current && (
            <Text variant="caption" color="onNightMuted" align={align}>
              {quotaGB
                ? t('usage.left', {
                    left: gigabytes(
                      Math.max(0, quotaGB - Math.floor(totalGB * 10) / 10),
                    ),
                    quota: gigabytes(quotaGB),
                  })
                : t('usage.unlimitedPackage')}
            </Text>
          )}
        </View>
      </Row>
    </HeroCard>
  );
};

const styles = StyleSheet.create({ figures: { flexGrow: 1, flexBasis: 110 } });

export default UsageHero;
