import { useRef, useState } from 'react';
import { detailsOf, type FailureDetails } from '../services/failure';

export interface Task<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
  failure: FailureDetails | null;
  clearFailure(): void;
}

/** Something that a tap starts. It never runs twice at once, and keeps its failure. */
export const useTask = <Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Task<Args> => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<FailureDetails | null>(null);
  const run = async (...args: Args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work(...args);
    } catch (error) {
      setFailure(detailsOf(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return { run, busy, failure, clearFailure: () => setFailure(null) };
};
