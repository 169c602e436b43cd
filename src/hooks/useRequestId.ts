import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { detailsOf } from '../services/failure';

/** Sends with a request id, which stays the same only while the reply is lost. */
export const useRequestId = () => {
  const unanswered = useRef<string | null>(null);
  return async <Reply>(
    send: (requestId: string) => Promise<Reply>,
  ): Promise<Reply> => {
    const requestId = unanswered.current ?? nanoid();
    unanswered.current = null;
    try {
      return await send(requestId);
    } catch (error) {
      unanswered.current =
        detailsOf(error).reason === 'network' ? requestId : null;
      throw error;
    }
  };
};
