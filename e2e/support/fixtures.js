import { test as baseTest, expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';
import { PHONES, emulatePhone } from './phones';
import { createAccount } from './server';

/** Returns the browser storage of a phone on which `account` has signed in. */
function createStorageState({ token, user }) {
  const session = {
    name: 'secureStore.session',
    value: JSON.stringify({ token, userId: user.id }),
  };
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage: [session] }] };
}

/**
 * Runs in the page. Chromium drops a media query's `change` event if `matches` is read before the
 * next frame, as `useColorScheme` does on each render. This reads it from a separate object.
 */
function preserveMediaQueryEvents() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** A polled route's handler can still be running, and would fail once its response is disposed. */
async function closeContext(context) {
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  await context.close();
}

export const test = baseTest.extend({
  /**
   * `openApp({account, path, setUpDevice})` starts the app on a new phone and returns its page.
   * `setUpDevice(device)` runs in the page before each start, so it cannot use outer variables.
   * An uncaught error on any phone fails the test.
   */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provideFixture(async ({ account, path = '/', setUpDevice } = {}) => {
      const context = await browser.newContext({
        storageState: account && createStorageState(account),
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      await context.addInitScript(
        `window.previewOptions = { apiUrl: '${API_URL}', setUpDevice: ${setUpDevice} };`,
      );
      await context.addInitScript(preserveMediaQueryEvents);
      const page = await context.newPage();
      await emulatePhone(page, PHONES.regular);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(closeContext));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** Takes the options of `createAccount` and `openApp`; returns `{page, token, user, passIds}`. */
  openSignedInApp: async ({ openApp }, provideFixture) => {
    await provideFixture(async ({ path, setUpDevice, ...attributes } = {}) => {
      const account = await createAccount(attributes);
      return { ...account, page: await openApp({ account, path, setUpDevice }) };
    });
  },
});
