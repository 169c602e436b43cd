import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/records';
import { usePay } from '../../hooks/billing/useBills';
import { useCancelOrder, useOpenOrders } from '../../hooks/billing/useOrders';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useRuntime';
import { layout } from '../../theme/metrics';
import Chip from '../base/Chip';
import Text from '../base/Text';
import Button from '../controls/Button';
import LinkButton from '../controls/LinkButton';
import ConfirmSheet from '../feedback/ConfirmSheet';
import FailureBanner from '../feedback/FailureBanner';
import Card from '../layout/Card';
import Row from '../layout/Row';
import { purposeLabel } from '../payments/paymentWords';

const OpenOrder = ({ order }: { order: Order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const pay = usePay();
  const online = useOnline();
  const cancel = useCancelOrder(order.id);
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <Text variant="strong">
        {purposeLabel(t, format, { type: order.type, name: order.item.name })}
      </Text>
      <Row spread>
        <Text variant="heading">{format.rupiah(order.amountIDR)}</Text>
        <Chip tone="info" label={t('payment.outcome.pending.chip')} />
      </Row>
      <FailureBanner failure={cancel.failure} />
      <Row spread gap={16} style={layout.centered}>
        <Button
          compact
          grow
          secondary
          label={t('payment.continue')}
          onPress={() => pay(order)}
        />
        <LinkButton
          color="danger"
          label={t('orders.cancel')}
          disabled={!online || cancel.busy}
          onPress={() => setConfirming(true)}
        />
      </Row>
      <ConfirmSheet
        visible={confirming}
        title={t('orders.cancelTitle')}
        text={t('orders.cancelText')}
        confirmLabel={t('orders.cancelConfirm')}
        onConfirm={cancel.run}
        onClose={() => setConfirming(false)}
      />
    </Card>
  );
};

const OpenOrders = ({ type }: { type?: Order['type'] }) =>
  useOpenOrders(type).map(order => <OpenOrder key={order.id} order={order} />);

export default OpenOrders;
