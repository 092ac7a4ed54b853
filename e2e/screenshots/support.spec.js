import {
  API_URL,
  callApi,
  captureWhenVisible,
  clickButton,
  editResponses,
  goOffline,
  redeemPass,
  test,
} from '../support';

const OWNER = { passes: [{ grade: 'diesel', litres: 20 }] };
const ANSWER = 'The pump recorded 8 L, so we put 10 L back on your pass. We are sorry.';

const clickRow = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('a report', async ({ openSignedInApp }) => {
  const { page, ...owner } = await openSignedInApp(OWNER);
  await redeemPass(owner, 0, '18');
  await openTab(page, 'Activity');
  await clickRow(page, /Service Station/);
  await page.getByText('Report a problem').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Report a problem', 'receipt');
  await clickButton(page, 'Report a problem');
  await captureWhenVisible(page, 'What went wrong?', 'report');
  await page.getByRole('radio', { name: 'The litres are wrong' }).click();
  await page.getByLabel('Tell us what happened').fill('The pump showed 8 L, not 18 L.');
  await clickButton(page, 'Send report');
  await captureWhenVisible(page, 'Our answer will come', 'case-received');

  await editResponses(page, `${API_URL}/cases/*`, (body) => ({
    ...body,
    status: 'answered',
    answer: ANSWER,
    answeredAt: body.createdAt,
  }));
  await page.goto('/');
  await openTab(page, 'Profile');
  await clickRow(page, 'Your reports');
  await captureWhenVisible(page, 'The litres are wrong', 'cases');
  await clickRow(page, 'The litres are wrong');
  await captureWhenVisible(page, ANSWER, 'case-answered');
});

test('no reports and no credit', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openTab(page, 'Profile');
  await clickRow(page, 'Your reports');
  await captureWhenVisible(page, 'No reports', 'cases-empty');
  await clickButton(page, 'Back');
  await clickRow(page, 'Pay out credit');
  await captureWhenVisible(page, 'No credit to pay out', 'payout-empty');
});

test('a payout', async ({ openSignedInApp }) => {
  const { page, token, passIds } = await openSignedInApp(OWNER);
  await callApi('POST', `/passes/${passIds[0]}/refund`, { token });
  await openTab(page, 'Profile');
  await clickRow(page, 'Pay out credit');
  await page.getByRole('radio', { name: 'EcoCash' }).click();
  await captureWhenVisible(page, 'Pay it to', 'payout-form');
  await clickButton(page, 'Request payout');
  await captureWhenVisible(page, 'Pay it out', 'payout-confirmation');
  await clickButton(page, 'Pay it out');
  await captureWhenVisible(page, 'We check it', 'payout-waiting');
  await clickButton(page, 'Cancel payout');
  await clickButton(page, 'Return it to credit');
  await page.getByText('Earlier payouts').scrollIntoViewIfNeeded();
  await goOffline(page);
  await captureWhenVisible(page, 'Earlier payouts', 'payout-offline');
});

test('a payout to a foreign number', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ phone: '+447400123456', credit: '12.00' });
  await openTab(page, 'Profile');
  await clickRow(page, 'Pay out credit');
  await captureWhenVisible(page, 'Payouts need a Zimbabwean number', 'payout-foreign');
});
