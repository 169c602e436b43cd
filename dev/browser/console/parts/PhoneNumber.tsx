import { formatPhone } from '../../../../domain/phone';
import Copyable from './Copyable';

const PhoneNumber = ({ phone }: { phone: string }) => (
  <Copyable text={phone}>{formatPhone(phone)}</Copyable>
);

export default PhoneNumber;
