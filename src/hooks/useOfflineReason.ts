import { useTranslation } from 'react-i18next';
import { useAppSelector, useOnline } from './useRuntime';

/** Why an action is disabled, or false while online. */
export const useOfflineReason = (
  action: 'pay' | 'send' | 'change' | 'continue',
): string | false => {
  const { t } = useTranslation();
  const onWifi = useAppSelector(state => state.device.link === 'wifi');
  const reason = t(`offline.${action}`);
  return (
    !useOnline() && (onWifi ? `${reason}. ${t('offline.wifiAdvice')}` : reason)
  );
};
