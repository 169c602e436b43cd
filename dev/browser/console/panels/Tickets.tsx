import { ticketStatusWords } from '../../../../domain/tickets';
import { FUNCTIONS_URL } from '../../../addresses';
import type { Account } from '../../../functions/overview';
import Card from '../parts/Card';
import Choice from '../parts/Choice';
import Empty from '../parts/Empty';
import FieldForm from '../parts/FieldForm';
import { backOffice } from '../provider';
import { dayAndTime, inWords } from '../words';
import Notices from './Notices';
import type { AccountProps } from './Panels';

const STATUSES = {
  ...ticketStatusWords.en,
  waiting_customer: 'Waiting for them',
};

interface BubbleProps {
  sender: string;
  text: string;
  photos: string[];
}

const Bubble = ({ sender, text, photos }: BubbleProps) => (
  <li className={`bubble ${sender}`}>
    <p>{text}</p>
    {photos.map(url => (
      <img
        key={url}
        alt="Sent by the subscriber"
        src={`${FUNCTIONS_URL}/dev/console/photo?${new URLSearchParams({
          url,
        })}`}
      />
    ))}
  </li>
);

const Ticket = ({ ticket }: { ticket: Account['tickets'][number] }) => {
  const ticketId = ticket.id;
  return (
    <Card
      title={ticket.subject}
      hint={`${inWords(ticket.category)} · opened ${dayAndTime(
        ticket.createdAt,
      )}`}
    >
      <Choice
        label="Status"
        options={STATUSES}
        value={ticket.status}
        onChoose={status => backOffice('setTicketStatus', { ticketId, status })}
      />
      <ol className="thread">
        <Bubble
          sender="customer"
          text={ticket.description}
          photos={ticket.photos}
        />
        {ticket.thread.map(({ id, status, photoUrl, ...message }) =>
          status ? (
            <li key={id} className="muted">
              {STATUSES[status]}
            </li>
          ) : (
            <Bubble key={id} {...message} photos={photoUrl ? [photoUrl] : []} />
          ),
        )}
      </ol>
      <FieldForm
        label="Reply as an agent"
        action="Send"
        onSubmit={text =>
          backOffice('replyToTicket', {
            ticketId,
            text,
            requestId: crypto.randomUUID(),
          })
        }
      />
    </Card>
  );
};

const Tickets = ({ account: { tickets, notices } }: AccountProps) => (
  <>
    {tickets.map(ticket => (
      <Ticket key={ticket.id} ticket={ticket} />
    ))}
    {tickets.length === 0 && (
      <Empty icon="message-square">
        No tickets. Open one from Help on the phone.
      </Empty>
    )}
    <Notices notices={notices} kinds={['ticket_reply', 'ticket_status']} />
  </>
);

export default Tickets;
