import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme/metrics';
import IconTile from '../base/IconTile';
import Text from '../base/Text';
import Touchable from '../controls/Touchable';
import Card from '../layout/Card';

const ENTRIES = [
  ['Usage', 'bar-chart-2'],
  ['Upgrade', 'trending-up'],
  ['AddOns', 'plus-circle'],
  ['PaymentHistory', 'clock'],
] as const;

const QuickMenu = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.menu}>
      {ENTRIES.map(([screen, icon]) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={styles.entry}
        >
          <IconTile icon={icon} />
          <Text variant="captionStrong">{t(`home.menu.${screen}`)}</Text>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  menu: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    paddingHorizontal: 6,
  },
  entry: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE + 18,
    alignItems: 'center',
    gap: 6,
  },
});

export default QuickMenu;
