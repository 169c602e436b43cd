import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';
import { useRuntime } from './useRuntime';

export const useOpenUrl = (): ((url: string) => void) => {
  const { t } = useTranslation();
  const { links } = useRuntime().phone;
  return useCallback(
    url =>
      links.open(url).catch(() =>
        showToast({
          icon: 'alert-circle',
          tone: 'danger',
          title: t('common.cannotOpen'),
        }),
      ),
    [links, t],
  );
};
