import type { ReactNode } from 'react';
import { formatPhone } from '../../../domain/phone';
import type { Overview } from '../../functions/overview';
import Button from './parts/Button';
import Copyable from './parts/Copyable';
import Status from './parts/Status';
import { typeCode } from './phone/typing';
import { usePhoneSession } from './phone/usePhone';
import { startSignIn } from './provider';

interface FrameProps {
  above: string;
  title: ReactNode;
  below: string;
  children?: ReactNode;
}

const Frame = ({ above, title, below, children }: FrameProps) => (
  <section className="hero row" aria-label="Subscriber" aria-live="polite">
    <div className="grow">
      <p>{above}</p>
      <h2>{title}</h2>
      <p>{below}</p>
    </div>
    {children}
  </section>
);

interface Props {
  overview: Overview;
  onFollowPhone(): void;
}

/** The next step towards Home, and after that whom the console acts on. */
const Hero = ({ overview, onFollowPhone }: Props) => {
  const { account, subscribers, whatsApp, now } = overview;
  const { account: signedIn, pendingCode } = usePhoneSession();

  if (signedIn) {
    const customer =
      account?.customer ??
      subscribers.find(({ id }) => id === signedIn.customerId);
    const picked = customer && customer.id !== signedIn.customerId;
    return (
      <Frame
        above={
          picked ? 'Picked here, not on the phone' : 'Signed in on the phone'
        }
        title={customer?.name ?? 'Checking…'}
        below={[customer?.customerNo, account?.subscription.package.name]
          .filter(Boolean)
          .join(' · ')}
      >
        {picked ? (
          <Button icon="smartphone" onPress={onFollowPhone}>
            Follow the phone
          </Button>
        ) : (
          customer && <Status of={customer.status} />
        )}
      </Frame>
    );
  }

  const awaited =
    pendingCode && pendingCode.expiresAt > now && pendingCode.phone;
  const code = whatsApp.find(
    message => message.code && message.to === awaited,
  )?.code;
  if (awaited && code) {
    return (
      <Frame
        key="code"
        above="Step 2 of 2 · the WhatsApp code"
        title={
          <Copyable text={code}>
            <span className="code">{code}</span>
          </Copyable>
        }
        below={`Sent to ${formatPhone(awaited)}`}
      >
        <Button
          className="button primary"
          icon="arrow-left"
          onPress={() => typeCode(code)}
        >
          Type the code
        </Button>
      </Frame>
    );
  }

  const {
    id: customerId,
    name,
    phoneE164: phone,
  } = account?.customer ?? subscribers[0] ?? {};
  return customerId && phone ? (
    <Frame
      above="Step 1 of 2 · sign in as"
      title={name}
      below={formatPhone(phone)}
    >
      <Button
        className="button primary"
        icon="arrow-left"
        onPress={() => startSignIn(customerId, phone)}
      >
        Sign in on the phone
      </Button>
    </Frame>
  ) : (
    <Frame
      above="Nobody is signed in"
      title="No number to sign in with"
      below="Request an installation on the phone."
    />
  );
};

export default Hero;
