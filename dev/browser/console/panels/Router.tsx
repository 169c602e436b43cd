import { devApi } from '../../../devApi';
import type { Account } from '../../../functions/overview';
import Card from '../parts/Card';
import Choice from '../parts/Choice';
import { nudgeApp } from '../phone/frame';
import { backOffice } from '../provider';

const MODES = {
  online: 'Online',
  offline: 'Offline',
  slow: 'Slow',
  failing: 'Failing',
  unreachable: 'Unreachable',
};

type Mode = keyof typeof MODES;

const EFFECTS: Record<Mode, string> = {
  online: 'A WiFi change or a restart takes a few seconds.',
  offline: 'The subscriber is told in sending hours, at most once an hour.',
  slow: 'A WiFi change or a restart succeeds, but after its deadline.',
  failing: 'A WiFi change or a restart is accepted, and then fails.',
  unreachable: 'The router gateway gives no answer.',
};

const FAULTS = ['slow', 'failing', 'unreachable'] as const;

const Router = ({
  customer: { id: customerId },
  router,
}: Pick<Account, 'customer' | 'router'>) => {
  if (!router) {
    return <Card title="Router" hint="This subscriber has no router." />;
  }
  const mode =
    FAULTS.find(fault => router[fault]) ??
    (router.online ? 'online' : 'offline');
  const choose = async (next: Mode) => {
    const online = next !== 'offline';
    const faults = Object.fromEntries(
      FAULTS.map(fault => [fault, fault === next]),
    );
    await devApi('/routers', { customerId, online, ...faults });
    if (online !== router.online) {
      await backOffice('reportRouter', { customerId, online });
    }
    nudgeApp();
  };
  return (
    <Card title="Router" hint={EFFECTS[mode]}>
      <Choice
        label="Router’s state"
        options={MODES}
        value={mode}
        onChoose={choose}
      />
    </Card>
  );
};

export default Router;
