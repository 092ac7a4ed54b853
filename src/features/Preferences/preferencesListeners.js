import { i18n } from '../../locales/i18n';
import { appStarted } from '../../state/lifecycleActions';
import { selectLanguage } from './preferencesSlice';

export const preferencesListeners = [
  {
    predicate: (action, state, previousState) =>
      appStarted.match(action) || selectLanguage(state) !== selectLanguage(previousState),
    effect: (_action, { getState }) => i18n.changeLanguage(selectLanguage(getState())),
  },
];
