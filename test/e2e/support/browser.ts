import { PAGE_URL } from '../../../dev/addresses';
import { findChromium } from '../../../dev/tooling/prerequisites';

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    // No name resolves, so nothing can leave loopback.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

export const phoneOptions = {
  baseURL: PAGE_URL,
  viewport: { width: 390, height: 844 },
  timezoneId: 'Asia/Jakarta',
  permissions: ['clipboard-read', 'clipboard-write'],
};
