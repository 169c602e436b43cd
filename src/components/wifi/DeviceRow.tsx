import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConnectedDevice } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../base/Chip';
import type { IconName } from '../base/Icon';
import ListRow from '../layout/ListRow';

const KINDS: [RegExp, IconName][] = [
  [/cctv|cam/i, 'video'],
  [/tv|cast|stb/i, 'tv'],
  [/laptop|desktop|book|\bpc\b/i, 'monitor'],
  [/ipad|tab/i, 'tablet'],
  [/print|epson|canon/i, 'printer'],
  [/phone|android|galaxy|redmi|poco|oppo|vivo|realme|infinix/i, 'smartphone'],
  [/./, 'cpu'],
];

const DeviceRow = ({ hostname, mac, band }: ConnectedDevice) => {
  const { t } = useTranslation();
  const format = useFormat();
  const name = hostname?.trim() ?? '';
  const icon =
    KINDS.find(([pattern]) => pattern.test(name))?.[1] ?? 'help-circle';
  return (
    <ListRow
      tile={{ icon, tone: 'neutral' }}
      title={name || t('wifi.unnamedDevice')}
      subtitle={mac}
      detail={
        <Chip
          label={`${format.number(Number(band))} GHz`}
          tone={band === '5' ? 'info' : 'neutral'}
        />
      }
    />
  );
};

export default memo(DeviceRow);
