import {
  API_URL,
  callApi,
  captureScreen,
  clickButton,
  createAccount,
  captureWhenVisible,
  DEMO_MOTORIST_PHONE,
  editResponses,
  expect,
  PASS_LIST_URL,
  redeemPass,
  goOffline,
  test,
} from '../support';
import { payByWallet, WALLETS } from '../support/payments';

const OWNER = {
  displayName: 'Tariro Moyo',
  credit: '4.80',
  passes: [
    { grade: 'blend', litres: 20 },
    { grade: 'diesel', litres: 60 },
    { grade: 'unleaded', litres: 20 },
  ],
};
const DEBTS = [{ grade: 'diesel', litres: '7.5' }];

function editPasses(page, changes) {
  return editResponses(page, PASS_LIST_URL, (body) => ({
    ...body,
    results: body.results.map((pass) => ({ ...pass, ...changes })),
  }));
}

test('passes and their codes', async ({ openApp }) => {
  const account = await createAccount(OWNER);
  await redeemPass(account, 1, '14.5');
  await redeemPass(account, 2, '8');
  const page = await openApp({ account });
  await captureWhenVisible(page, 'Your passes', 'passes-three-grades');

  await clickButton(page, 'Fill up');
  await captureWhenVisible(page, /Offline ready/, 'code');
  await clickButton(page, 'Use another pass');
  await captureScreen(page, 'code-choose-pass');

  await page.goto('/');
  await clickButton(page, /Unleaded pass/);
  await captureWhenVisible(page, '−8 L', 'detail');

  await page.goto('/');
  await clickButton(page, /Blend pass/);
  await clickButton(page, 'Pass options');
  await captureScreen(page, 'detail-menu');
  await clickButton(page, /Label this pass/);
  await captureScreen(page, 'detail-label');
  await clickButton(page, 'Close');
  await clickButton(page, 'Pass options');
  await clickButton(page, /Get a new code/);
  await captureScreen(page, 'detail-replace-code');
  await clickButton(page, 'Replace code');
  await captureWhenVisible(page, 'Your pass has a new code', 'detail-code-replaced');

  await goOffline(page);
  await page.goto('/');
  await captureWhenVisible(page, "You're offline", 'passes-offline');
  await clickButton(page, /Diesel pass/);
  await captureWhenVisible(page, /Offline ready/, 'detail-offline');
});

test('the demo motorist', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ phone: DEMO_MOTORIST_PHONE });
  await captureWhenVisible(page, /Buying ahead/, 'passes');

  await clickButton(page, /Diesel pass/);
  await page.getByText('Merged from other passes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-history');
});

test('several passes of a grade', async ({ openSignedInApp }) => {
  const passes = [5, 13].map((litres) => ({ grade: 'diesel', litres }));
  const { page } = await openSignedInApp({ displayName: 'Tariro Moyo', passes });
  await captureWhenVisible(page, 'Your passes', 'passes-one-grade');

  await clickButton(page, 'Fill up');
  await captureWhenVisible(page, /Offline ready/, 'code-merge-offer');
});

test('a merge offer after a purchase, and its lost response', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: [OWNER.passes[2]] });
  await page.getByRole('tab', { name: 'Buy' }).click();
  await payByWallet(page, 'EcoCash', WALLETS.approves);
  await captureWhenVisible(page, /on 2 passes/, 'purchase-merge-offer');

  await page.route(`${API_URL}/passes/merge`, (route) => route.abort());
  await clickButton(page, 'Merge');
  await clickButton(page, 'Done');
  await captureWhenVisible(page, /Merging your passes/, 'passes-unanswered');

  await page.unroute(`${API_URL}/passes/merge`);
  await page.goto('/');
  await captureWhenVisible(page, /It went through/, 'passes-late-answer');
});

test('limits of a split', async ({ openApp }) => {
  const account = await createAccount(OWNER);
  await redeemPass(account, 0, '18.5');
  await redeemPass(account, 2, '16.5');
  const page = await openApp({ account });
  await clickButton(page, /Blend pass/);
  await clickButton(page, 'Split');
  await captureWhenVisible(page, 'See your passes', 'split-too-small');

  await page.goto('/');
  await clickButton(page, /Unleaded pass/);
  await clickButton(page, 'Split');
  await clickButton(page, 'Add a portion');
  await page.getByLabel('Litres for pass 1').fill('0.5');
  await page.getByLabel('Litres for pass 2').fill('two');
  await captureScreen(page, 'split-field-errors');

  await clickButton(page, 'Split evenly');
  await page.getByLabel('Litres for pass 1').fill('3');
  await captureScreen(page, 'split-over');
});

