import { AppRegistry } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { phone } from '../../src/native';
import { createBackend, createPhoneClients } from '../../src/native/firebase';
import { connectEmulators } from '../connectEmulators';
import { createLocalPush } from '../localPush';
import { testProvider } from '../testProvider';

/** @type {import('../../src/services/services').Services} */
const services = {
  provider: testProvider,
  phone,
  // With no vendor there is no tray, so every push arrives as a banner.
  push: createLocalPush({
    storage: phone.storage,
    isConnected: () => true,
    showInTray: () => false,
  }).service,
  loadBackend: async () =>
    createBackend(connectEmulators(createPhoneClients(testProvider.firebase))),
};

const KunangOnEmulators = () => <App services={services} />;

AppRegistry.registerComponent(name, () => KunangOnEmulators);
