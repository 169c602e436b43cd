import type { ProviderConfig } from '../src/config/provider';
import { PROJECT_ID } from './addresses';

/** The emulators accept any key. */
export const testProvider: ProviderConfig = {
  firebase: { apiKey: 'emulator', projectId: PROJECT_ID, appId: 'emulator' },
  support: {
    whatsapp: '+6280000000000',
    phone: '+622100000000',
    email: 'bantuan@kunang.example',
    address: 'Jl. Contoh No. 1, Bandung',
    hours: {
      id: 'Setiap hari, 07.00–22.00 WIB',
      en: 'Every day, 07:00–22:00 WIB',
    },
  },
};
