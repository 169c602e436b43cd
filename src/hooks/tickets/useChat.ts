import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { limits } from '../../../domain/limits';
import type { Ticket, TicketMessage } from '../../../domain/records';
import { messagesFeed } from '../../services/feeds';
import { retryMessage, sendMessage } from '../../services/outbox';
import type { OutgoingMessage } from '../../services/saved/formats';
import { useFeed } from '../useFeed';
import { useAppSelector, useRuntime } from '../useRuntime';
import { useDraft } from './useDraft';

/** The ticket itself is the thread's first entry. */
export type ChatEntry = Ticket | TicketMessage | OutgoingMessage;

/** Oldest first. */
export const useThread = (ticket: Ticket) => {
  const feed = useMemo(() => messagesFeed(ticket.id), [ticket.id]);
  const { items, ...source } = useFeed(feed);
  const reachesStart = useAppSelector(
    ({ records }) => !records.feeds[feed.key]?.hasMore,
  );
  const unsent = useAppSelector(
    state =>
      state.unsent.outbox.filter(message => message.ticketId === ticket.id),
    shallowEqual,
  );
  const entries: ChatEntry[] = [
    ...(reachesStart ? [ticket] : []),
    ...[...items].reverse(),
    ...unsent,
  ];
  return { entries, source };
};

export const useRetryMessage = (): ((message: OutgoingMessage) => void) => {
  const runtime = useRuntime();
  return message => retryMessage(runtime, message);
};

export const useComposer = (ticketId: string) => {
  const runtime = useRuntime();
  const draft = useDraft(ticketId, 1);
  const text = draft.text.trim();
  const [photoUrl = null] = draft.photoUrls;
  const tooLong = text.length > limits.messageLength;
  return {
    draft,
    tooLong,
    canSend: Boolean(text || photoUrl) && !tooLong && !draft.waitsForPhoto,
    send: () =>
      sendMessage(runtime, { clientId: nanoid(), ticketId, text, photoUrl }),
  };
};
