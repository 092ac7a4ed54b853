import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { PHONES, emulatePhone } from './phones';

const COLOR_SCHEMES = ['dark', 'light'];
// The safe-area library learns of new insets from a 50 ms CSS transition, and then renders again.
const LAYOUT_DELAY_MS = 250;

async function checkAccessibility(page, label) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(descriptions, `accessibility violations in ${label}`).toEqual([]);
}

async function captureVariant(page, label) {
  const { file, project } = test.info();
  const domain = path.basename(file, '.spec.js');
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', domain, `${label}.png`) });
  if (project.name === 'accessibility') await checkAccessibility(page, label);
}

/**
 * Saves the current screen as screenshots/<domain>/<name>-<width>-<scheme>.png for each of
 * `screens` in both color schemes, and leaves the page on the last one in light mode.
 */
export async function captureScreen(page, name, screens = [PHONES.small, PHONES.regular]) {
  for (const phone of screens) {
    await emulatePhone(page, phone);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await captureVariant(page, `${name}-${phone.viewport.width}-${colorScheme}`);
    }
  }
}

export async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
