import { createFakeDevice } from '../../dev/device';
import { trackSystemUi } from './systemUi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a payment page counts as open until it closes', async () => {
  const { browser, systemUi } = trackSystemUi(createFakeDevice());
  const page = browser.openPage('https://pay.example');
  jest.advanceTimersByTime(60_000);
  expect(systemUi.isOpen()).toBe(true);

  browser.closePage();
  await page;

  expect(systemUi.isOpen()).toBe(false);
});

test('a share sheet that resolves at once counts as open for 3 seconds', async () => {
  const { sharing, systemUi } = trackSystemUi(createFakeDevice());
  await sharing.shareText('Claim your fuel');
  expect(systemUi.isOpen()).toBe(true);

  jest.advanceTimersByTime(3000);

  expect(systemUi.isOpen()).toBe(false);
});

test('a call that fails no longer counts as open', async () => {
  const device = createFakeDevice();
  device.contacts.pickContact = () => Promise.reject(new Error('No picker is installed.'));
  const { contacts, systemUi } = trackSystemUi(device);

  await expect(contacts.pickContact()).rejects.toThrow('No picker');
  jest.advanceTimersByTime(3000);

  expect(systemUi.isOpen()).toBe(false);
});
