import { useEffect, useState } from 'react';
import { createRuntime, type Runtime } from '../services/runtime';
import type { Services } from '../services/services';
import { recordsDropped } from '../store/records';
import { afterNextFrame } from '../utils/afterNextFrame';
import { useRuntime } from './useRuntime';

/** Null until what the phone has saved is read. */
export const useLaunch = (services: Services): Runtime | null => {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  // Reading starts with the first render, not a frame later in an effect.
  const [reading] = useState(() => createRuntime(services));
  useEffect(() => {
    reading.then(setRuntime);
  }, [reading]);
  return runtime;
};

/** A frame after the screens are ready, loads Firebase. */
export const useGoLive = (ready: boolean): void => {
  const runtime = useRuntime();
  useEffect(() => {
    if (!ready) {
      return;
    }
    const running = afterNextFrame().then(async () => {
      const { goLive } = await import('../services/background');
      return goLive(runtime);
    });
    return () => {
      running.then(stop => stop());
    };
  }, [runtime, ready]);
};

/** A record may be what broke the screen, and records can be fetched again. */
export const useDropRecords = (): (() => void) => {
  const { store, feeds, loadBackend } = useRuntime();
  return () => {
    store.dispatch(recordsDropped());
    loadBackend().then(feeds.connect);
  };
};
