import { useState, type ComponentType, type ReactNode } from 'react';
import type { Account, Overview } from '../../../functions/overview';
import Empty from '../parts/Empty';
import Billing from './Billing';
import Installations from './Installations';
import Network from './Network';
import PhoneControls from './PhoneControls';
import Reviews from './Reviews';
import Subscribers from './Subscribers';
import Tickets from './Tickets';

export interface AccountProps {
  account: Account;
  now: number;
}

interface Props {
  overview: Overview;
  onPhone: string | undefined;
  onPick(customerId: string): void;
}

const Panels = ({ overview, onPhone, onPick }: Props) => {
  const { account, now, reviews, installations } = overview;
  const [open, setOpen] = useState(onPhone ? 'Billing' : 'Subscribers');
  const forAccount = (Panel: ComponentType<AccountProps>) =>
    account ? (
      <Panel key={account.customer.id} account={account} now={now} />
    ) : (
      !onPhone && (
        <Empty icon="user">
          Sign in on the phone, or pick someone under Subscribers.
        </Empty>
      )
    );

  const panels: Record<string, { content: ReactNode; waiting?: number }> = {
    Subscribers: {
      content: <Subscribers {...overview} onPhone={onPhone} onPick={onPick} />,
    },
    Billing: {
      content: (
        <>
          <Reviews {...overview} />
          {forAccount(Billing)}
        </>
      ),
      waiting: reviews.length + (account?.pendingPayments.length ?? 0),
    },
    Network: {
      content: forAccount(Network),
      waiting: account?.networkTasks.length,
    },
    Tickets: {
      content: forAccount(Tickets),
      waiting: account?.tickets.filter(
        ({ thread }) => (thread.at(-1)?.sender ?? 'customer') === 'customer',
      ).length,
    },
    Installations: {
      content: <Installations {...overview} />,
      waiting: installations.filter(({ status }) => status === 'submitted')
        .length,
    },
    Phone: { content: <PhoneControls /> },
  };

  return (
    <>
      <nav className="tabs" aria-label="Console">
        {Object.entries(panels).map(([name, { waiting = 0 }]) => (
          <button
            key={name}
            aria-current={name === open}
            onClick={() => setOpen(name)}
          >
            {name}
            {waiting > 0 && (
              <span className="count" title={`${waiting} waiting for you`}>
                {waiting}
              </span>
            )}
          </button>
        ))}
      </nav>
      <div key={open} className="panel">
        {panels[open]?.content}
      </div>
    </>
  );
};

export default Panels;
