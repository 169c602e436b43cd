import { useTranslation } from 'react-i18next';
import Standalone from '../components/app/Standalone';
import Statement from '../components/feedback/Statement';

const NotConfiguredScreen = () => {
  const { t } = useTranslation();
  return (
    <Standalone>
      <Statement
        icon="settings"
        title={t('notConfigured.title')}
        text={t('notConfigured.text')}
      />
    </Standalone>
  );
};

export default NotConfiguredScreen;
