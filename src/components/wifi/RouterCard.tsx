import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE } from '../../../domain/calendar';
import type { Router } from '../../../domain/records';
import { useRouterBlocker } from '../../hooks/network/useRouterBlocker';
import { useHasPassed } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme/metrics';
import Text from '../base/Text';
import HeroCard from '../brand/HeroCard';
import HeroFact from '../brand/HeroFact';
import Button from '../controls/Button';
import Row from '../layout/Row';
import RouterChip from './RouterChip';
import Signal from './Signal';

interface Props {
  router: Router;
  onRestart(): void;
}

const RouterCard = ({
  router: { ssid, quality, rssiDbm, lastSeen },
  onRestart,
}: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const blocker = useRouterBlocker();
  const aWhileAgo = useHasPassed(lastSeen ? Date.parse(lastSeen) + MINUTE : 0);
  const button = {
    compact: true,
    grow: true,
    onNight: true,
    disabled: Boolean(blocker),
  };
  return (
    <HeroCard>
      <Row spread>
        <View accessible style={layout.shrink}>
          <Text variant="caption" color="onNightMuted">
            {t('wifi.name')}
          </Text>
          <Text variant="title" color="onNight">
            {ssid ?? '–'}
          </Text>
        </View>
        <RouterChip short />
      </Row>
      <Row spread>
        {quality && rssiDbm !== null && (
          <Signal quality={quality} dbm={rssiDbm} />
        )}
        {lastSeen && (
          <HeroFact
            label={t('wifi.lastSeen')}
            value={aWhileAgo ? format.moment(lastSeen) : t('time.justNow')}
            align={quality ? 'right' : undefined}
          />
        )}
      </Row>
      <Row wrap>
        <Button
          {...button}
          icon="edit-2"
          label={t('wifi.edit')}
          onPress={() => navigation.navigate('EditWifi')}
        />
        <Button
          {...button}
          secondary
          icon="power"
          label={t('wifi.restart')}
          onPress={onRestart}
        />
      </Row>
      {blocker && (
        <Text variant="caption" color="onNightMuted">
          {blocker}
        </Text>
      )}
    </HeroCard>
  );
};

export default RouterCard;
