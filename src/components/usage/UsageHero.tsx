import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UsageSummary } from '../../hooks/network/useUsage';
import { useFormat } from '../../hooks/useFormat';
import { useNarrow, useTextRoom } from '../../hooks/useTextSize';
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
  const room = useTextRoom(110);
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
        <View accessible style={[layout.grow, layout.shrink, room]}>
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

export default UsageHero;
