import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';
import Row from '../layout/Row';
import LinkButton from './LinkButton';

interface Props extends PropsWithChildren {
  label: string;
  shown: string;
  copied: string;
}

const CopyRow = ({ label, shown, copied, children }: Props) => {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Row spread gap={8} style={styles.row}>
      <View accessible style={layout.shrink}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="heading">{shown}</Text>
      </View>
      <Row wrap>
        {children}
        <LinkButton
          icon="copy"
          label={t('common.copy')}
          aria-label={t('common.copyThing', { thing: label })}
          onPress={() => copy(copied, label)}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });

export default CopyRow;
