import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Row from '../layout/Row';

const FieldError = ({ message }: { message?: string }) => {
  useAnnouncement(message);
  return message ? (
    <Row gap={6} role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="strong" color="danger">
        {message}
      </Text>
    </Row>
  ) : null;
};

export default FieldError;
