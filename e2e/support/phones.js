export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

// An override lasts only as long as the DevTools session that set it.
const devToolsSessions = new WeakMap();

/** Gives `page` the screen size and the safe-area insets of one of PHONES. */
export async function emulatePhone(page, { viewport, insets }) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}
