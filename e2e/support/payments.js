import { clickButton } from './controls';
import { FAKE_SERVICES_URL } from './environment';

export const WALLETS = { approves: '0770000001', declines: '0770000002', hangs: '0770000003' };

/** Opens Buy's payment sheet and selects a method. `Pay this way` then applies the choice. */
export async function selectMethod(page, methodName) {
  await clickButton(page, /^Change how to pay/);
  await page.getByRole('radio', { name: methodName }).click();
}

/** Pays the order on the Buy screen. Without `phone`, the preselected number pays. */
export async function payByWallet(page, walletName, phone) {
  await selectMethod(page, walletName);
  if (phone) {
    await page.getByLabel(`${walletName} number`).fill(phone);
  }
  await clickButton(page, 'Pay this way');
  await clickButton(page, /^Pay \$/);
}

/** Opens the Buy tab and pays its preselected order. */
export async function startPayment(page, walletName, phone) {
  await page.getByRole('tab', { name: 'Buy' }).click();
  await payByWallet(page, walletName, phone);
}

/** Returns the newest code that the fake O'Mari sent to `phone`. */
export async function readOmariCode(phone) {
  const query = new URLSearchParams({ phone });
  const [{ text }] = await (await fetch(`${FAKE_SERVICES_URL}/kannel/messages?${query}`)).json();
  return text.match(/\d{6}/)[0];
}
