import { expect } from '@playwright/test';

import { clickButton } from './controls';
import { scanQrCode } from './device';
import { callApi, createAccount } from './server';

/** Returns a new QR text for the customer's pass, as their phone would show it now. */
export async function showPassCode({ token, pass }) {
  const body = { passId: pass.id };
  return (await callApi('POST', '/dev/pass-codes', { token, body })).passCode;
}

/** Creates a motorist with one pass, and returns `{token, pass}`. */
export async function createCustomer({ grade = 'unleaded', litres = 20 } = {}) {
  const { token, passIds } = await createAccount({ passes: [{ grade, litres }] });
  return { token, pass: await callApi('GET', `/passes/${passIds[0]}`, { token }) };
}

/** Opens a new attendant's scanner, and waits until the phone can verify passes offline. */
export async function openScanner(openSignedInApp, options) {
  const app = await openSignedInApp({ attendant: true, path: '/attendant', ...options });
  await app.page.waitForFunction(() => localStorage.getItem('state.revocations') !== null);
  return app;
}

export async function enterLitres(page, litres) {
  for (const key of litres) {
    await clickButton(page, key === '.' ? 'Decimal point' : key);
  }
}

/** Scans `passCode` and confirms `litres`, which leaves the result on screen. */
export async function submitRedemption(page, passCode, litres) {
  await scanQrCode(page, passCode);
  await enterLitres(page, litres);
  await page.getByRole('button', { name: `Confirm ${litres} L` }).click();
  await expect(page.getByRole('button', { name: 'Next customer' })).toBeEnabled();
}
