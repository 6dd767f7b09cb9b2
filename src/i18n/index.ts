// Hermes has no Intl.PluralRules, which i18next needs to select `_one` and `_other` keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from '@/i18n/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** The initialised instance, for code outside React. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "Cala d'Or".
  interpolation: { escapeValue: false },
});
