import { openAuthSessionAsync } from 'expo-web-browser';

import { showSystemUi } from './systemUi';

export const browser = {
  /**
   * Shows `url` in the in-app browser. Resolves when the user is back in the app: the page
   * redirected to `returnUrl` (a zadza:// address), or the user closed it.
   */
  async openPage(url, returnUrl) {
    // Without an ephemeral session, iOS first asks whether the app may "sign in" with the site.
    await showSystemUi(() =>
      openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true }),
    );
  },
};
