import { useTranslation } from 'react-i18next';
import ReconnectingBanner from '../components/account/ReconnectingBanner';
import Awaiting from '../components/feedback/Awaiting';
import Banner from '../components/feedback/Banner';
import HomeHeader from '../components/home/HomeHeader';
import NextBillCard from '../components/home/NextBillCard';
import OpenTicketsCard from '../components/home/OpenTicketsCard';
import PackageCard from '../components/home/PackageCard';
import QuickMenu from '../components/home/QuickMenu';
import Screen from '../components/layout/Screen';
import PermissionCard from '../components/notices/PermissionCard';
import OpenOrders from '../components/orders/OpenOrders';
import QuotaWarning from '../components/usage/QuotaWarning';
import { usePermission } from '../hooks/notices/usePermission';
import { usePreferences, useSubscription } from '../hooks/useAccount';
import { useWelcome } from '../hooks/useHome';

const HomeScreen = () => {
  const { t } = useTranslation();
  const { subscription, ...source } = useSubscription();
  const welcome = useWelcome();
  const { permission } = usePermission();
  const [{ permissionPostponed }, change] = usePreferences();
  return (
    <Screen tab header={<HomeHeader />}>
      {welcome.justActivated && (
        <Banner announce tone="success" onDismiss={welcome.dismiss}>
          {t('home.activated')}
        </Banner>
      )}
      {subscription ? (
        <>
          <ReconnectingBanner />
          <PackageCard subscription={subscription} />
          <QuotaWarning />
          <NextBillCard />
          <QuickMenu />
          <OpenOrders />
          {permission === 'askable' && !permissionPostponed && (
            <PermissionCard
              onPostpone={() => change({ permissionPostponed: true })}
            />
          )}
          <OpenTicketsCard />
        </>
      ) : (
        <Awaiting source={source} shapes={[220, 112, 94, 'row']} />
      )}
    </Screen>
  );
};

export default HomeScreen;
