import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ticketForm } from '../../../domain/actions/inputs';
import { limits } from '../../../domain/limits';
import type { TicketCategory } from '../../../domain/records';
import { detailsOf } from '../../services/failure';
import { draftEdited, draftSent, photoChanged } from '../../store/unsent';
import { useRuntime } from '../useRuntime';
import { useTask } from '../useTask';
import { useDraft } from './useDraft';
import { useOpenTickets } from './useTickets';

const DRAFT_KEY = 'new';

/** Opens New ticket filled in. A draft that has text keeps it. */
export const useStartTicket = (): ((
  category: TicketCategory,
  text: string,
) => void) => {
  const { store } = useRuntime();
  const navigation = useNavigation();
  return (category, text) => {
    if (!store.getState().unsent.drafts[DRAFT_KEY]?.text.trim()) {
      store.dispatch(draftEdited(DRAFT_KEY, { category, text }));
    }
    navigation.navigate('NewTicket', undefined, { pop: true });
  };
};

export const useNewTicket = () => {
  const { store, call } = useRuntime();
  const navigation = useNavigation();
  const draft = useDraft(DRAFT_KEY, limits.photosPerTicket);
  const [submitted, setSubmitted] = useState(false);
  const form = ticketForm.safeParse({
    category: draft.category,
    description: draft.text,
  });

  const submit = useTask(async () => {
    setSubmitted(!form.success);
    if (!form.success) {
      return;
    }
    try {
      const { ticketId } = await call('createTicket', {
        ...form.data,
        photos: draft.photoUrls,
        requestId: draft.requestId,
      });
      if (navigation.isFocused()) {
        navigation.navigate('Tabs', { screen: 'Help' }, { pop: true });
        navigation.navigate('TicketDetail', { ticketId });
      }
      store.dispatch(draftSent(DRAFT_KEY));
    } catch (error) {
      const { field } = detailsOf(error);
      draft.photos
        .filter((_, index) => field === `photos.${index}`)
        .forEach(({ id }) =>
          store.dispatch(photoChanged({ id, state: 'gone' })),
        );
      throw error;
    }
  });

  return {
    draft,
    submit,
    problems: (submitted && form.error?.flatten().fieldErrors) || {},
    alreadyOpen: useOpenTickets().items.find(
      ticket => ticket.category === draft.category,
    ),
  };
};
