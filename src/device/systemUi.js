// Opening a URL, or Android's share sheet, resolves before the app goes to the background.
const BACKGROUND_DELAY_MS = 3000;

let pendingCount = 0;
let lastCallTime = -Infinity;

/** Runs `openUi`, a call that can send the app to the background while the user is still at work. */
export async function showSystemUi(openUi) {
  pendingCount += 1;
  lastCallTime = Date.now();
  try {
    return await openUi();
  } finally {
    pendingCount -= 1;
  }
}

export const systemUi = {
  /** True while a prompt, picker, share sheet or page that the app opened is showing. */
  isOpen: () => pendingCount > 0 || Date.now() - lastCallTime < BACKGROUND_DELAY_MS,
};
