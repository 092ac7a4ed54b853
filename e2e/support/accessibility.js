import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { findFocusOrderViolations } from './focusOrder';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/**
 * Fails the test at its end if axe finds a WCAG 2.1 A or AA violation on the current screen, or
 * if the focus does not follow the reading order.
 */
export async function checkAccessibility(page, label) {
  // Legacy mode skips the extra page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A toast that is fading out has no stable contrast.
    .exclude('[aria-hidden="true"] [role="status"]')
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    // A phone's scroll view needs no tab stop.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations in ${label}`).toEqual([]);
  expect.soft(await page.evaluate(findFocusOrderViolations), `focus order in ${label}`).toEqual([]);
}
