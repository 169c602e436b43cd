import { layout } from '../../theme/metrics';
import Text from '../base/Text';
import Row from '../layout/Row';
import RoundButton from './RoundButton';

interface Props {
  value: string;
  backLabel: string;
  forwardLabel: string;
  canGoBack: boolean;
  canGoForward: boolean;
  onStep(by: 1 | -1): void;
}

const Stepper = ({
  value,
  backLabel,
  forwardLabel,
  canGoBack,
  canGoForward,
  onStep,
}: Props) => (
  <Row>
    <RoundButton
      icon="chevron-left"
      label={backLabel}
      disabled={!canGoBack}
      onPress={() => onStep(-1)}
    />
    <Text aria-live="polite" variant="label" align="center" style={layout.fill}>
      {value}
    </Text>
    <RoundButton
      icon="chevron-right"
      label={forwardLabel}
      disabled={!canGoForward}
      onPress={() => onStep(1)}
    />
  </Row>
);

export default Stepper;
