import { StyleSheet } from 'react-native';
import Text from '../base/Text';
import Row from './Row';

interface Props {
  label: string;
  value: string;
  emphasis?: boolean;
}

const DetailRow = ({ label, value, emphasis }: Props) => (
  <Row spread accessible style={styles.row}>
    <Text color="muted">{label}</Text>
    <Text
      variant={emphasis ? 'heading' : 'strong'}
      align="right"
      style={styles.value}
    >
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  value: { marginLeft: 'auto' },
});

export default DetailRow;
