import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

/** One namespace per domain. A key that a domain lacks is read from 'common'. */
export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
