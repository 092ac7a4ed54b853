import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { OTP_CODE } from '../../../dev/api/authHandlers';
import { buildPass } from '../../../dev/api/fixtures';
import { createFakeDevice } from '../../../dev/device';
import { buildStationData } from '../../../dev/testing/attendant';
import { findButton } from '../../../dev/testing/queries';
import { renderApp, restartApp, setAppState, setIsOnline } from '../../../dev/testing/renderApp';
import { LOCK_TIMEOUT_MS, SYSTEM_UI_TIMEOUT_MS } from '../../features/Lock/lockListeners';
import { saveLock } from '../../features/Lock/lockStorage';

const queryLockScreen = () => screen.queryByText('Zadza is locked');

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

/** Starts the app with the lock on. The first prompt has `result`; later ones are cancelled. */
async function renderWithLock(result, options) {
  const device = createFakeDevice();
  device.biometrics.result = result;
  await saveLock(device.secureStore, true);
  const app = await renderApp({ device, data: { passes: [buildPass()] }, ...options });
  device.biometrics.result = 'cancelled';
  return app;
}

function advanceClock(durationMs) {
  const time = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

async function leaveAppFor(durationMs) {
  await setAppState('background');
  advanceClock(durationMs);
  await setAppState('active');
}

async function renderUnlocked(options) {
  const app = await renderWithLock('success', options);
  // The unlock prompt itself counts as system UI for a few seconds.
  advanceClock(10_000);
  return app;
}

describe('the offer after sign-in', () => {
  async function answerOfferAndRestart(answer) {
    const { user, device } = await renderApp({ isSignedIn: false });
    await user.press(await findButton('Sign in with a passkey'));
    await user.press(await findButton(answer));
    device.biometrics.result = 'cancelled';
    await restartApp(device);
  }

  test('turns the lock on', async () => {
    await answerOfferAndRestart('Turn on');

    expect(queryLockScreen()).toBeVisible();
  });

  test('can be declined', async () => {
    await answerOfferAndRestart('Not now');

    expect(queryLockScreen()).toBeNull();
  });
});

describe('at launch', () => {
  test('a cancelled prompt keeps the passes hidden', async () => {
    await renderWithLock('cancelled');

    await screen.findByText('Fill up', { includeHiddenElements: true });
    expect(screen.queryByText('Fill up')).toBeNull();
  });

  test('a pass code is one tap away, offline too', async () => {
    const { user, device } = await renderWithLock('success');
    await findButton('Fill up');
    await setIsOnline(device, false);
    device.biometrics.result = 'success';
    await restartApp(device);

    await user.press(await findButton('Fill up'));

    expect(await screen.findByText(/7K4M9/)).toBeVisible();
  });

  test('a failed prompt offers sign-in by code', async () => {
    const { user } = await renderWithLock('failed');
    await screen.findByText(/couldn't confirm it's you/);

    await user.press(await findButton('Sign in with a code'));

    expect(await findButton('Send code')).toBeVisible();
  });

  test('the lock stays on after a sign-in by code', async () => {
    const { user, device } = await renderWithLock('failed');
    await user.press(await findButton('Sign in with a code'));
    fireEvent.changeText(await screen.findByLabelText('Mobile number'), '0771000001');
    await user.press(await findButton('Send code'));
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), OTP_CODE);
    await findButton('Fill up');

    await restartApp(device);

    expect(await screen.findByText('Zadza is locked')).toBeVisible();
  });

  test('the lock blanks the app switcher', async () => {
    const { device } = await renderWithLock('cancelled');

    await screen.findByText('Zadza is locked');

    expect(device.screenCapture.getIsHiddenInAppSwitcher()).toBe(true);
  });

  test('biometrics do not replace the first sign-in', async () => {
    await renderWithLock('success', { isSignedIn: false });

    expect(await findButton('Send code')).toBeVisible();
  });
});

describe('on return from the background', () => {
  test.each([
    ['stays open before the timeout', LOCK_TIMEOUT_MS - 1, false],
    ['locks at the timeout', LOCK_TIMEOUT_MS, true],
    ['locks if the clock was set back', -1, true],
  ])('the app %s', async (_title, durationMs, isLocked) => {
    await renderUnlocked();

    await leaveAppFor(durationMs);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  test.each([
    ['stays open after a page that it opened', SYSTEM_UI_TIMEOUT_MS - 1, false],
    ['locks if that page was abandoned', SYSTEM_UI_TIMEOUT_MS, true],
  ])('the app %s', async (_title, durationMs, isLocked) => {
    const { device } = await renderUnlocked();
    device.systemUi.isOpen = () => true;

    await leaveAppFor(durationMs);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  test('the lock hides an open sheet', async () => {
    const { user } = await renderUnlocked({ route: ['Profile'] });
    await user.press(await findButton('Edit name'));

    await leaveAppFor(LOCK_TIMEOUT_MS);

    expect(screen.queryByText('Your name', { includeHiddenElements: true })).toBeNull();
  });

  test("the lock stops the attendant's camera", async () => {
    const { device } = await renderUnlocked({ data: buildStationData(), route: ['Attendant'] });
    await screen.findByTestId('qr-scanner');

    await leaveAppFor(SYSTEM_UI_TIMEOUT_MS);

    expect(device.camera.getIsScanning()).toBe(false);
  });

  test('the app stays open once the lock is turned off', async () => {
    const { user } = await renderUnlocked({ route: ['Profile'] });
    await user.press(await screen.findByRole('switch', { name: /Biometric unlock/ }));

    await leaveAppFor(SYSTEM_UI_TIMEOUT_MS);

    expect(queryLockScreen()).toBeNull();
  });
});

test('a banner under the lock is not announced', async () => {
  const { device } = await renderWithLock('cancelled');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await setIsOnline(device, false);

  await screen.findByText(/You're offline\./, { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
