import {
  installationChanged,
  installationForgotten,
} from '../store/installation';
import type { ActionInput } from './backend';
import { Failure } from './failure';
import type { Runtime } from './runtime';

const SECRET_KEY = 'kunang.installationSecret';

export const sendInstallationRequest = async (
  { store, phone, call }: Runtime,
  form: Omit<ActionInput<'requestInstallation'>, 'requestId'>,
): Promise<void> => {
  const { installation, preferences } = store.getState();
  const { reference, secret } = await call('requestInstallation', {
    ...form,
    language: preferences.language,
    requestId: installation.requestId,
  });
  await phone.keychain.setItem(SECRET_KEY, secret);
  store.dispatch(
    installationChanged({ reference, draft: null, lastSeen: null }),
  );
};

export const refreshInstallation = async ({
  store,
  phone,
  call,
}: Runtime): Promise<void> => {
  const secret = await phone.keychain.getItem(SECRET_KEY);
  if (!secret) {
    throw new Failure({ reason: 'not-found' });
  }
  const lastSeen = await call('getInstallation', { secret });
  if (lastSeen.id === store.getState().installation.reference) {
    store.dispatch(installationChanged({ lastSeen }));
  }
};

export const forgetInstallation = ({
  store,
  phone,
}: Runtime): Promise<void> => {
  store.dispatch(installationForgotten());
  return phone.keychain.removeItem(SECRET_KEY);
};
