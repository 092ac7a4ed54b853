import { createHmac } from 'node:crypto';
import fs from 'node:fs/promises';

import {
  API_URL,
  callApi,
  clickButton,
  createAccount,
  decodeQrCode,
  expect,
  test as baseTest,
} from './support';
import {
  addStation,
  DESKTOP,
  getFact,
  openFirstRow,
  openList,
  runOperation,
  searchBackOffice,
  signInOperator,
} from './support/backOffice';
import { provideEmptyServer } from './support/emptyServer';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const APPROVING_WALLET = '+263770000001';

const test = baseTest.extend({ emptyServer: [provideEmptyServer, { timeout: 240_000 }] });
test.use({ viewport: DESKTOP.viewport, deviceScaleFactor: 1 });

/** Plays the authenticator app: returns the current RFC 6238 code of an `otpauth:` URL. */
function calculateTotp(otpauthUrl) {
  const bits = [...new URL(otpauthUrl).searchParams.get('secret')]
    .map((character) => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0'))
    .join('');
  const key = Buffer.from(bits.match(/.{8}/g).map((byte) => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(Date.now() / 30_000)));
  const digest = createHmac('sha1', key).update(counter).digest();
  const value = digest.readUInt32BE(digest.at(-1) & 0xf) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

async function enrolFirstOperator(page, server) {
  const output = await server.runManagementCommand('create_operator', 'rudo');
  await page.goto(output.match(/http\S+/)[0]);
  const otpauthUrl = await decodeQrCode(page);
  await page.getByLabel('Password').first().fill('correct horse battery');
  await page.getByLabel('Password again').fill('correct horse battery');
  await page.getByLabel('Authenticator code').fill(calculateTotp(otpauthUrl));
  await clickButton(page, 'Finish and sign in');
}

async function addPrice(page) {
  await openList(page, 'Prices');
  await page.getByRole('link', { name: 'Add price' }).click();
  await page.getByLabel('Grade').selectOption('Diesel');
  await page.getByLabel('Price per litre').fill('1.52');
  await clickButton(page, 'Save');
  await expect(page.getByText('In effect')).toBeVisible();
}

async function addGweruStation(page) {
  await addStation(page, {
    Name: 'Gweru Fuels',
    Town: 'Gweru',
    Address: 'Main St',
    Position: '-19.4543, 29.8149',
    'Contact email': 'gweru@stations.example',
  });
}

async function createInviteCode(page) {
  await openFirstRow(page);
  await runOperation(page, 'Create invite code');
  const invites = page.getByRole('region', { name: 'Unused invite codes' });
  return invites.getByRole('cell').first().innerText();
}

/** Signs `phone` in by one-time code, and returns a function that calls the API as that user. */
async function signInCustomer(baseUrl, phone) {
  await callApi('POST', '/auth/otp/request', { baseUrl, body: { phone } });
  const messagePath = `/dev/sms?${new URLSearchParams({ phone })}`;
  await expect.poll(() => callApi('GET', messagePath, { baseUrl })).toHaveLength(1);
  const [{ text }] = await callApi('GET', messagePath, { baseUrl });
  const body = { phone, code: text.match(/\d{6}/)[0] };
  const { token } = await callApi('POST', '/auth/otp/verify', { baseUrl, body });
  return (method, path, requestBody) =>
    callApi(method, path, { baseUrl, token, body: requestBody });
}

async function buyDiesel(callAsMotorist) {
  const order = { grade: 'diesel', litres: 20, method: 'ecocash', walletPhone: APPROVING_WALLET };
  const { id } = await callAsMotorist('POST', '/purchases', order);
  await expect
    .poll(() => callAsMotorist('GET', `/purchases/${id}`))
    .toMatchObject({ status: 'paid' });
  const { results } = await callAsMotorist('GET', '/passes');
  return results[0];
}

test('an empty database leads to a paid statement that matches the ledger', async ({
  page,
  emptyServer,
}) => {
  test.slow();
  await enrolFirstOperator(page, emptyServer);
  await addPrice(page);
  await addGweruStation(page);
  const inviteCode = await createInviteCode(page);

  const callAsAttendant = await signInCustomer(emptyServer.url, '+263772000001');
  await callAsAttendant('POST', '/attendant/link', { inviteCode });
  const { shortCode } = await buyDiesel(await signInCustomer(emptyServer.url, '+263772000002'));
  const fill = { id: crypto.randomUUID(), passCode: shortCode, litres: '12.5' };
  await callAsAttendant('POST', '/redemptions', fill);

  await emptyServer.runManagementCommand('close_current_week');
  await openList(page, 'Statements');
  await openFirstRow(page);
  await runOperation(page, 'Mark as paid', { 'Payment reference': 'RTGS-20481' });

  await expect(getFact(page, 'Status')).toHaveText('Paid');
  await expect(getFact(page, 'Amount')).toHaveText('$19.00');
  await expect(getFact(page, 'Ledger')).toHaveText('Matches');
  await expect(getFact(page, 'Litres')).toHaveText('12.5 L');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download CSV' }).click();
  expect(await fs.readFile(await (await download).path(), 'utf8')).toContain(fill.id);
  await expect(emptyServer.runManagementCommand('audit_ledger')).resolves.toMatch(/balance/);
});

test('support finds a pass by its short code and refunds it', async ({ page }) => {
  const { token, passIds } = await createAccount({ passes: [{ grade: 'unleaded', litres: 20 }] });
  const { shortCode } = await callApi('GET', `/passes/${passIds[0]}`, { token });
  await signInOperator(page, 'support');

  await searchBackOffice(page, shortCode.toLowerCase());
  await runOperation(page, 'Refund pass', { Reason: 'Bought the wrong grade' });

  await expect(getFact(page, 'Status')).toHaveText('Closed');
  expect(await callApi('GET', '/me', { token })).toMatchObject({ creditBalance: '32.00' });
});

test('the dashboard requests nothing from another host', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await signInOperator(page, 'finance');
  await page.waitForLoadState('networkidle');

  expect([...origins]).toEqual([API_URL]);
});
