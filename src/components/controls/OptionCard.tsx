import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_PADDING, layout } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import Text from '../base/Text';
import Card from '../layout/Card';
import Row from '../layout/Row';
import RadioMark from './RadioMark';
import Touchable from './Touchable';

export interface OptionProps {
  checked: boolean;
  onPress(): void;
}

const OptionCard = ({
  title,
  checked,
  onPress,
  children,
}: PropsWithChildren<OptionProps & { title: string }>) => {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={checked} onPress={onPress}>
      <Card
        style={[
          styles.card,
          { borderColor: checked ? colors.accent : colors.card },
        ]}
      >
        <Row>
          <Text variant="label" style={layout.fill}>
            {title}
          </Text>
          <RadioMark checked={checked} />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 2,
    borderWidth: 2,
    paddingHorizontal: CARD_PADDING - 2,
    paddingVertical: CARD_PADDING - 2,
  },
});

export default OptionCard;
