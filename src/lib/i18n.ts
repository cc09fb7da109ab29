import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getLocales()[0].languageCode ?? 'en',
  fallbackLng: 'en',
  // React draws values as text already. Nor may a device's name be taken for a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
