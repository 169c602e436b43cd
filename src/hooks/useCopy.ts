import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';
import { useRuntime } from './useRuntime';

export const useCopy = (): ((text: string, thing: string) => void) => {
  const { t } = useTranslation();
  const { phone } = useRuntime();
  return (text, thing) => {
    phone.copyText(text);
    showToast({
      icon: 'check',
      tone: 'success',
      title: t('common.copied', { thing }),
    });
  };
};
