import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { provider } from './src/config/provider';
import { phone } from './src/native';

/**
 * A provider adds its PushService here, as `push`.
 *
 * @type {import('./src/services/services').Services}
 */
const services = {
  provider,
  phone,
  loadBackend: async () => {
    const { createBackend, createPhoneClients } = await import(
      './src/native/firebase'
    );
    return createBackend(createPhoneClients(provider.firebase));
  },
};

const Kunang = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Kunang);
