import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ticket } from '../../../domain/records';
import { useThread, type ChatEntry } from '../../hooks/tickets/useChat';
import { useFormat } from '../../hooks/useFormat';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { onSameLocalDay } from '../../i18n/format';
import { GUTTER } from '../../theme/metrics';
import Text from '../base/Text';
import Awaiting from '../feedback/Awaiting';
import ChatRow from './ChatRow';

const timeOf = (entry?: ChatEntry): string | undefined =>
  entry &&
  (('sentAt' in entry && entry.sentAt) ||
    ('createdAt' in entry && entry.createdAt) ||
    undefined);

/** A message keeps its client id from the outbox into the thread. */
const keyOf = (entry: ChatEntry): string =>
  ('clientId' in entry && entry.clientId) || (entry as Ticket).id;

const FOLLOW_NEW_MESSAGES = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

/** Starts at the newest message and pages toward the oldest. */
const Thread = ({ ticket }: { ticket: Ticket }) => {
  const format = useFormat();
  const { entries, source } = useThread(ticket);
  const list = useRef<FlashListRef<ChatEntry>>(null);
  const newest = entries.at(-1);
  const justWritten = newest && !timeOf(newest) && keyOf(newest);
  const typing = useKeyboardOpen();
  useEffect(() => {
    if (justWritten || typing) {
      list.current?.scrollToEnd({ animated: false });
    }
  }, [justWritten, typing]);

  return (
    <FlashList
      // Anew once the messages are there, so that it starts from the last of them.
      key={source.state}
      ref={list}
      data={entries}
      keyExtractor={keyOf}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_NEW_MESSAGES}
      contentContainerStyle={styles.content}
      onStartReached={source.loadMore}
      ListFooterComponent={
        source.state === 'ready' ? undefined : (
          <Awaiting source={source} shapes={['row']} />
        )
      }
      renderItem={({ item, index }) => {
        const [at, before] = [timeOf(item), timeOf(entries[index - 1])];
        return (
          <View style={styles.entry}>
            {at && !(before && onSameLocalDay(at, before)) && (
              <Text
                variant="caption"
                color="muted"
                align="center"
                style={styles.day}
              >
                {format.dayHeading(at)}
              </Text>
            )}
            <ChatRow entry={item} closed={ticket.status === 'closed'} />
          </View>
        );
      }}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  entry: { paddingVertical: 5 },
  day: { marginBottom: 10 },
});

export default Thread;
