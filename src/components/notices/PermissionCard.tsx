import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../hooks/notices/usePermission';
import { layout } from '../../theme/metrics';
import Button from '../controls/Button';
import LinkButton from '../controls/LinkButton';
import Card from '../layout/Card';
import ListRow from '../layout/ListRow';
import Row from '../layout/Row';

interface Props {
  /** Its button is the screen's one amber action. */
  primary?: boolean;
  onPostpone?(): void;
}

/** Gives the reason before the phone asks, and the way to settings after a refusal. */
const PermissionCard = ({ primary, onPostpone }: Props) => {
  const { t } = useTranslation();
  const { permission, request, openSettings } = usePermission();
  if (permission === null || permission === 'granted') {
    return null;
  }
  const denied = permission === 'denied';
  return (
    <Card style={styles.card}>
      <ListRow
        tile={{ icon: denied ? 'bell-off' : 'bell' }}
        title={t(`permission.${permission}.title`)}
        subtitle={t(`permission.${permission}.text`)}
      />
      <Row spread gap={16} style={layout.centered}>
        <Button
          compact
          grow
          secondary={!primary}
          label={t(denied ? 'common.openSettings' : 'permission.allow')}
          onPress={denied ? openSettings : request}
        />
        {onPostpone && (
          <LinkButton label={t('common.notNow')} onPress={onPostpone} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 4 } });

export default PermissionCard;
