import { getDevToolsSession } from './devTools';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

/** Gives `page` the screen size and the safe-area insets of one of PHONES. */
export async function emulatePhone(page, { viewport, insets }) {
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}
