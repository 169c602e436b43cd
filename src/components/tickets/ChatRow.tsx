import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRetryMessage, type ChatEntry } from '../../hooks/tickets/useChat';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useRuntime';
import type { OutgoingMessage } from '../../services/saved/formats';
import Chip from '../base/Chip';
import LinkButton from '../controls/LinkButton';
import Stack from '../layout/Stack';
import Bubble from './Bubble';

const photosOf = ({ photoUrl }: { photoUrl: string | null }) =>
  photoUrl ? [photoUrl] : [];

const Unsent = ({
  message,
  closed,
}: {
  message: OutgoingMessage;
  closed: boolean;
}) => {
  const { t } = useTranslation();
  const retry = useRetryMessage();
  const online = useOnline();
  const failed = message.deliveryState === 'failed';
  const blocker =
    (closed && t('chat.notSentClosed')) ||
    (!online && t('chat.notSentOffline'));
  return (
    <>
      <Bubble
        own
        text={message.text}
        photos={photosOf(message)}
        note={failed ? undefined : t('chat.sending')}
        noteIcon="clock"
      />
      {failed && (
        <View role="alert" style={styles.retry}>
          <LinkButton
            icon="refresh-cw"
            color="danger"
            label={blocker || t('chat.notSent')}
            disabled={Boolean(blocker)}
            onPress={() => retry(message)}
          />
        </View>
      )}
    </>
  );
};

const ChatRow = ({ entry, closed }: { entry: ChatEntry; closed: boolean }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if ('description' in entry) {
    return (
      <Bubble
        own
        text={entry.description}
        photos={entry.photos}
        note={format.clock(entry.createdAt)}
        noteIcon="check"
      />
    );
  }
  if (!('sentAt' in entry)) {
    return <Unsent message={entry} closed={closed} />;
  }
  const time = format.clock(entry.sentAt);
  return entry.status ? (
    <Stack centered>
      <Chip
        tone="neutral"
        label={t('chat.statusChanged', {
          status: t(`tickets.status.${entry.status}`),
          time,
        })}
      />
    </Stack>
  ) : (
    <Bubble
      own={entry.sender === 'customer'}
      text={entry.text}
      photos={photosOf(entry)}
      note={time}
      noteIcon="check"
    />
  );
};

const styles = StyleSheet.create({
  retry: { alignItems: 'flex-end', marginBottom: -8 },
});

export default memo(ChatRow);
