import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReconnectingBanner from '../components/account/ReconnectingBanner';
import BillRow from '../components/bills/BillRow';
import ChoicePills from '../components/controls/ChoicePills';
import LinkButton from '../components/controls/LinkButton';
import Banner from '../components/feedback/Banner';
import Statement from '../components/feedback/Statement';
import PagedList from '../components/layout/PagedList';
import Screen from '../components/layout/Screen';
import {
  BILL_FILTERS,
  useBills,
  useSuspensionCause,
  type BillFilter,
} from '../hooks/billing/useBills';

const BillsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<BillFilter>('all');
  const bills = useBills(filter);
  const suspension = useSuspensionCause();
  return (
    <Screen
      tab
      list
      title={t('tabs.Bills')}
      action={
        <LinkButton
          icon="clock"
          label={t('home.menu.PaymentHistory')}
          onPress={() => navigation.navigate('PaymentHistory')}
        />
      }
    >
      <PagedList
        key={filter}
        source={bills}
        items={bills.items}
        renderItem={({ item }) => <BillRow bill={item} />}
        header={
          <>
            {suspension && (
              <Banner announce tone="danger" icon="pause-circle">
                {`${t('suspension.title')}. ${t(`suspension.${suspension}`)}`}
              </Banner>
            )}
            <ReconnectingBanner />
            <ChoicePills
              label={t('bills.show')}
              options={BILL_FILTERS}
              nameOf={name => t(`bills.filter.${name}`)}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={
          <Statement
            alone
            icon={filter === 'unpaid' ? 'check' : 'file-text'}
            tone={filter === 'unpaid' ? 'success' : 'accent'}
            title={t(`bills.empty.${filter}.title`)}
            text={t(`bills.empty.${filter}.text`)}
          />
        }
      />
    </Screen>
  );
};

export default BillsScreen;
