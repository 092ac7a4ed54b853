import {
  API_URL,
  callApi,
  captureWhenVisible,
  clickButton,
  createAccount,
  createPhoneNumber,
  expect,
  runManagementCommand,
  test,
} from '../support';
import { closeTransfer, createTransfer } from '../support/transfers';

const DECLINING_CARD = '4000000000000002';

/** Opens the card form of a new buyer, and returns the buyer's token and purchase. */
async function openCardForm(page, language = 'en') {
  const { token } = await createAccount();
  await callApi('PATCH', '/me', { token, body: { language } });
  const body = { grade: 'unleaded', litres: 20, method: 'card' };
  const { id } = await callApi('POST', '/purchases', { token, body });
  const fetchPurchase = () => callApi('GET', `/purchases/${id}`, { token });
  await expect.poll(fetchPurchase).toMatchObject({ nextAction: { type: 'open_card_form' } });
  const purchase = await fetchPurchase();
  await page.goto(purchase.nextAction.url);
  return { token, purchase };
}

const openClaimPage = (page, { claimToken }) => page.goto(`${API_URL}/claim/${claimToken}`);

test('card payment in English', async ({ page }) => {
  await openCardForm(page);
  await captureWhenVisible(page, 'Pay now', 'card-form');
  await clickButton(page, 'Pay now');
  await captureWhenVisible(page, 'Payment received', 'card-paid');
});

test('declined card payment in Shona', async ({ page }) => {
  await openCardForm(page, 'sn');
  await captureWhenVisible(page, 'Bhadhara izvozvi', 'card-form-shona');
  await page.getByLabel('Nhamba yekadhi').fill(DECLINING_CARD);
  await clickButton(page, 'Bhadhara izvozvi');
  await captureWhenVisible(page, 'Kubhadhara kwaramba', 'card-declined-shona');
});

test('card payment after a cancellation in Ndebele', async ({ page }) => {
  const { token, purchase } = await openCardForm(page, 'nd');
  await captureWhenVisible(page, 'Bhadala khathesi', 'card-form-ndebele');
  await callApi('POST', `/purchases/${purchase.id}/cancel`, { token });
  await clickButton(page, 'Bhadala khathesi');
  await captureWhenVisible(page, 'Ifakwe ekhredithini yakho', 'card-credited-ndebele');
});

test('card payment without a result', async ({ page }) => {
  await page.route(/paymentWidgets\.js/, (route) => route.abort());
  const { purchase } = await openCardForm(page);
  await captureWhenVisible(page, 'The card form hasn’t loaded', 'card-form-unavailable');
  await page.goto(`${purchase.nextAction.url}/return`);
  await captureWhenVisible(page, 'Waiting for the bank', 'card-pending');
});

test('invalid links', async ({ page }) => {
  await page.goto(`${API_URL}/card-payments/invalid`);
  await captureWhenVisible(page, 'This link doesn’t work', 'card-invalid');
  await openClaimPage(page, { claimToken: 'invalid' });
  await captureWhenVisible(page, 'This link doesn’t work', 'claim-invalid');
});

test('claim link', async ({ page }) => {
  const { transfer } = await createTransfer();
  await openClaimPage(page, transfer);
  await captureWhenVisible(page, 'sent you fuel', 'claim');
  await closeTransfer(transfer, 'claim', await createAccount());
  await page.reload();
  await captureWhenVisible(page, 'has been claimed', 'claim-claimed');
});

test('claim link for one number', async ({ page }) => {
  const phone = createPhoneNumber();
  const displayName = 'Nomathemba Chiedza Mutasa-Ndlovu Mupfumira';
  const { transfer } = await createTransfer({ toPhone: phone, displayName });
  await openClaimPage(page, transfer);
  await captureWhenVisible(page, 'number ending in', 'claim-for-number');
  await closeTransfer(transfer, 'decline', await createAccount({ phone }));
  await page.reload();
  await captureWhenVisible(page, 'was declined', 'claim-declined');
});

test('cancelled claim link', async ({ page }) => {
  const { sender, transfer } = await createTransfer();
  await closeTransfer(transfer, 'cancel', sender);
  await openClaimPage(page, transfer);
  await captureWhenVisible(page, 'was cancelled', 'claim-cancelled');
});

test('expired claim link', async ({ page }) => {
  const { transfer } = await createTransfer();
  await runManagementCommand('age_transfer', transfer.claimToken);
  await openClaimPage(page, transfer);
  await captureWhenVisible(page, 'has expired', 'claim-expired');
});
