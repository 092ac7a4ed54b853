import {
  callApi,
  decodeQrCode,
  controlDevice,
  expect,
  runManagementCommand,
  test,
  waitForSms,
} from './support';
import { enterLitres, openScanner } from './support/attendant';
import { createFleetOwner, createRecipients } from './support/fleets';

const MAX_TAP_COUNT = 8;
const CODE_PATTERN = /Code (\w{5} \w{5})\. Works only/;

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const findVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

const listDrivers = (count) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Driver ${index + 1}`,
    plate: `AFG ${4001 + index}`,
  }));

function startCountingTaps(page) {
  return page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
}

async function typeShortCode(page, shortCode) {
  await clickButton(page, 'Type the code');
  await page.getByRole('textbox').fill(shortCode);
  await page.getByRole('textbox').press('Enter');
}

test('40 drivers get 20 L each, one fills from the SMS, and revocation stops the code', async ({
  openApp,
  openSignedInApp,
}) => {
  const account = await createFleetOwner();
  const [driver, ...otherDrivers] = await createRecipients(account, listDrivers(40));
  const owner = await openApp({ account });

  await test.step('the owner sends the batch', async () => {
    await startCountingTaps(owner);
    await clickButton(owner, /Fleet and family/);
    await clickButton(owner, 'Send fuel');
    await clickButton(owner, 'Select all');
    await clickButton(owner, 'Continue with 40');
    await owner.getByRole('radio', { name: '20 L', exact: true }).click();
    await clickButton(owner, 'Review');
    await clickButton(owner, 'Send 800 L');

    await expect(owner.getByRole('heading', { name: 'Fuel sent' })).toBeVisible();
    expect(await owner.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
    const { results: drivers } = await callApi('GET', '/drivers', account);
    expect(drivers.map(({ leftLitres }) => leftLitres)).toEqual(Array(40).fill('20.0'));
    await waitForSms(otherDrivers.at(-1).phone, CODE_PATTERN);
  });

  const [, shortCode] = (await waitForSms(driver.phone, CODE_PATTERN)).match(CODE_PATTERN);
  const { page: attendant } = await openScanner(openSignedInApp);

  await test.step('a driver fills with the code from the SMS', async () => {
    await typeShortCode(attendant, shortCode);
    await expect(attendant.getByText(/AFG 4001/)).toBeVisible();
    await enterLitres(attendant, '8');
    await clickButton(attendant, 'Confirm 8 L');

    await waitForSms(driver.phone, /8 L Diesel filled at .* 12 L left/);
  });

  await test.step('the owner sees the fill and takes the rest back', async () => {
    await clickButton(owner, 'Done');
    await clickButton(owner, /Driver 1 Used 8 L of 20 L/);
    await expect(owner.getByRole('button', { name: /Today.*8 L Diesel/ })).toBeVisible();
    await clickButton(owner, /Take back/);
    await clickButton(owner, 'Yes, take back');

    await expect(findVisibleText(owner, /The other 12\sL was taken back/)).toBeVisible();
  });

  await test.step('the old code fails', async () => {
    await clickButton(attendant, 'Next customer');
    await typeShortCode(attendant, shortCode);

    await expect(attendant.getByText(/No pass has/)).toBeVisible();
  });

  expect(await runManagementCommand('audit_ledger')).toContain('The ledger balances.');
});

test('the QR code on a voucher is accepted at a station', async ({ openApp, context }) => {
  const account = await createFleetOwner();
  const [driver] = await createRecipients(account, listDrivers(1));
  const rows = [{ recipientId: driver.id, litres: '20' }];
  const body = { kind: 'driver_pass', grade: 'diesel', rows };
  await callApi('POST', '/batches', { ...account, body });
  const owner = await openApp({ account });
  await clickButton(owner, /Fleet and family/);
  await clickButton(owner, /Driver 1/);

  await clickButton(owner, /Share voucher/);

  const readVoucher = () => controlDevice(owner, ({ sharing }) => sharing.sharedPdfs[0]?.html);
  await expect.poll(readVoucher).toBeDefined();
  const printout = await context.newPage();
  await printout.setViewportSize({ width: 794, height: 1123 });
  await printout.setContent(await readVoucher());
  const { token } = await createFleetOwner({ attendant: true });
  const passCode = await decodeQrCode(printout);
  const lookUp = await callApi('POST', '/redemptions/lookup', { token, body: { passCode } });
  expect(lookUp).toMatchObject({ remainingLitres: '20.0', driverPlate: 'AFG 4001' });
});
