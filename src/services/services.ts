import type { ProviderConfig } from '../config/provider';
import type { Backend } from './backend';
import type { Phone } from './phone';
import type { PushService } from './pushService';

/** What an entry point hands to the app. */
export interface Services {
  provider: ProviderConfig;
  phone: Phone;
  /** Without one the app asks for no permission and promises no push. */
  push?: PushService;
  loadBackend(): Promise<Backend>;
}
