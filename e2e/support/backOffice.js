import { expect } from '@playwright/test';

import { clickButton } from './controls';
import { API_URL } from './environment';
import { PHONES } from './phones';
import { captureScreen } from './screenshots';
import { callApi } from './server';

export const DESKTOP = { viewport: { width: 1360, height: 900 }, insets: { top: 0, bottom: 0 } };

/** Unfold reads the color scheme only when a page loads, and a capture switches it afterwards. */
export function followColorScheme(page) {
  return page.addInitScript(() => {
    window.matchMedia('(prefers-color-scheme: dark)').addEventListener('change', ({ matches }) => {
      document.documentElement.classList.toggle('dark', matches);
    });
  });
}

export async function capturePage(page, name) {
  await page.waitForLoadState();
  await captureScreen(page, name, [PHONES.regular, DESKTOP]);
}

/** Signs in to the back office as the demo `operator`, `support` or `finance`. */
export async function signInOperator(page, username) {
  const { code } = await callApi('GET', `/dev/operator-code?username=${username}`);
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill('zadza-demo-password');
  await page.getByLabel('Authenticator code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Open conflicts')).toBeVisible();
}

/** Opens one of the sidebar's lists. A link's name starts with the name of its icon. */
export function openList(page, title) {
  return page
    .locator('#nav-sidebar-apps')
    .getByRole('link', { name: new RegExp(`${title}$`) })
    .click();
}

export function openFirstRow(page) {
  return page.locator('#result_list tbody a').first().click();
}

export async function searchBackOffice(page, query) {
  const field = page.getByRole('searchbox', { name: /Search by name/ }).first();
  await field.fill(query);
  await field.press('Enter');
}

async function fillTextboxes(page, values) {
  for (const [label, value] of Object.entries(values))
    await page.getByRole('textbox', { name: label }).fill(value);
}

/** Runs the operation `title` of the open record. `values` maps field labels to text. */
export async function runOperation(page, title, values = {}) {
  await page.getByRole('link', { name: title }).click();
  await fillTextboxes(page, values);
  await page.getByRole('button', { name: title }).click();
}

/** Submits the Add station form. `values` maps field labels to text. */
export async function addStation(page, values) {
  await openList(page, 'Stations');
  await page.getByRole('link', { name: 'Add station' }).click();
  await fillTextboxes(page, values);
  await clickButton(page, 'Save');
}

/** Opens the form that confirms a bank deposit, and fills it in without submitting. */
export async function fillDepositForm(page, { reference, amount, receivedOn }) {
  await openList(page, 'Bank deposits');
  await page.getByRole('link', { name: 'Confirm a deposit' }).first().click();
  await page.getByLabel('Customer’s reference').fill(reference);
  await page.getByLabel('Amount received').fill(amount);
  await page.getByLabel('Bank’s transaction number').fill(`FT${Date.now()}`);
  await page.getByLabel('Received on').fill(receivedOn);
}

/** Returns the value that a record's page shows beside `label`. */
export function getFact(page, label) {
  return page.locator(`dt:text-is("${label}") + dd`);
}
