import { Dimensions } from 'react-native';

import { i18n } from '../src/locales/i18n';
import { navigationRef } from '../src/navigation/navigationRef';

/** Creates the controls with which a screenshot test or a benchmark varies the current screen. */
export function createPreviewControls() {
  let fontScale = 1;
  // A browser's `fontScale` is always 1. This listener precedes those of the app's components.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  return {
    navigate: navigationRef.navigate,
    setFontScale(value) {
      fontScale = value;
      window.visualViewport.dispatchEvent(new Event('resize'));
    },
    async setLanguage(language) {
      await i18n.changeLanguage(language);
    },
  };
}
