import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';

const GuideCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        tile={{ icon: 'zap' }}
        title={t('guide.title')}
        subtitle={t('guide.teaser')}
        onPress={() =>
          navigation.navigate('Troubleshoot', undefined, { pop: true })
        }
      />
    </RowGroup>
  );
};

export default GuideCard;
