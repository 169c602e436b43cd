import { dayOf } from '../../../../domain/calendar';
import { noticeText } from '../../../../domain/notices/texts';
import type { NoticeKind } from '../../../../domain/records';
import type { Delivery } from '../../../../functions/src/notifications/delivery';
import type { Account } from '../../../functions/overview';
import Card from '../parts/Card';
import Status from '../parts/Status';
import { dayAndTime } from '../words';

const SHOWN = 5;

const WHY: Record<NonNullable<Delivery['why']>, string> = {
  sending_hours: 'Until the sending hours',
  payment_pending: 'A payment is pending',
  send_failed: 'A sender failed',
  bill_paid: 'The bill was paid first',
  bill_void: 'The bill was voided',
  superseded: 'A later reminder replaced it',
  no_longer_true: 'It was no longer true',
  toggle_off: 'Turned off by the subscriber',
  no_phone: 'No phone was signed in',
};

const explain = ({ why, phones, whatsapp }: Delivery): string => {
  if (why) {
    return WHY[why];
  }
  const count = Object.values(phones).filter(
    result => result === 'sent',
  ).length;
  const reached = [
    count > 0 && `${count} ${count === 1 ? 'phone' : 'phones'}`,
    whatsapp && 'WhatsApp',
  ].filter(Boolean);
  return reached.length > 0
    ? `To ${reached.join(' and ')}`
    : 'Goes with the next sweep';
};

interface Props extends Pick<Account, 'notices'> {
  kinds: NoticeKind[];
}

const Notices = ({ notices, kinds }: Props) => {
  const shown = notices
    .filter(({ kind }) => kinds.includes(kind))
    .slice(0, SHOWN);
  return (
    shown.length > 0 && (
      <Card
        title="Delivery of notices"
        hint="Each is in the app’s inbox, whatever became of its push."
      >
        <ul className="rows">
          {shown.map(notice => (
            <li key={notice.id} className="row">
              <div className="grow">
                <h3>
                  {
                    noticeText(
                      notice,
                      'en',
                      dayOf(Date.parse(notice.createdAt)),
                    ).title
                  }
                </h3>
                <p className="muted">
                  {dayAndTime(notice.createdAt)} · {explain(notice.delivery)}
                </p>
              </div>
              <Status of={notice.delivery.state} />
            </li>
          ))}
        </ul>
      </Card>
    )
  );
};

export default Notices;
