import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { nd } from './nd';
import { sn } from './sn';

/** One namespace per domain. A key that a domain lacks is read from 'common'. */
export const NAMESPACES = Object.keys(en);

/** Adds a word joiner after each prefix's hyphen ('i-SMS', 'ku-12'), so that no line ends there. */
function joinPrefixes(resources) {
  return JSON.parse(JSON.stringify(resources).replace(/([a-z])-(?=[\w{])/gi, '$1-\u2060'));
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. Without it i18next selects `_one` for 1 and `_other` otherwise,
// which is the rule of all three languages, so there is no polyfill.
i18n.use(initReactI18next).init({
  resources: { en, sn: joinPrefixes(sn), nd: joinPrefixes(nd) },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
