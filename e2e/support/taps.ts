/** Counts the taps that the page receives, so that a helper's hidden click would count too. */
export async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}
