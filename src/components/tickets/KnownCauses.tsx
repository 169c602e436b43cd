import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwedBills } from '../../hooks/billing/useBills';
import { useRouter } from '../../hooks/network/useRouter';
import { useUsageThisMonth } from '../../hooks/network/useUsage';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useRuntime';
import Banner from '../feedback/Banner';
import QuotaWarning from '../usage/QuotaWarning';

/** What the app already knows that could explain an outage. */
const KnownCauses = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const overdue = useOwedBills().items.find(bill => bill.dueDate < today);
  const { routerState } = useRouter();
  const online = useOnline();
  return (
    <>
      {overdue && (
        <Banner
          tone="danger"
          icon="file-text"
          actions={[
            {
              label: t('guide.seeBill'),
              onPress: () =>
                navigation.navigate('BillDetail', { billId: overdue.id }),
            },
          ]}
        >
          {t('guide.overdue', { month: format.month(overdue.period) })}
        </Banner>
      )}
      {routerState === 'offline' && (
        <Banner tone="danger" icon="wifi-off">
          {t('guide.routerOffline')}
        </Banner>
      )}
      {useUsageThisMonth().level === 100 && <QuotaWarning />}
      {routerState === 'online' && online && (
        <Banner tone="success" icon="wifi">
          {t('guide.routerOnline')}
        </Banner>
      )}
    </>
  );
};

export default KnownCauses;
