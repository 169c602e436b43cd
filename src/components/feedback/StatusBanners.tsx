import { useTranslation } from 'react-i18next';
import { instant } from '../../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector, useOnline } from '../../hooks/useRuntime';
import Banner from './Banner';

const OfflineBanner = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useAppSelector(state => state.clock.syncedAt);
  return (
    <Banner announce tone="info" icon="cloud-off">
      {syncedAt
        ? t('offline.lastUpdated', { time: format.moment(instant(syncedAt)) })
        : t('offline.plain')}
    </Banner>
  );
};

/** What is true of the whole app, under every screen's header. */
const StatusBanners = () => {
  const { t } = useTranslation();
  const storageFull = useAppSelector(state => state.device.storageFull);
  return (
    <>
      {!useOnline() && <OfflineBanner />}
      {storageFull && (
        <Banner announce tone="danger">
          {t('common.storageFull')}
        </Banner>
      )}
    </>
  );
};

export default StatusBanners;
