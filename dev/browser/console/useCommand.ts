import { useState } from 'react';
import { signal } from '../../signal';
import { refreshOverview } from './useOverview';

/** What went wrong with the latest command. Null when another starts. */
export const failures = signal<string | null>();

/** Runs one command at a time, and stays busy until its result is on the page. */
export const useCommand = () => {
  const [busy, setBusy] = useState(false);
  const run = async (command: () => unknown): Promise<void> => {
    if (busy) {
      return;
    }
    setBusy(true);
    failures.emit(null);
    try {
      await command();
    } catch (error) {
      failures.emit((error as Error).message);
    }
    await refreshOverview();
    setBusy(false);
  };
  return { busy, run };
};
