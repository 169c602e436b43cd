import { watch } from '../../store';
import { deviceChanged } from '../../store/device';
import { selectSignInId } from '../../store/selectors';
import { pendingLinkChanged } from '../../store/session';
import type { Unsubscribe } from '../phone';
import type { Runtime } from '../runtime';
import { errand } from './errand';

export const followPush = (runtime: Runtime): Unsubscribe[] => {
  const { store, phone, push, call } = runtime;
  if (!push) {
    return [];
  }
  const checkPermission = async () =>
    store.dispatch(
      deviceChanged({ permission: await phone.notificationPermission.check() }),
    );
  checkPermission();

  let registration: Unsubscribe[] = [];
  const stopRegistering = () => registration.forEach(stop => stop());
  return [
    stopRegistering,
    push.onToken(token => {
      stopRegistering();
      registration = errand(runtime, selectSignInId, async () => {
        await call('registerDevice', { token, platform: phone.platform });
        await push.register(token);
      });
    }),
    push.onOpen(({ link }) => store.dispatch(pendingLinkChanged(link))),
    // The subscriber may be coming back from the phone's settings.
    watch(store, state => state.device.inForeground, checkPermission),
  ];
};
