import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../useOfflineReason';
import { useRouter } from './useRouter';
import { useRouterJob } from './useRouterJob';

/** Why the router cannot be given a job right now, or false. */
export const useRouterBlocker = (): string | false => {
  const { t } = useTranslation();
  const phoneOffline = useOfflineReason('change');
  const { routerState } = useRouter();
  const { running } = useRouterJob();
  return (
    phoneOffline ||
    (running && t('reasons.job-running')) ||
    (routerState === 'offline' && t('reasons.router-offline'))
  );
};
