import { useTranslation } from 'react-i18next';
import type { Package } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import Chip from '../base/Chip';
import Text from '../base/Text';
import OptionCard, { type OptionProps } from '../controls/OptionCard';
import Row from '../layout/Row';
import Speed from './Speed';

interface Props extends OptionProps {
  plan: Package;
  /** What upgrading to it costs today. */
  extraIDR?: number;
}

const PackageOption = ({ plan, extraIDR, ...option }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const quota = plan.quotaGB
    ? format.gigabytes(plan.quotaGB)
    : t('upgrade.unlimited');
  return (
    <OptionCard title={plan.name} {...option}>
      <Row spread>
        <Speed mbps={plan.speedMbps} variant="title" />
        {extraIDR !== undefined && (
          <Chip tone="accent" label={`+${format.rupiah(extraIDR)}`} />
        )}
      </Row>
      <Text variant="caption" color="muted">
        {`${quota} · ${t('upgrade.monthly', {
          price: format.rupiah(plan.monthlyPriceIDR),
        })}`}
      </Text>
    </OptionCard>
  );
};

export default PackageOption;
