import { browserLocalPersistence } from 'firebase/auth';
import type { Backend } from '../../src/services/backend';
import { createClients } from '../../src/services/firebase/clients';
import { createBackend } from '../../src/services/firebase/createBackend';
import { connectEmulators } from '../connectEmulators';
import { testProvider } from '../testProvider';
import { handset } from './handset';

const isCut = (): boolean => handset.state().network !== 'online';

/** As on WiFi with no internet: nothing fails, until the network changes. */
const hang = (): Promise<never> =>
  new Promise((_, reject) => {
    const stop = handset.onChange(() => {
      if (!isCut()) {
        stop();
        reject(new Error('The connection was reset'));
      }
    });
  });

/** The real backend on the emulators, behind the handset's network switch. */
export const createBrowserBackend = (): Backend => {
  const real = createBackend(
    connectEmulators(
      createClients(testProvider.firebase, browserLocalPersistence),
    ),
  );
  let wanted = true;
  const applyNetwork = () => real.setNetwork(wanted && !isCut());
  handset.onChange(applyNetwork);
  applyNetwork();
  return {
    ...real,
    call: (name, input) =>
      isCut()
        ? hang()
        : real.call(name, input).then(reply => (isCut() ? hang() : reply)),
    setNetwork: enabled => {
      wanted = enabled;
      return applyNetwork();
    },
  };
};
