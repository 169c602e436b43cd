import type { Overview } from '../../../functions/overview';
import { samplePeople, UNKNOWN_PHONE } from '../../../sample/people';
import Button from '../parts/Button';
import PhoneNumber from '../parts/PhoneNumber';
import Status from '../parts/Status';
import { typeNumber } from '../phone/typing';
import { startSignIn } from '../provider';

interface Props extends Pick<Overview, 'subscribers' | 'account'> {
  onPhone: string | undefined;
  onPick(customerId: string): void;
}

const storyOf = (phone: string | null): string | undefined =>
  Object.values(samplePeople).find(person => person.phone === phone)?.story;

const Subscribers = ({ subscribers, account, onPhone, onPick }: Props) => (
  <ul className="card rows">
    {subscribers.map(({ id, name, phoneE164: phone, status, customerNo }) => (
      <li key={id} className="row" aria-label={name}>
        <input
          id={id}
          type="radio"
          name="subscriber"
          checked={id === account?.customer.id}
          onChange={() => onPick(id)}
        />
        <div className="grow">
          <div className="row wrap">
            <label htmlFor={id} className="strong">
              {name}
            </label>
            <Status of={status} />
          </div>
          <p className="muted">
            {storyOf(phone) ?? `Added later · customer ${customerNo}`}
          </p>
          {phone && <PhoneNumber phone={phone} />}
        </div>
        {phone && (
          <Button
            disabled={id === onPhone}
            onPress={() => startSignIn(id, phone)}
          >
            {id === onPhone ? 'On the phone' : 'Sign in'}
          </Button>
        )}
      </li>
    ))}
    <li className="row stranger" aria-label="An unknown number">
      <div className="grow">
        <p className="strong">An unknown number</p>
        <p className="muted">Not registered, and offered an installation</p>
        <PhoneNumber phone={UNKNOWN_PHONE} />
      </div>
      <Button onPress={() => typeNumber(UNKNOWN_PHONE)}>Try it</Button>
    </li>
  </ul>
);

export default Subscribers;
