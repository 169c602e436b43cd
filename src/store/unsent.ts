import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { TicketMessage } from '../../domain/records';
import type {
  Draft,
  DraftPhoto,
  OutgoingMessage,
  RouterRequest,
  Unsent,
} from '../services/saved/formats';
import { feedAnswered } from './records';
import { signedIn, signedOut } from './session';

export const EMPTY_DRAFT: Draft = {
  text: '',
  photos: [],
  category: null,
  requestId: '',
};

const initialState: Unsent = { drafts: {}, outbox: [], routerRequest: null };

/** What was on its way when the app stopped has failed, until it is retried. */
export const afterRestart = (saved: Unsent): Unsent => {
  for (const photo of Object.values(saved.drafts).flatMap(
    draft => draft.photos,
  )) {
    photo.state = photo.state === 'uploading' ? 'failed' : photo.state;
  }
  const outbox = saved.outbox
    .filter(message => message.deliveryState !== 'sent')
    .map(message => ({ ...message, deliveryState: 'failed' as const }));
  return { ...saved, outbox };
};

export const unsent = createSlice({
  name: 'unsent',
  initialState,
  reducers: {
    draftEdited: {
      prepare: (key: string, edit: Partial<Draft>) => ({
        payload: { key, edit: { ...edit, requestId: nanoid() } },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ key: string; edit: Partial<Draft> }>,
      ) {
        state.drafts[payload.key] = {
          ...EMPTY_DRAFT,
          ...state.drafts[payload.key],
          ...payload.edit,
        };
      },
    },
    draftSent(state, { payload: key }: PayloadAction<string>) {
      delete state.drafts[key];
    },
    photoChanged(
      state,
      { payload }: PayloadAction<Partial<DraftPhoto> & { id: string }>,
    ) {
      Object.values(state.drafts)
        .flatMap(draft => draft.photos)
        .filter(photo => photo.id === payload.id)
        .forEach(photo => Object.assign(photo, payload));
    },
    messageQueued(state, { payload }: PayloadAction<OutgoingMessage>) {
      state.outbox.push(payload);
      delete state.drafts[payload.ticketId];
    },
    deliveryChanged(
      state,
      {
        payload,
      }: PayloadAction<Pick<OutgoingMessage, 'clientId' | 'deliveryState'>>,
    ) {
      state.outbox
        .filter(message => message.clientId === payload.clientId)
        .forEach(message => Object.assign(message, payload));
    },
    messageDiscarded(state, { payload: clientId }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(
        message => message.clientId !== clientId,
      );
    },
    routerRequestChanged(
      state,
      { payload }: PayloadAction<RouterRequest | null>,
    ) {
      state.routerRequest = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      // The last subscriber's work, such as a picked photo, may have ended after they left.
      .addCase(signedIn, () => initialState)
      .addCase(feedAnswered, (state, { payload: { feed, items } }) => {
        const inThread = new Set(
          items.map(item => (item as TicketMessage).clientId),
        );
        const arrived = ({
          ticketId,
          clientId,
          deliveryState,
        }: OutgoingMessage) =>
          ticketId === feed.ticketId &&
          (inThread.has(clientId) || deliveryState === 'sent');
        if (state.outbox.some(arrived)) {
          state.outbox = state.outbox.filter(message => !arrived(message));
        }
      }),
});

export const {
  draftEdited,
  draftSent,
  photoChanged,
  messageQueued,
  deliveryChanged,
  messageDiscarded,
  routerRequestChanged,
} = unsent.actions;
