import {
  callApi,
  clickButton,
  controlDevice,
  createAccount,
  decodeQrCode,
  expect,
  test,
} from './support';
import { enterLitres, openScanner } from './support/attendant';
import {
  createFleetOwner,
  createRecipients,
  redeemDriverPass,
  sendBatch,
  typeShortCode,
  waitForPassCode,
} from './support/fleets';
import { startCountingTaps } from './support/taps';

const listDrivers = (count) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Driver ${index + 1}`,
    plate: `AFG ${4001 + index}`,
    isDriver: true,
  }));

/** Returns an owner and their driver, who holds a code for 20 L of Diesel. */
async function createDriverWithFuel() {
  const account = await createFleetOwner();
  const [driver] = await createRecipients(account, listDrivers(1));
  await sendBatch(account, [driver]);
  return { account, driver };
}

async function openDriverScreen(openApp, account) {
  const page = await openApp({ account });
  await clickButton(page, /Fleet and family/);
  await clickButton(page, /Driver 1/);
  return page;
}

async function lookUpCode(passCode) {
  const { token } = await createAccount({ attendant: true });
  return callApi('POST', '/redemptions/lookup', { token, body: { passCode } });
}

test('40 drivers get 20 L each in at most 8 taps', async ({ openApp }) => {
  const account = await createFleetOwner();
  await createRecipients(account, listDrivers(40));
  const page = await openApp({ account });
  const getTapCount = await startCountingTaps(page);

  await clickButton(page, /Fleet and family/);
  await clickButton(page, 'Send fuel');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Continue with 40');
  await page.getByRole('radio', { name: '20 L', exact: true }).click();
  await clickButton(page, 'Review');
  await clickButton(page, 'Send 800 L');

  await expect(page.getByRole('heading', { name: 'Fuel sent' })).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(8);
  const { results: drivers } = await callApi('GET', '/drivers', account);
  expect(drivers.map(({ leftLitres }) => leftLitres)).toEqual(Array(40).fill('20.0'));
});

test('a driver fills with the code from the SMS, and is texted the next one', async ({
  openSignedInApp,
}) => {
  const { driver } = await createDriverWithFuel();
  const { page } = await openScanner(openSignedInApp);

  await typeShortCode(page, await waitForPassCode(driver.phone));
  await expect(page.getByText(/AFG 4001/)).toBeVisible();
  await enterLitres(page, '8');
  await clickButton(page, 'Confirm 8 L');

  const nextCode = await waitForPassCode(driver.phone, /12 L left/);
  expect(await lookUpCode(nextCode)).toMatchObject({ remainingLitres: '12.0' });
});

test("the owner sees a driver's fill as it happens", async ({ openApp }) => {
  const { account, driver } = await createDriverWithFuel();
  const page = await openDriverScreen(openApp, account);

  await redeemDriverPass(account, driver, '8');

  await expect(page.getByRole('button', { name: /Today.*Diesel 8 L/ })).toBeVisible();
});

test('taking fuel back stops its code', async ({ openApp }) => {
  const { account, driver } = await createDriverWithFuel();
  const shortCode = await waitForPassCode(driver.phone);
  const page = await openDriverScreen(openApp, account);

  await clickButton(page, /Take back/);
  await clickButton(page, 'Yes, take back');

  await expect(page.getByText(/20\sL is back in your passes/)).toBeVisible();
  await expect(lookUpCode(shortCode)).rejects.toThrow(/pass_code_(unknown|replaced)/);
});

test('the QR code on a voucher is accepted at a station', async ({ openApp, context }) => {
  const { account } = await createDriverWithFuel();
  const page = await openDriverScreen(openApp, account);

  await clickButton(page, /Share voucher/);
  await clickButton(page, 'Make the voucher');

  const readVoucher = () => controlDevice(page, ({ sharing }) => sharing.sharedPdfs[0]?.html);
  await expect.poll(readVoucher).toBeDefined();
  const printout = await context.newPage();
  await printout.setViewportSize({ width: 794, height: 1123 });
  await printout.setContent(await readVoucher());
  const lookup = await lookUpCode(await decodeQrCode(printout));
  expect(lookup).toMatchObject({ remainingLitres: '20.0', driverPlate: 'AFG 4001' });
});
