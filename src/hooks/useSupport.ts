import { useTranslation } from 'react-i18next';
import { useCustomer } from './useAccount';
import { useOpenUrl } from './useOpenUrl';
import { useAppSelector, useRuntime } from './useRuntime';

export const useSupport = () => {
  const { t } = useTranslation();
  const { support } = useRuntime().provider;
  const language = useAppSelector(state => state.preferences.language);
  const customerNo = useCustomer()?.customerNo;
  const open = useOpenUrl();
  const greeting = customerNo
    ? t('contact.greetingWithId', { customerNo })
    : t('contact.greeting');
  return {
    ...support,
    customerNo,
    hours: support.hours[language],
    openWhatsApp: () =>
      open(
        `https://wa.me/${support.whatsapp.replace(
          /\D/g,
          '',
        )}?text=${encodeURIComponent(greeting)}`,
      ),
    dial: () => open(`tel:${support.phone}`),
    writeEmail: () => open(`mailto:${support.email}`),
  };
};
