import { layout } from '../../theme/metrics';
import IconTile from '../base/IconTile';
import Text from '../base/Text';
import Row from './Row';

const Steps = ({ steps }: { steps: string[] }) =>
  steps.map((step, index) => (
    <Row key={step}>
      <IconTile round size={28} letters={String(index + 1)} />
      <Text style={layout.fill}>{step}</Text>
    </Row>
  ));

export default Steps;
