import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type {
  ActionInput,
  ActionName,
  ActionOutput,
} from '../services/backend';
import { detailsOf, type FailureDetails } from '../services/failure';
import { sourceState, type Source } from './source';
import { useOnline, useRuntime } from './useRuntime';

interface Answer<Data> {
  data?: Data;
  failure?: FailureDetails;
}

/** Asks the server when the screen is shown, and again on coming back online. */
export const useQuery = <Name extends ActionName>(
  name: Name,
  input: ActionInput<Name>,
): Source & { data?: ActionOutput<Name> } => {
  const { call, connection } = useRuntime();
  const online = useOnline();
  const focused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const [{ data, failure }, setAnswer] = useState<Answer<ActionOutput<Name>>>(
    {},
  );
  const inputJson = JSON.stringify(input);

  useEffect(() => {
    let current = true;
    if (online && focused) {
      call(name, JSON.parse(inputJson)).then(
        reply => current && setAnswer({ data: reply }),
        error =>
          current &&
          setAnswer(last => ({ ...last, failure: detailsOf(error) })),
      );
    }
    return () => {
      current = false;
    };
  }, [call, name, inputJson, online, focused, attempt]);

  return {
    data,
    failure,
    state: sourceState(data !== undefined, online, failure !== undefined),
    retry: () => {
      connection.check();
      setAnswer({});
      setAttempt(attempt + 1);
    },
  };
};
