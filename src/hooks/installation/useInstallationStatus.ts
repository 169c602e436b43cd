import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain/calendar';
import { detailsOf, type FailureDetails } from '../../services/failure';
import {
  forgetInstallation,
  refreshInstallation,
} from '../../services/installationRequest';
import { sourceState, type Source } from '../source';
import { useAppSelector, useAwake, useOnline, useRuntime } from '../useRuntime';

const REFRESH_EVERY = 10 * SECOND;

export const useInstallationReference = (): string | null =>
  useAppSelector(state => state.installation.reference);

/** With no account there is no listener, so the screen asks while it is open. */
export const useInstallationStatus = () => {
  const runtime = useRuntime();
  const awake = useAwake();
  const request = useAppSelector(state => state.installation.lastSeen);
  const [failure, setFailure] = useState<FailureDetails | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const refresh = () =>
      refreshInstallation(runtime).then(
        () => setFailure(null),
        error => setFailure(detailsOf(error)),
      );
    if (awake) {
      refresh();
      const timer = setInterval(refresh, REFRESH_EVERY);
      return () => clearInterval(timer);
    }
  }, [runtime, awake, attempt]);

  const source: Source = {
    state: sourceState(request !== null, useOnline(), failure !== null),
    failure,
    retry: () => {
      runtime.connection.check();
      setAttempt(attempt + 1);
    },
  };
  return { request, source, forget: () => forgetInstallation(runtime) };
};
