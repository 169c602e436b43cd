import { useTranslation } from 'react-i18next';
import Standalone from '../components/app/Standalone';
import Button from '../components/controls/Button';
import Statement from '../components/feedback/Statement';
import { useDropRecords } from '../hooks/useLaunch';

const RecoveryScreen = ({ onRetry }: { onRetry(): void }) => {
  const { t } = useTranslation();
  const dropRecords = useDropRecords();
  return (
    <Standalone>
      <Statement
        result
        icon="tool"
        title={t('recovery.title')}
        text={t('recovery.text')}
      />
      <Button label={t('recovery.reopen')} onPress={onRetry} />
      <Button
        secondary
        label={t('recovery.reload')}
        onPress={() => {
          dropRecords();
          onRetry();
        }}
      />
    </Standalone>
  );
};

export default RecoveryScreen;
