import { clickButton, expect, redeemPass, test, waitForSms } from './support';
import { DESKTOP, getFact, runOperation, signInOperator } from './support/backOffice';

test.use({ viewport: DESKTOP.viewport });

const ANSWER = 'The pump recorded 8 L, so we put 10 L back on your pass.';

async function reportWrongLitres(app) {
  await app.getByRole('tab', { name: 'Activity' }).click();
  await app.getByRole('button', { name: /Service Station/ }).click();
  await clickButton(app, 'Report a problem');
  await app.getByRole('radio', { name: 'The litres are wrong' }).click();
  await app.getByLabel('Tell us what happened').fill('The pump showed 8 L, not 18 L.');
  await clickButton(app, 'Send report');
}

test('a disputed fill goes from the report to its correction and answer', async ({
  page: backOffice,
  openSignedInApp,
}) => {
  const { page: app, ...owner } = await openSignedInApp({
    passes: [{ grade: 'diesel', litres: 20 }],
  });
  await redeemPass(owner, 0, '18');

  await reportWrongLitres(app);
  await expect(app.getByRole('heading', { name: 'Received' })).toBeVisible();

  await signInOperator(backOffice, 'support');
  await backOffice.getByRole('link', { name: 'Unanswered cases' }).click();
  const row = backOffice.locator('tr', { has: backOffice.locator(`[href*="${owner.user.id}"]`) });
  await row.getByRole('link', { name: 'Wrong litres' }).click();
  await expect(getFact(backOffice, 'Report')).toHaveText('The pump showed 8 L, not 18 L.');
  await runOperation(backOffice, 'Assign case');
  await expect(app.getByRole('heading', { name: "We're looking into it" })).toBeVisible();

  await getFact(backOffice, 'About').getByRole('link').click();
  await runOperation(backOffice, 'Correct litres', { Litres: '8', Reason: 'The pump’s record' });
  await backOffice.getByRole('link', { name: 'Wrong litres' }).click();
  await runOperation(backOffice, 'Send answer', { Answer: ANSWER });

  await expect(app.getByText(ANSWER)).toBeVisible();
  expect(await waitForSms(owner.user.phone, /about your report/)).toContain(ANSWER);
  await app.getByRole('button', { name: 'See the receipt' }).click();
  await expect(app.getByText('12 L', { exact: true }).filter({ visible: true })).toBeVisible();
});
