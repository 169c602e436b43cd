import { useTranslation } from 'react-i18next';
import { useReconnecting } from '../../hooks/useHome';
import Banner from '../feedback/Banner';

const ReconnectingBanner = () => {
  const { t } = useTranslation();
  return (
    useReconnecting() && (
      <Banner announce tone="success" icon="wifi">
        {t('suspension.reconnecting')}
      </Banner>
    )
  );
};

export default ReconnectingBanner;
