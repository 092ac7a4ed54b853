/** Counts the taps that the page receives until it reloads. Returns a function that reads the count. */
export async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}
