// The rare outcomes of a transfer and a purchase, and of a user action whose response was lost.
import {
  API_URL,
  callApi,
  captureWhenVisible,
  clickButton,
  editResponses,
  PURCHASE_URL,
  test,
} from '../support';
import { startPayment, WALLETS } from '../support/payments';
import { signInBySms } from '../support/profile';
import { createTransfer } from '../support/transfers';

test('a transfer that ended without its sender', async ({ openApp }) => {
  const { sender, transfer } = await createTransfer();
  const page = await openApp({ account: sender });

  for (const [endReason, text, status] of [
    ['debt', /to pay litres that you owed/, 'cancelled'],
    ['support', /support cancelled/, 'cancelled'],
    ['pass_expired', /the pass has expired/, 'expired'],
    ['recipient_deleted', /closed their account/, 'expired'],
  ]) {
    const outcome = { endReason, closedAt: transfer.createdAt, status };
    await editResponses(page, `${API_URL}/passes/*/transfer`, (body) => ({ ...body, ...outcome }));
    await page.goto('/');
    await clickButton(page, /Waiting to be claimed/);
    await clickButton(page, 'View transfer');
    await captureWhenVisible(page, text, `transfer-${endReason.replace('_', '-')}`);
  }
});

test('a payment past its deadline', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await editResponses(page, PURCHASE_URL, (body) => ({
    ...body,
    expiresAt: body.createdAt,
    nextAction: { type: 'wait' },
  }));
  await startPayment(page, 'EcoCash', WALLETS.hangs);
  await captureWhenVisible(page, 'Waiting for EcoCash', 'payment-past-deadline');
});

test('a purchase that could not be sent on', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  const delivery = { name: 'Gogo', method: 'code', status: 'failed', batchId: null };
  await editResponses(page, PURCHASE_URL, (body) => ({ ...body, delivery }));
  await startPayment(page, 'EcoCash', WALLETS.approves);
  await captureWhenVisible(page, /^You paid/, 'payment-delivery-failed');
});

async function startUnansweredReplacement(page) {
  await page.route(`${API_URL}/passes/*/replace-code`, (route) => route.abort());
  await clickButton(page, /Blend pass/);
  await clickButton(page, 'Pass options');
  await clickButton(page, /Get a new code/);
  await clickButton(page, 'Replace code');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
}

test('an unanswered Replace code', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: [{ grade: 'blend', litres: 20 }] });
  await startUnansweredReplacement(page);
  await captureWhenVisible(page, /Replacing your code/, 'code-unanswered');
});

test('an action whose session ended before its answer', async ({ openSignedInApp }) => {
  const account = await openSignedInApp({ passes: [{ grade: 'blend', litres: 20 }] });
  const { page, token, user } = account;
  await startUnansweredReplacement(page);
  await callApi('POST', '/auth/sign-out', { token });
  await page.reload();
  await captureWhenVisible(page, /Check Activity when you sign in/, 'action-interrupted');
  await signInBySms(page, user.phone);
  await captureWhenVisible(page, /We couldn't check/, 'action-unconfirmed');
});
