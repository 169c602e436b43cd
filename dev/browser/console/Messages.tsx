import { formatPhone } from '../../../domain/phone';
import type { Overview } from '../../functions/overview';
import Button from './parts/Button';
import Copyable from './parts/Copyable';
import Empty from './parts/Empty';
import Icon from './parts/Icon';
import { openLink } from './phone/frame';
import { useSavedOnPhone } from './phone/usePhone';

/** What the fake senders have sent, newest first. */
const Messages = ({
  whatsApp,
  pushes,
}: Pick<Overview, 'whatsApp' | 'pushes'>) => {
  const ownToken = useSavedOnPhone('dev.push.registered');
  return (
    <aside className="messages" aria-label="Messages">
      <section aria-label="WhatsApp">
        <h2 className="row">
          <span className="tile success">
            <Icon name="message-circle" />
          </span>
          WhatsApp
        </h2>
        <div className="feed" role="log" tabIndex={0}>
          {whatsApp.map(({ id, to, text, code }, index) => (
            <article key={id}>
              <p className="muted">To {formatPhone(to)}</p>
              {code && index === 0 && (
                <Copyable text={code}>
                  <span className="code">{code}</span>
                </Copyable>
              )}
              <p>{text}</p>
            </article>
          ))}
          {whatsApp.length === 0 && (
            <Empty icon="inbox">Sign-in codes arrive here.</Empty>
          )}
        </div>
      </section>
      <section aria-label="Pushes">
        <h2 className="row">
          <span className="tile accent">
            <Icon name="bell" />
          </span>
          Pushes
        </h2>
        <div className="feed" role="log" tabIndex={0}>
          {pushes.map(({ id, token, title, body, link }) => (
            <article key={id}>
              <h3>{title}</h3>
              <p>{body}</p>
              {token === ownToken ? (
                <Button
                  className="link"
                  title={link}
                  onPress={() => openLink(link)}
                >
                  Open on the phone
                </Button>
              ) : (
                <p className="muted">To another phone</p>
              )}
            </article>
          ))}
          {pushes.length === 0 && (
            <Empty icon="inbox">Sign in and issue a bill to get one.</Empty>
          )}
        </div>
      </section>
    </aside>
  );
};

export default Messages;
