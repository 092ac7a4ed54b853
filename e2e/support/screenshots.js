import path from 'node:path';

import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { checkAccessibility } from './accessibility';
import { PREVIEW_URL } from './environment';
import { PHONES, emulatePhone } from './phones';
import { runWithFontScale, waitForStableLayout } from './rendering';

const COLOR_SCHEMES = ['dark', 'light'];
const TRANSLATED_LANGUAGES = ['sn', 'nd'];
const LARGE_FONT_SCALE = 2;

/** The screen on which to capture the HTML of a PDF. */
export const A4_PAGE = { viewport: { width: 595, height: 842 }, insets: {} };

async function saveScreenshot(page, label) {
  const domain = path.basename(test.info().file, '.spec.js');
  await waitForStableLayout(page);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', domain, `${label}.png`) });
}

async function saveTranslations(page, name) {
  const setLanguage = (language) =>
    page.evaluate((code) => window.previewControls.setLanguage(code), language);

  for (const language of TRANSLATED_LANGUAGES) {
    await setLanguage(language);
    await saveScreenshot(page, `${name}-${language}`);
  }
  await setLanguage('en');
}

/**
 * Saves the current screen as screenshots/<domain>/<name>-<width>-<scheme>.png for each of
 * `screens` in both color schemes, and as <name>-large-text.png for the last one, on which it
 * leaves the page in light mode. On the small phone it also saves the app's translations as
 * <name>-<language>.png. The accessibility project also runs its checks on the last screen.
 */
export async function captureScreen(page, name, screens = [PHONES.small, PHONES.regular]) {
  const isAccessibilityProject = test.info().project.name === 'accessibility';
  const isApp = page.url().startsWith(PREVIEW_URL);
  for (const phone of screens) {
    await emulatePhone(page, phone);
    for (const colorScheme of COLOR_SCHEMES) {
      const label = `${name}-${phone.viewport.width}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, label);
      if (isAccessibilityProject && phone === screens.at(-1)) await checkAccessibility(page, label);
    }
    if (isApp && phone === PHONES.small) await saveTranslations(page, name);
  }
  await runWithFontScale(page, LARGE_FONT_SCALE, () => saveScreenshot(page, `${name}-large-text`));
}

export async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
