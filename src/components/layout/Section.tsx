import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../base/Text';
import Stack from './Stack';

const Section = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Stack gap={8} style={styles.section}>
    <Text role="heading" variant="strong" color="muted">
      {title}
    </Text>
    {children}
  </Stack>
);

const styles = StyleSheet.create({ section: { marginTop: 4 } });

export default Section;
