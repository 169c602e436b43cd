import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../domain/records';
import { settings } from '../../domain/settings';
import en from './translations/en';
import id from './translations/id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof id };
  }
}

export const createI18n = (language: Language): i18n => {
  const instance = createInstance({
    resources: { id: { translation: id }, en: { translation: en } },
    lng: language,
    fallbackLng: 'id',
    initAsync: false,
    // React Native draws text and never markup.
    interpolation: {
      escapeValue: false,
      defaultVariables: { brand: settings.brand },
    },
  });
  instance.init();
  return instance;
};
