import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppearanceCard from '../components/account/AppearanceCard';
import NotificationToggles from '../components/account/NotificationToggles';
import ProfileCard from '../components/account/ProfileCard';
import SuspensionNotice from '../components/account/SuspensionNotice';
import Awaiting from '../components/feedback/Awaiting';
import ConfirmSheet from '../components/feedback/ConfirmSheet';
import ListRow from '../components/layout/ListRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import {
  useCustomer,
  useCustomerSource,
  useSignOut,
  useSuspended,
} from '../hooks/useAccount';

const AccountScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useCustomer();
  const source = useCustomerSource();
  const suspended = useSuspended();
  const { signOut, losesUnsent } = useSignOut();
  const [confirming, setConfirming] = useState(false);
  return (
    <Screen tab title={t('tabs.Account')}>
      {suspended && <SuspensionNotice />}
      {customer ? (
        <ProfileCard customer={customer} />
      ) : (
        <Awaiting source={source} shapes={['row']} />
      )}
      <AppearanceCard />
      {customer && !suspended && <NotificationToggles customer={customer} />}
      <RowGroup>
        <ListRow
          icon="smartphone"
          title={t('phones.title')}
          onPress={() => navigation.navigate('SignedInPhones')}
        />
        {!suspended && (
          <ListRow
            icon="phone"
            title={t('contact.title')}
            onPress={() => navigation.navigate('Contact')}
          />
        )}
        <ListRow
          icon="log-out"
          color="danger"
          title={t('account.signOut')}
          accessory={false}
          onPress={() => setConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        visible={confirming}
        title={t('account.signOutTitle')}
        text={t(
          losesUnsent ? 'account.signOutLosesUnsent' : 'account.signOutText',
        )}
        confirmLabel={t('account.signOut')}
        onConfirm={signOut}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
};

export default AccountScreen;
