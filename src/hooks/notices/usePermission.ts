import { deviceChanged } from '../../store/device';
import { useAppSelector, useRuntime } from '../useRuntime';

export const usePermission = () => {
  const { store, phone, push } = useRuntime();
  return {
    hasPush: push !== undefined,
    permission: useAppSelector(state => state.device.permission),
    request: async () =>
      store.dispatch(
        deviceChanged({
          permission: await phone.notificationPermission.request(),
        }),
      ),
    openSettings: () => phone.links.openSettings(),
  };
};
