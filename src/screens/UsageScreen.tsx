import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconTile from '../components/base/IconTile';
import Text from '../components/base/Text';
import Button from '../components/controls/Button';
import Stepper from '../components/controls/Stepper';
import Awaiting from '../components/feedback/Awaiting';
import Banner from '../components/feedback/Banner';
import Statement from '../components/feedback/Statement';
import Card from '../components/layout/Card';
import Row from '../components/layout/Row';
import Screen from '../components/layout/Screen';
import DailyCard from '../components/usage/DailyCard';
import QuotaWarning from '../components/usage/QuotaWarning';
import UsageHero from '../components/usage/UsageHero';
import { useUsageByMonth } from '../hooks/network/useUsage';
import { useReadOnSight } from '../hooks/notices/useUnread';
import { useFormat } from '../hooks/useFormat';
import type { ScreenProps } from '../navigation/routes';

const DIRECTIONS = [
  { field: 'downloadGB', icon: 'arrow-down', tone: 'info' },
  { field: 'uploadGB', icon: 'arrow-up', tone: 'success' },
] as const;

const UsageScreen = ({ navigation }: ScreenProps<'Usage'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, current, usage, source, summary, forecast, hasEarlier, step } =
    useUsageByMonth();
  const { totals, quotaGB, percent, level } = summary;
  useReadOnSight({ to: 'usage' });
  const footer = quotaGB && level === 0 && (
    <Button
      secondary
      label={t('usage.addQuota')}
      onPress={() => navigation.navigate('AddOns')}
    />
  );
  return (
    <Screen title={t('usage.title')} footer={footer}>
      <Stepper
        value={format.month(month)}
        backLabel={t('usage.previousMonth')}
        forwardLabel={t('usage.nextMonth')}
        canGoBack={hasEarlier}
        canGoForward={!current}
        onStep={step}
      />
      {source.state !== 'ready' && (
        <Awaiting source={source} shapes={[156, 270, 72]} />
      )}
      {source.state === 'ready' && !usage && (
        <Statement
          alone
          icon="bar-chart-2"
          title={t('usage.empty')}
          text={t('usage.emptyText')}
        />
      )}
      {usage && totals && (
        <>
          <UsageHero
            totalGB={totals.totalGB}
            quotaGB={quotaGB}
            percent={percent}
            current={current}
          />
          {current && <QuotaWarning />}
          {forecast && level < 100 && (
            <Banner tone={forecast.lasts ? 'success' : 'accent'}>
              {forecast.lasts
                ? t('usage.lasts')
                : t('usage.runsOut', {
                    date: format.day(forecast.runsOutOn, 'long'),
                  })}
            </Banner>
          )}
          <DailyCard key={month} usage={usage} />
          <Row wrap>
            {DIRECTIONS.map(({ field, ...look }) => (
              <Card key={field} accessible style={styles.direction}>
                <IconTile {...look} size={36} />
                <View>
                  <Text variant="strong">
                    {format.gigabytes(totals[field])}
                  </Text>
                  <Text variant="caption" color="muted">
                    {t(`usage.${field}`)}
                  </Text>
                </View>
              </Card>
            ))}
          </Row>
          <Text variant="caption" color="muted" align="center">
            {t('common.updated', { time: format.wibMoment(usage.updatedAt) })}
          </Text>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  direction: {
    flexGrow: 1,
    minWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
});

export default UsageScreen;
