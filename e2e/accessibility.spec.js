import { checkAccessibility, expect, test, waitForStableLayout } from './support';
import { openScanner } from './support/attendant';

const TAB_TEXTS = {
  Passes: 'Your passes',
  Buy: /^Total/,
  Stations: 'Directions',
  Activity: 'Bought Diesel',
  Profile: 'Payment methods',
};

async function checkWhenVisible(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await waitForStableLayout(page);
  await checkAccessibility(page, `the screen that shows ${text}`);
}

test('Welcome has no accessibility violation', async ({ openApp }) => {
  await checkWhenVisible(await openApp(), 'Send code');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} tabs have no accessibility violation`, async ({ openSignedInApp }) => {
    const { page } = await openSignedInApp({ passes: [{ grade: 'diesel', litres: 20 }] });
    await page.emulateMedia({ colorScheme });

    for (const [name, text] of Object.entries(TAB_TEXTS)) {
      await page.getByRole('tab', { name }).click();
      await checkWhenVisible(page, text);
    }
  });
}

test('the scanner has no accessibility violation', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);

  await checkWhenVisible(page, 'Type the code');
});