test('refusal of a merge', async ({ openSignedInApp }) => {
  const passes = [5, 13].map((litres) => ({ grade: 'diesel', litres }));
  const { page } = await openSignedInApp({ passes });
  await page.route(`${API_URL}/passes/merge`, (route) =>
    route.fulfill({ status: 409, json: { code: 'merge_source_unusable' } }),
  );
  await clickButton(page, 'Merge');
  await captureWhenVisible(page, '0 selected', 'merge-none-selected');

  await page.getByRole('checkbox').first().click();
  await clickButton(page, 'Select all');
  await clickButton(page, 'Confirm');
  await captureWhenVisible(page, 'none was merged', 'merge-refused');

  await editResponses(page, `${API_URL}/me`, (user) => ({ ...user, debts: DEBTS }));
  await page.goto('/');
  await clickButton(page, 'Merge');
  await captureWhenVisible(page, /to settle it/, 'merge-debt');
});

test('only driver passes', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ displayName: 'Rudo Marufu' });
  const balances = [{ grade: 'diesel', litres: '72.5' }];
  await editResponses(page, `${API_URL}/fleet`, (fleet) => ({
    ...fleet,
    recipientCount: 4,
    driverCount: 3,
    leftLitres: '72.5',
    balances,
  }));
  await page.goto('/');
  await captureWhenVisible(page, /with others/, 'passes-only-shared');
});

test('no passes', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await captureWhenVisible(page, 'No passes yet', 'passes-empty');
  await clickButton(page, 'Past passes');
  await captureWhenVisible(page, 'No past passes', 'past-empty');

  await goOffline(page);
  await page.goto('/');
  await captureWhenVisible(page, "You're offline", 'passes-empty-offline');
  await clickButton(page, 'Past passes');
  await captureWhenVisible(page, /Check your data/, 'past-offline');
});

test('closed passes', async ({ openApp }) => {
  const account = await createAccount(OWNER);
  await redeemPass(account, 2, '20');
  await callApi('POST', `/passes/${account.passIds[1]}/split`, {
    ...account,
    body: { portions: ['30', '30'] },
  });
  const page = await openApp({ account });

  await clickButton(page, 'Past passes');
  await captureWhenVisible(page, 'Used up', 'past');
  await clickButton(page, /Used up/);
  await captureWhenVisible(page, '−20 L', 'detail-used-up');

  await editPasses(page, { status: 'pending_transfer' });
  await page.goto('/');
  await clickButton(page, /Blend pass.*Waiting/);
  await captureWhenVisible(page, 'View transfer', 'detail-pending-transfer');
});

test('limited offline use', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await editPasses(page, { offlineValidUntil: '2020-01-01T00:00:00Z' });
  // Opening the pass would renew its token.
  await page.route(/\/passes\/[0-9a-f-]{36}$/, () => {});
  await page.goto('/');
  await clickButton(page, 'Fill up');
  await captureWhenVisible(page, 'Offline use has run out', 'code-token-expired');

  await editResponses(page, `${API_URL}/me`, (user) => ({ ...user, debts: DEBTS }));
  await page.goto('/');
  await captureWhenVisible(page, /You owe/, 'passes-debt');
  await clickButton(page, 'Why?');
  await captureScreen(page, 'passes-debt-explanation');
});

test('loading and failure', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await expect(page.getByText('No passes yet')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('cache.getCurrentPasses'));

  await page.route(PASS_LIST_URL, () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'passes-loading');
  await captureWhenVisible(page, /taking longer/, 'passes-slow');

  await page.route(PASS_LIST_URL, (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
  await clickButton(page, 'Retry');
  await captureWhenVisible(page, "That didn't load", 'passes-error');
});

test('long names and large values', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({
    displayName: 'Nokuthula-Tinotendaishe Mukwazhe-Sibanda',
    credit: '12480.50',
    passes: Array.from({ length: 100 }, () => ({ grade: 'unleaded', litres: 1000 })),
  });

  await captureWhenVisible(page, '100,000 L', 'passes-large-values');
  await clickButton(page, 'Fill up');
  await captureWhenVisible(page, /Offline ready/, 'code-large-values');

  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureWhenVisible(page, /Mukwazhe-Sibanda/, 'profile-long-name');
});
