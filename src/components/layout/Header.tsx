import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, TOUCH_SIZE } from '../../theme/metrics';
import Text from '../base/Text';
import RoundButton from '../controls/RoundButton';
import Row from './Row';

export interface HeaderProps {
  title?: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  action?: ReactNode;
}

const Header = ({ title, tab, action }: HeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return tab ? (
    <Row spread style={styles.bar}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </Row>
  ) : (
    <Row gap={8}>
      <RoundButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={layout.grow}
      >
        {title}
      </Text>
      {action ?? <View style={styles.balance} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_SIZE },
  // It only centres the title, so it yields to a long one.
  balance: { width: TOUCH_SIZE, flexShrink: 100_000 },
});

export default Header;
