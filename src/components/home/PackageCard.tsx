import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { periodAround } from '../../../domain/periods';
import type { Subscription } from '../../../domain/records';
import { useUsageThisMonth } from '../../hooks/network/useUsage';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../hooks/useFormat';
import { useNarrow, useTextRoom } from '../../hooks/useTextSize';
import Text from '../base/Text';
import HeroCard from '../brand/HeroCard';
import HeroFact from '../brand/HeroFact';
import Touchable from '../controls/Touchable';
import Divider from '../layout/Divider';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Speed from '../orders/Speed';
import UsageRing from '../usage/UsageRing';
import RouterChip from '../wifi/RouterChip';

const PackageCard = ({ subscription }: { subscription: Subscription }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { totals, quotaGB, percent } = useUsageThisMonth();
  const { name, speedMbps, monthlyPriceIDR } = subscription.package;
  const { nextStart } = periodAround(useToday(), subscription.renewalDay);
  const used =
    totals &&
    format.gigabytes(
      totals.totalGB < 10 ? totals.totalGB : Math.floor(totals.totalGB),
    );
  const allowance = quotaGB
    ? t('usage.ofQuota', { quota: format.gigabytes(quotaGB) })
    : t('usage.unlimited');
  return (
    <HeroCard>
      <Row spread gap={4} style={styles.top}>
        <Stack gap={2} style={[styles.plan, useTextRoom(120)]}>
          <Text variant="caption" color="onNightMuted">
            {t('home.yourPackage')}
          </Text>
          <Text variant="label" color="onNight">
            {name}
          </Text>
          <Speed
            mbps={speedMbps}
            variant={useNarrow() ? 'title' : 'display'}
            color="onNight"
          />
          <RouterChip />
        </Stack>
        <Touchable
          aria-label={`${t('usage.thisMonth')}: ${
            used ?? t('usage.noData')
          }, ${allowance}`}
          onPress={() => navigation.navigate('Usage')}
        >
          <UsageRing
            percent={quotaGB ? percent : totals && 100}
            figure={used}
            caption={allowance}
          />
        </Touchable>
      </Row>
      <Divider color="onNightFaint" />
      <Row spread>
        <HeroFact
          label={t('home.perMonth')}
          value={format.rupiah(monthlyPriceIDR)}
        />
        <HeroFact
          label={t('home.renews')}
          value={format.day(nextStart)}
          align="right"
        />
      </Row>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  top: { justifyContent: 'center', rowGap: 12 },
  plan: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});

export default PackageCard;
