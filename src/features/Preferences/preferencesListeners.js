import { i18n } from '../../locales/i18n';
import { appStarted } from '../../state/lifecycleActions';
import { languageChanged, selectLanguage } from './preferencesSlice';

export const preferencesListeners = [
  {
    predicate: (action) => appStarted.match(action) || languageChanged.match(action),
    effect: (_action, { getState }) => i18n.changeLanguage(selectLanguage(getState())),
  },
];
