const STABLE_FRAME_COUNT = 3;

/** Waits until the DOM is unchanged, with no CSS transition, for STABLE_FRAME_COUNT frames. */
export function waitForStableLayout(page) {
  return page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document, { attributes: true, childList: true, subtree: true });
    await document.fonts.ready;
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      // A background task runs after React's pending renders.
      await window.scheduler.postTask(() => {}, { priority: 'background' });
      // The safe-area library learns of new insets from a CSS transition.
      const isInTransition = document.getAnimations().some((each) => each.transitionProperty);
      frameCount = isInTransition ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Runs in the page. Returns the CSS rules that multiply each text size by up to `fontScale`. */
function buildFontScaleRules(fontScale) {
  // react-native-web ignores both props, so only React's tree has them.
  function getMaxFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const hasText = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());

  return [...document.body.querySelectorAll('*')].filter(hasText).map((element) => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textId = crypto.randomUUID();
    return `[data-text-id="${element.dataset.textId}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
}

/**
 * Runs `callback` with the text on screen scaled as by a phone's text size setting.
 * `adjustsFontSizeToFit` has no effect.
 */
export async function runWithFontScale(page, fontScale, callback) {
  // The server's pages have no preview controls.
  await page.evaluate((value) => window.previewControls?.setFontScale(value), fontScale);
  await waitForStableLayout(page);
  const rules = await page.evaluate(buildFontScaleRules, fontScale);
  await page.evaluate((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join('\n'));
  await callback();
  await page.evaluate(() => {
    document.adoptedStyleSheets = [];
    window.previewControls?.setFontScale(1);
  });
}
