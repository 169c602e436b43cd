import { useTranslation } from 'react-i18next';
import { useRouter, type RouterState } from '../../hooks/network/useRouter';
import { useOnline } from '../../hooks/useRuntime';
import Chip from '../base/Chip';
import type { Look } from '../base/IconTile';

const LOOKS: Record<RouterState | 'wasOnline', Look> = {
  online: { icon: 'wifi', tone: 'success' },
  wasOnline: { icon: 'wifi', tone: 'neutral' },
  offline: { icon: 'wifi-off', tone: 'danger' },
  unchecked: { icon: 'help-circle', tone: 'neutral' },
  none: { icon: 'slash', tone: 'neutral' },
};

const RouterChip = ({ short }: { short?: boolean }) => {
  const { t } = useTranslation();
  const { routerState, source } = useRouter();
  // A phone with no connection cannot vouch that the router still has one.
  const shown =
    !useOnline() && routerState === 'online' ? 'wasOnline' : routerState;
  return (
    source.state === 'ready' && (
      <Chip
        {...LOOKS[shown]}
        label={t(`wifi.${short ? 'state' : 'routerState'}.${shown}`)}
      />
    )
  );
};

export default RouterChip;
