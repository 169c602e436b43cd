import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUsageThisMonth } from '../../hooks/network/useUsage';
import Banner from '../feedback/Banner';

const QuotaWarning = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { level, percent } = useUsageThisMonth();
  return (
    level > 0 && (
      <Banner
        announce
        tone={level === 100 ? 'danger' : 'accent'}
        actions={[
          {
            label: t('usage.addQuota'),
            onPress: () => navigation.navigate('AddOns'),
          },
          {
            label: t('upgrade.title'),
            onPress: () => navigation.navigate('Upgrade'),
          },
        ]}
      >
        {level === 100 ? t('usage.usedUp') : t('usage.runningLow', { percent })}
      </Banner>
    )
  );
};

export default QuotaWarning;
