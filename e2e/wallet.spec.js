import {
  clickButton,
  createAccount,
  DEMO_MOTORIST_PHONE,
  expect,
  redeemPass,
  test,
} from './support';
import { startCountingTaps } from './support/taps';

test('with 3 L and 13 L, one tap on the code screen merges them', async ({ openApp }) => {
  const passes = [5, 13].map((litres) => ({ grade: 'diesel', litres }));
  const account = await createAccount({ passes });
  await redeemPass(account, 0, '2');
  const page = await openApp({ account });
  await clickButton(page, 'Fill up');
  await expect(page.getByText(/16\sL on 2 passes. As one, it expires on/)).toBeVisible();
  const readTapCount = await startCountingTaps(page);

  await clickButton(page, 'Merge');

  await expect(page.getByText(/^16\sL left/)).toBeVisible();
  expect(await readTapCount()).toBe(1);
});

test("a fill keeps its pass's label after the pass is relabelled", async ({ openSignedInApp }) => {
  const { page, ...owner } = await openSignedInApp({ passes: [{ grade: 'diesel', litres: 20 }] });
  async function setLabel(label) {
    await clickButton(page, 'Pass options');
    await clickButton(page, /Label this pass/);
    await page.getByRole('textbox', { name: 'Label' }).fill(label);
    await clickButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await clickButton(page, /Diesel pass/);
  await setLabel('Hilux');
  await redeemPass(owner, 0, '8');

  await setLabel('Ranger');
  await clickButton(page, /Avondale/);

  await expect(page.getByText('Pass', { exact: true }).locator('..')).toContainText('Hilux');
});

test("the running saving opens the demo motorist's chart", async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ phone: DEMO_MOTORIST_PHONE });

  await clickButton(page, /Buying ahead has saved you \$\d+/);

  await expect(page.getByRole('radio', { name: /\$[1-9]/ }).first()).toBeVisible();
});

test('a merge whose response was lost is reported after a restart', async ({ openSignedInApp }) => {
  const passes = [10, 15].map((litres) => ({ grade: 'diesel', litres }));
  const { page } = await openSignedInApp({ passes });
  await page.route('**/passes/merge', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await clickButton(page, 'Fill up');
  await expect(page.getByText(/on 2 passes/)).toBeVisible();
  await clickButton(page, 'Merge');
  await expect.poll(() => page.getByText(/may have gone through/).count()).toBeGreaterThan(0);
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.goto('/');

  await expect(page.getByText('Merging your passes: It went through.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Diesel pass/ })).toHaveCount(1);
});
