import { useTranslation } from 'react-i18next';
import Chip from '../components/base/Chip';
import Text from '../components/base/Text';
import OptionCard from '../components/controls/OptionCard';
import Awaiting from '../components/feedback/Awaiting';
import Statement from '../components/feedback/Statement';
import ListRow from '../components/layout/ListRow';
import Row from '../components/layout/Row';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import Stack from '../components/layout/Stack';
import BuyButton from '../components/orders/BuyButton';
import OpenOrders from '../components/orders/OpenOrders';
import { useAddOns } from '../hooks/billing/useOrders';
import { useFormat } from '../hooks/useFormat';

const ICONS = {
  quota: 'pie-chart',
  static_ip: 'globe',
  other: 'plus-circle',
} as const;

const AddOnsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { source, offered, chosen, choose, active, buy } = useAddOns();
  const extendsOwned =
    chosen?.type !== 'quota' &&
    active.some(({ addOn }) => addOn.id === chosen?.id);
  const footer = chosen && (
    <BuyButton
      label={t(extendsOwned ? 'addOns.extend' : 'addOns.buy', {
        price: format.rupiah(chosen.priceIDR),
      })}
      buy={buy}
      refId={chosen.id}
    />
  );
  return (
    <Screen title={t('addOns.title')} footer={footer}>
      <OpenOrders type="addon" />
      {active.length > 0 && (
        <Section title={t('addOns.yours')}>
          <RowGroup>
            {active.map(({ orderId, addOn, endsAt }) => (
              <ListRow
                key={orderId}
                tile={{ icon: ICONS[addOn.type], tone: 'success' }}
                title={addOn.name}
                subtitle={t('addOns.until', { time: format.wibStamp(endsAt) })}
                detail={<Chip tone="success" label={t('addOns.active')} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!offered && <Awaiting source={source} shapes={[104, 104, 104]} />}
      {offered?.length === 0 && (
        <Statement
          alone
          icon="plus-circle"
          title={t('addOns.none')}
          text={t('addOns.noneText')}
        />
      )}
      {offered && chosen && (
        <Section title={t('addOns.available')}>
          <Stack role="radiogroup" aria-label={t('addOns.available')}>
            {offered.map(addOn => (
              <OptionCard
                key={addOn.id}
                title={addOn.name}
                checked={addOn === chosen}
                onPress={() => choose(addOn.id)}
              >
                <Row spread>
                  <Text variant="title">{format.rupiah(addOn.priceIDR)}</Text>
                  <Chip
                    tone="accent"
                    label={t('addOns.validFor', { count: addOn.validDays })}
                  />
                </Row>
                <Text variant="caption" color="muted">
                  {t(`addOns.about.${addOn.type}`, {
                    quota: format.gigabytes(addOn.quotaGB ?? 0),
                  })}
                </Text>
              </OptionCard>
            ))}
          </Stack>
        </Section>
      )}
    </Screen>
  );
};

export default AddOnsScreen;
