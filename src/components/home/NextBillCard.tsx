import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysBetween } from '../../../domain/calendar';
import type { Bill } from '../../../domain/records';
import { useBills, useOwedBills, usePay } from '../../hooks/billing/useBills';
import { useSubscription } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useRuntime';
import { useTextRoom } from '../../hooks/useTextSize';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';
import BillStatusChip from '../bills/BillStatusChip';
import Button from '../controls/Button';
import LinkButton from '../controls/LinkButton';
import Touchable from '../controls/Touchable';
import Awaiting from '../feedback/Awaiting';
import Card from '../layout/Card';
import ListRow from '../layout/ListRow';
import Row from '../layout/Row';
import RowGroup from '../layout/RowGroup';

const useDueText = ({ dueDate }: Bill): string => {
  const { t } = useTranslation();
  const date = useFormat().day(dueDate, 'short').replace(' ', '\u00a0');
  const days = daysBetween(useToday(), dueDate);
  return days === 0
    ? t('home.dueToday', { date })
    : t(days > 0 ? 'home.dueIn' : 'home.late', { count: Math.abs(days), date });
};

const OwedBill = ({ bill }: { bill: Bill }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const pay = usePay();
  const dueText = useDueText(bill);
  const room = useTextRoom(158);
  const pending = bill.status === 'pending';
  const blocked = !useOnline() && !pending;
  return (
    <>
      <Row spread>
        <Text variant="strong">
          {t('bills.forMonth', { month: format.month(bill.period) })}
        </Text>
        <BillStatusChip bill={bill} />
      </Row>
      <Row wrap gap={8}>
        <Touchable
          style={[styles.amount, room]}
          onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
        >
          <Text variant="title">{format.rupiah(bill.totalIDR)}</Text>
          <Text variant="caption" color="muted">
            {blocked ? t('offline.pay') : dueText}
          </Text>
        </Touchable>
        <Button
          compact
          grow
          label={t(pending ? 'payment.continue' : 'bills.pay')}
          disabled={blocked}
          onPress={() => pay(bill)}
        />
      </Row>
    </>
  );
};

const NothingOwed = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const billed = useBills('all').items.length > 0;
  const next = useSubscription().subscription?.nextBillDate;
  return (
    <RowGroup>
      <ListRow
        tile={
          billed
            ? { icon: 'check', tone: 'success' }
            : { icon: 'file-text', tone: 'neutral' }
        }
        title={t(billed ? 'bills.allPaid' : 'bills.empty.all.title')}
        subtitle={
          next ? t('home.nextBill', { date: format.day(next) }) : undefined
        }
      />
    </RowGroup>
  );
};

const NextBillCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owed = useOwedBills();
  const [oldest, ...others] = owed.items;
  if (!oldest) {
    return owed.state === 'ready' ? (
      <NothingOwed />
    ) : (
      <Awaiting source={owed} shapes={[112]} />
    );
  }
  return (
    <Card style={[styles.card, others.length > 0 && styles.endsInLink]}>
      <OwedBill bill={oldest} />
      {others.length > 0 && (
        <LinkButton
          label={t('home.moreBills', { count: others.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Bills' })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  endsInLink: { paddingBottom: 4 },
  // It takes nearly all spare room, so the button widens only on a line of its own.
  amount: { ...layout.shrink, flexGrow: 1000 },
});

export default NextBillCard;
