import { openAuthSessionAsync } from 'expo-web-browser';

import { browser } from './browser';
import { showSystemUi, systemUi } from './systemUi';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('a payment page counts as open until it closes', async () => {
  let closePage;
  openAuthSessionAsync.mockReturnValue(new Promise((resolve) => (closePage = resolve)));
  const page = browser.openPage('https://pay.example');
  jest.advanceTimersByTime(60_000);
  expect(systemUi.isOpen()).toBe(true);

  closePage();
  await page;

  expect(systemUi.isOpen()).toBe(false);
});

test('a call that resolves at once counts as open for 3 seconds', async () => {
  await showSystemUi(async () => null);
  expect(systemUi.isOpen()).toBe(true);

  jest.advanceTimersByTime(3000);

  expect(systemUi.isOpen()).toBe(false);
});

test('a call that fails no longer counts as open', async () => {
  const failingCall = () => Promise.reject(new Error('No picker is installed.'));

  await expect(showSystemUi(failingCall)).rejects.toThrow('No picker');
  jest.advanceTimersByTime(3000);

  expect(systemUi.isOpen()).toBe(false);
});
