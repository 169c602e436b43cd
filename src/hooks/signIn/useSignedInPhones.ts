import { standingFeeds } from '../../services/feeds';
import { selectSignInId } from '../../store/selectors';
import { useSignOut } from '../useAccount';
import { useFeed } from '../useFeed';
import { useAppSelector, useRuntime } from '../useRuntime';
import { useTask } from '../useTask';

export const useSignedInPhones = () => {
  const { call } = useRuntime();
  const { signOut } = useSignOut();
  const ownId = useAppSelector(selectSignInId);
  const { items, ...source } = useFeed(standingFeeds.signIns);
  const others = items
    .filter(({ id }) => id !== ownId)
    .sort((a, b) => Date.parse(b.lastSeenAt) - Date.parse(a.lastSeenAt));
  return {
    source,
    ownId,
    signIns: [...items.filter(({ id }) => id === ownId), ...others],
    end: useTask(async (signInId: string) =>
      signInId === ownId ? signOut() : call('endSignIn', { signInId }),
    ),
  };
};
