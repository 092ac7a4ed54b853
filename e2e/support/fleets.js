import { callApi, createAccount, createPhoneNumber, waitForSms } from './server';

/** Saves a recipient with a new number for each `{name, plate}`. */
export async function createRecipients({ token }, people) {
  const recipients = [];
  for (const person of people) {
    const body = { ...person, phone: createPhoneNumber() };
    recipients.push(await callApi('POST', '/recipients', { token, body }));
  }
  return recipients;
}

export function createFleetOwner(attributes) {
  return createAccount({
    displayName: 'Rudo Marufu',
    passes: [{ grade: 'diesel', litres: 1000 }],
    ...attributes,
  });
}

export function sendBatch(
  account,
  recipients,
  { kind = 'driver_pass', litres = '20', grade = 'diesel' } = {},
) {
  const rows = recipients.map(({ id }) => ({ recipientId: id, litres }));
  return callApi('POST', '/batches', { ...account, body: { kind, grade, rows } });
}

/** Waits for an SMS to `phone` that has a code and matches `pattern`, and returns that code. */
export async function waitForPassCode(phone, pattern = /Works only/) {
  const text = await waitForSms(phone, pattern);
  return text.match(/\b[0-9A-Z]{5} [0-9A-Z]{5}\b/)[0];
}

/** Records a fill by a new attendant, with the current code of one of `account`'s people. */
export async function redeemDriverPass(account, driver, litres, odometerKm) {
  const { token } = await createAccount({ attendant: true });
  const { passes } = await callApi('GET', `/drivers/${driver.id}`, account);
  const body = { id: crypto.randomUUID(), passCode: passes[0].shortCode, litres, odometerKm };
  await callApi('POST', '/redemptions', { token, body });
}

export async function typeShortCode(page, shortCode) {
  await page.getByRole('button', { name: 'Type the code' }).click();
  await page.getByRole('textbox').fill(shortCode);
  await page.getByRole('textbox').press('Enter');
}
