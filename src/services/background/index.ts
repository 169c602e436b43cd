import { watch } from '../../store';
import { clockChanged } from '../../store/clock';
import { deviceChanged } from '../../store/device';
import { selectAllCurrent } from '../../store/selectors';
import { pendingLinkChanged } from '../../store/session';
import { standingFeeds } from '../feeds';
import type { Unsubscribe } from '../phone';
import type { Runtime } from '../runtime';
import { followPush } from './push';
import { followRouter } from './router';
import { copyChoicesUp, followSession } from './session';

const followPhone = ({ store, phone, connection }: Runtime): Unsubscribe[] => [
  phone.connectivity.watch(link => store.dispatch(deviceChanged({ link }))),
  phone.presence.watch(inForeground =>
    store.dispatch(deviceChanged({ inForeground })),
  ),
  phone.links.watch(url => store.dispatch(pendingLinkChanged(url))),
  watch(
    store,
    ({ device }) => `${device.link} ${device.inForeground}`,
    connection.check,
  ),
  connection.stop,
];

const noteWhenCurrent = ({
  store,
  connection,
  now,
}: Runtime): Unsubscribe[] => {
  const note = () => {
    if (selectAllCurrent(store.getState())) {
      store.dispatch(clockChanged({ syncedAt: now() }));
    }
  };
  return [watch(store, selectAllCurrent, note), connection.onAnswer(note)];
};

/** Loads Firebase and starts everything that runs behind the screens. */
export const goLive = async (runtime: Runtime): Promise<Unsubscribe> => {
  const { feeds, connection } = runtime;
  const running = [...followPhone(runtime), ...followPush(runtime)];
  const backend = await runtime.loadBackend();
  connection.check();
  running.push(
    ...Object.values(standingFeeds).map(feeds.follow),
    ...followSession(runtime, backend),
    ...copyChoicesUp(runtime, backend),
    ...followRouter(runtime),
    ...noteWhenCurrent(runtime),
    connection.onAnswer(feeds.retryFailed),
    () => feeds.connect(null),
  );
  feeds.connect(backend);
  return () => running.forEach(stop => stop());
};
