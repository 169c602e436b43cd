import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import Text from '../base/Text';
import Stack from '../layout/Stack';

const AmountAndStatus = ({
  amount,
  children,
}: PropsWithChildren<{ amount: number }>) => (
  <Stack gap={4} style={styles.end}>
    <Text variant="label">{useFormat().rupiah(amount)}</Text>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});

export default AmountAndStatus;
