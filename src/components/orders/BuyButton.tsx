import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { Task } from '../../hooks/useTask';
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';

interface Props {
  label: string;
  buy: Task<[refId: string]>;
  refId: string;
}

const BuyButton = ({ label, buy, refId }: Props) => (
  <>
    <FailureBanner failure={buy.failure} />
    <Button
      label={label}
      busy={buy.busy}
      disabledBecause={useOfflineReason('pay')}
      onPress={() => buy.run(refId)}
    />
  </>
);

export default BuyButton;
