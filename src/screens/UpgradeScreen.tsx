import { useTranslation } from 'react-i18next';
import { periodAround } from '../../domain/periods';
import Text from '../components/base/Text';
import Awaiting from '../components/feedback/Awaiting';
import Banner from '../components/feedback/Banner';
import Statement from '../components/feedback/Statement';
import DetailRow from '../components/layout/DetailRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import Stack from '../components/layout/Stack';
import BuyButton from '../components/orders/BuyButton';
import OpenOrders from '../components/orders/OpenOrders';
import PackageOption from '../components/orders/PackageOption';
import { useUpgrade } from '../hooks/billing/useOrders';
import { useToday } from '../hooks/useToday';
import { useFormat } from '../hooks/useFormat';

const UpgradeScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { source, quotes, quote, choose, replaces, subscription, buy } =
    useUpgrade();

  if (!quotes || !quote || !subscription) {
    return (
      <Screen title={t('upgrade.title')}>
        {quotes?.length === 0 ? (
          <Statement
            alone
            icon="award"
            title={t('upgrade.atTheTop')}
            text={t('upgrade.atTheTopText')}
          />
        ) : (
          <Awaiting source={source} shapes={[104, 104, 142]} />
        )}
      </Screen>
    );
  }
  const { name, speedMbps } = subscription.package;
  return (
    <Screen
      title={t('upgrade.title')}
      footer={
        <BuyButton
          label={t('upgrade.continue')}
          buy={buy}
          refId={quote.packageId}
        />
      }
    >
      <OpenOrders type="upgrade" />
      <Text color="muted">{t('upgrade.intro', { name, speedMbps })}</Text>
      <Stack role="radiogroup" aria-label={t('installation.package')}>
        {quotes.map(option => (
          <PackageOption
            key={option.packageId}
            plan={option.package}
            extraIDR={option.amountIDR}
            checked={option === quote}
            onPress={() => choose(option.packageId)}
          />
        ))}
      </Stack>
      <Section title={t('upgrade.sum')}>
        <RowGroup>
          <DetailRow
            label={t('upgrade.difference')}
            value={format.rupiah(quote.monthlyDifferenceIDR)}
          />
          <DetailRow
            label={t('upgrade.remaining')}
            value={t('upgrade.days', {
              left: quote.remainingDays,
              all: quote.daysInPeriod,
            })}
          />
          <DetailRow
            emphasis
            label={t('upgrade.payNow')}
            value={format.rupiah(quote.amountIDR)}
          />
        </RowGroup>
        <Text variant="caption" color="muted">
          {t('upgrade.nextBill', {
            date: format.day(
              periodAround(today, subscription.renewalDay).nextStart,
            ),
            price: format.rupiah(quote.package.monthlyPriceIDR),
          })}
        </Text>
      </Section>
      {replaces && (
        <Banner tone="accent">
          {t('upgrade.replaces', { name: replaces.item.name })}
        </Banner>
      )}
    </Screen>
  );
};

export default UpgradeScreen;
