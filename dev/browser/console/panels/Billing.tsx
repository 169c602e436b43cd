import BillCalendar from './BillCalendar';
import Notices from './Notices';
import type { AccountProps } from './Panels';
import PendingPayment from './PendingPayment';
import Service from './Service';

const Billing = ({ account, now }: AccountProps) => (
  <>
    {account.pendingPayments.map(payment => (
      <PendingPayment key={payment.id} payment={payment} />
    ))}
    <BillCalendar account={account} now={now} />
    <Service subscription={account.subscription} />
    <Notices
      notices={account.notices}
      kinds={['bill_issued', 'bill_due_soon', 'bill_due']}
    />
  </>
);

export default Billing;
