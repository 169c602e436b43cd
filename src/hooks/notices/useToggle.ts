import { useState } from 'react';
import { SECOND } from '../../../domain/calendar';
import type { Customer, NotificationPrefs } from '../../../domain/records';
import { useRuntime } from '../useRuntime';

const SAVED_WITHIN = 2 * SECOND;

export const useToggle = (
  customer: Customer,
  toggle: keyof NotificationPrefs,
) => {
  const { loadBackend } = useRuntime();
  const [wanted, setWanted] = useState<{ on: boolean } | null>(null);
  const [trouble, setTrouble] = useState<'unsaved' | 'refused' | null>(null);

  const change = async (on: boolean) => {
    const choice = { on };
    setWanted(choice);
    setTrouble(null);
    // With no connection the write neither fails nor succeeds: it waits.
    const doubt = setTimeout(() => setTrouble('unsaved'), SAVED_WITHIN);
    const backend = await loadBackend();
    const [{ status }] = await Promise.allSettled([
      backend.saveToggle(customer.id, toggle, on),
    ]);
    clearTimeout(doubt);
    setTrouble(status === 'rejected' ? 'refused' : null);
    setWanted(latest => (latest === choice ? null : latest));
  };

  return {
    on: wanted?.on ?? customer.notificationPrefs[toggle] ?? false,
    trouble,
    change,
  };
};
