import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Router } from '../../../domain/records';
import { useRouterJob } from '../../hooks/network/useRouterJob';
import { useStartTicket } from '../../hooks/tickets/useNewTicket';
import { useFormat } from '../../hooks/useFormat';
import Banner from '../feedback/Banner';
import { JOB_LOOKS } from './jobLooks';

const RouterBanners = ({
  router: { online, checkFailed, checkedAt },
}: {
  router: Router;
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const startTicket = useStartTicket();
  const { job, running, dismiss } = useRouterJob();
  const lastKnown =
    checkedAt &&
    t('wifi.lastKnown', {
      state: t(`wifi.state.${online ? 'online' : 'offline'}`),
      time: format.moment(checkedAt),
    });
  return (
    <>
      {job && (
        <Banner
          announce
          {...JOB_LOOKS[job.phase]}
          onDismiss={running ? undefined : dismiss}
        >
          {`${t(`jobs.${job.type}.${job.phase}.title`)}\n${t(
            `jobs.${job.type}.${job.phase}.text`,
            { ssid: job.ssid },
          )}`}
        </Banner>
      )}
      {checkFailed && (
        <Banner announce tone="accent" icon="help-circle">
          {`${t('wifi.checkFailed')} ${lastKnown ?? ''}`}
        </Banner>
      )}
      {online === false && !checkFailed && !running && (
        <Banner
          tone="danger"
          icon="wifi-off"
          actions={[
            {
              label: t('guide.open'),
              onPress: () => navigation.navigate('Troubleshoot'),
            },
            {
              label: t('tickets.new'),
              onPress: () => startTicket('router', t('wifi.offlineTicket')),
            },
          ]}
        >
          {t('wifi.offlineHelp')}
        </Banner>
      )}
    </>
  );
};

export default RouterBanners;
