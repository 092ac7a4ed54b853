import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { nd } from './nd';
import { sn } from './sn';

/** One namespace per domain. A key that a domain lacks is read from 'common'. */
export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. Without it i18next selects `_one` for 1 and `_other` otherwise,
// which is the rule of all three languages, so there is no polyfill.
i18n.use(initReactI18next).init({
  resources: { en, sn, nd },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
