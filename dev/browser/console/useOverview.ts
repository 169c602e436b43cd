import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain/calendar';
import { devApi } from '../../devApi';
import type { Overview } from '../../functions/overview';

let readAgain = async (): Promise<void> => {};

/** Resolves once the console shows what the server holds now. */
export const refreshOverview = (): Promise<void> => readAgain();

export const useOverview = (customerId: string | undefined) => {
  const [overview, setOverview] = useState<Overview>();
  const [answering, setAnswering] = useState(true);

  useEffect(() => {
    const query = new URLSearchParams(customerId && { customerId });
    let timer: number | undefined;
    let round = 0;
    const stop = () => {
      clearTimeout(timer);
      return (round += 1);
    };
    const read = async () => {
      const ownRound = stop();
      const reply = await devApi<Overview>(`/console/overview?${query}`).catch(
        () => undefined,
      );
      if (ownRound === round) {
        setAnswering(reply !== undefined);
        setOverview(shown => reply ?? shown);
        timer = document.hidden ? undefined : window.setTimeout(read, SECOND);
      }
    };
    readAgain = read;
    read();
    document.addEventListener('visibilitychange', read);
    return () => {
      stop();
      document.removeEventListener('visibilitychange', read);
    };
  }, [customerId]);

  return { overview, answering };
};
