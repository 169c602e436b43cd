import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import type { Services } from '../../src/services/services';
import { layout } from '../../src/theme/metrics';
import { createLocalPush, type ArrivedPush } from '../localPush';
import { testProvider } from '../testProvider';
import { browserPhone } from './browserPhone';
import { handset } from './handset';
import LockScreen from './LockScreen';

const trayWithout = ({ key }: ArrivedPush) =>
  handset.state().tray.filter(push => push.key !== key);

const localPush = createLocalPush({
  storage: browserPhone.storage,
  isConnected: () => handset.state().network === 'online',
  showInTray: push => {
    const { app, notifications } = handset.state();
    if (app !== 'foreground' && notifications !== 'denied') {
      handset.set({ tray: [push, ...trayWithout(push)] });
    }
    return app !== 'foreground';
  },
});

const services: Services = {
  provider: testProvider,
  phone: browserPhone,
  push: localPush.service,
  loadBackend: async () => (await import('./backend')).createBrowserBackend(),
};

const open = (push?: ArrivedPush) => {
  handset.set({ app: 'foreground', ...(push && { tray: trayWithout(push) }) });
  if (push) {
    localPush.tap(push);
  }
};

const Handset = () => {
  const { app, tray } = useSyncExternalStore(handset.onChange, handset.state);
  return (
    <View style={layout.fill}>
      <View aria-hidden={app !== 'foreground'} style={layout.fill}>
        {app !== 'closed' && <App services={services} />}
      </View>
      {app !== 'foreground' && (
        <LockScreen app={app} tray={tray} onOpen={open} />
      )}
    </View>
  );
};

enableScreens();
createRoot(document.getElementById('root')!).render(<Handset />);
