import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SuspensionNotice from '../components/account/SuspensionNotice';
import HomeHeader from '../components/home/HomeHeader';
import Screen from '../components/layout/Screen';

const SuspendedScreen = () => {
  const { t } = useTranslation();
  const tab = useNavigation().getState()?.type === 'tab';
  return (
    <Screen
      tab={tab}
      title={t('suspension.screen')}
      header={tab ? <HomeHeader /> : undefined}
    >
      <SuspensionNotice />
    </Screen>
  );
};

export default SuspendedScreen;
