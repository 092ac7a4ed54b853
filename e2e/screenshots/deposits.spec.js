import { API_URL, callApi, captureWhenVisible, clickButton, editResponses, test } from '../support';
import {
  DESKTOP,
  capturePage,
  fillDepositForm,
  followColorScheme,
  signInOperator,
} from '../support/backOffice';

async function openAddCredit(page) {
  await page.getByRole('tab', { name: 'Buy' }).click();
  await page.getByRole('textbox', { name: 'Litres' }).fill('5000');
  await clickButton(page, 'Add credit');
}

test('a confirmed deposit', async ({ page: backOffice, openSignedInApp }) => {
  const { page, token } = await openSignedInApp({ displayName: 'Marufu Haulage' });
  const { reference } = await callApi('GET', '/bank-transfer', { token });
  await backOffice.setViewportSize(DESKTOP.viewport);
  await followColorScheme(backOffice);
  await signInOperator(backOffice, 'finance');
  await fillDepositForm(backOffice, { reference, amount: '2500', receivedOn: '05/01/2026' });
  await capturePage(backOffice, 'deposit-form');
  await backOffice.getByLabel('Amount received').press('Enter');
  await backOffice.getByText('was added to the credit').waitFor();
  await capturePage(backOffice, 'deposit');

  await openAddCredit(page);
  await page.getByText('+$2,500.00').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, '+$2,500.00', 'add-credit-deposits');
});

test('no bank account', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await editResponses(page, `${API_URL}/bank-transfer`, (body) => ({ ...body, account: null }));
  await openAddCredit(page);
  await captureWhenVisible(page, 'Contact us', 'add-credit-unavailable');
});
