import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { settings } from '../../../domain/settings';
import { useCustomer } from '../../hooks/useAccount';
import { usePartOfDay } from '../../hooks/useHome';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';
import Mark from '../brand/Mark';
import Row from '../layout/Row';
import Bell from '../notices/Bell';

const HomeHeader = () => {
  const { t } = useTranslation();
  return (
    <Row>
      <Mark size={40} />
      <View style={layout.fill}>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t(`home.greeting.${usePartOfDay()}`)}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {useCustomer()?.name ?? settings.brand}
        </Text>
      </View>
      <Bell />
    </Row>
  );
};

export default HomeHeader;
