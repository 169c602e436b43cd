export interface ProviderConfig {
  /** From the web app's settings in the Firebase console. */
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Contact us shows the ones that are filled in. Numbers are E.164. */
  support: {
    whatsapp: string;
    phone: string;
    email: string;
    address: string;
    hours: { id: string; en: string };
  };
}

/** The provider's own settings. Until they are filled in, the app says so. */
export const provider: ProviderConfig = {
  firebase: { apiKey: '', projectId: '', appId: '' },
  support: {
    whatsapp: '',
    phone: '',
    email: '',
    address: '',
    hours: { id: '', en: '' },
  },
};

export const isConfigured = ({ firebase, support }: ProviderConfig): boolean =>
  Object.values(firebase).every(Boolean) &&
  Boolean(support.whatsapp || support.phone);
