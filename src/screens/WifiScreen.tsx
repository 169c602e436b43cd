import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ContactButton from '../components/account/ContactButton';
import RoundButton from '../components/controls/RoundButton';
import Awaiting from '../components/feedback/Awaiting';
import ConfirmSheet from '../components/feedback/ConfirmSheet';
import FailureBanner from '../components/feedback/FailureBanner';
import Statement from '../components/feedback/Statement';
import GroupSlice from '../components/layout/GroupSlice';
import ListRow from '../components/layout/ListRow';
import PagedList from '../components/layout/PagedList';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import DeviceRow from '../components/wifi/DeviceRow';
import RouterBanners from '../components/wifi/RouterBanners';
import RouterCard from '../components/wifi/RouterCard';
import { useRefreshRouter, useRouter } from '../hooks/network/useRouter';
import { useStartRouterJob } from '../hooks/network/useRouterJob';
import { useReadOnSight } from '../hooks/notices/useUnread';

const WifiScreen = () => {
  const { t } = useTranslation();
  const { router, source } = useRouter();
  const refresh = useRefreshRouter();
  const restart = useStartRouterJob();
  const [confirming, setConfirming] = useState(false);
  useReadOnSight({ to: 'wifi' });

  if (!router) {
    const none = source.state === 'ready';
    return (
      <Screen tab title={t('tabs.Wifi')} footer={none && <ContactButton />}>
        {none ? (
          <Statement
            alone
            icon="wifi"
            title={t('wifi.none')}
            text={t('wifi.noneText')}
          />
        ) : (
          <Awaiting source={source} shapes={[198, 'row', 'row']} />
        )}
      </Screen>
    );
  }
  const devices = router.devices.map(device => ({
    ...device,
    id: `${device.mac} ${device.band}`,
  }));
  return (
    <Screen
      tab
      list
      title={t('tabs.Wifi')}
      action={
        <RoundButton
          icon="refresh-cw"
          label={t('common.refresh')}
          busy={refresh.busy}
          onPress={refresh.run}
        />
      }
    >
      <PagedList
        joined
        source={source}
        items={devices}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        renderItem={({ item, index }) => (
          <GroupSlice first={index === 0} last={index === devices.length - 1}>
            <DeviceRow {...item} />
          </GroupSlice>
        )}
        header={
          <>
            <RouterCard router={router} onRestart={() => setConfirming(true)} />
            <RouterBanners router={router} />
            <FailureBanner
              failure={
                restart.failure ?? (router.checkFailed ? null : refresh.failure)
              }
            />
            <Section
              title={
                router.quality
                  ? `${t('wifi.devices')} (${devices.length})`
                  : t('wifi.devices')
              }
            />
          </>
        }
        empty={
          <RowGroup>
            <ListRow
              tile={{ icon: 'smartphone', tone: 'neutral' }}
              title={t(
                router.quality ? 'wifi.noDevices' : 'wifi.devicesUnknown',
              )}
              subtitle={t(
                router.quality
                  ? 'wifi.noDevicesText'
                  : 'wifi.devicesUnknownText',
              )}
            />
          </RowGroup>
        }
      />
      <ConfirmSheet
        visible={confirming}
        title={t('wifi.restartTitle')}
        text={t('wifi.restartText')}
        confirmLabel={t('wifi.restartConfirm')}
        onConfirm={() => restart.run()}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
};

export default WifiScreen;
