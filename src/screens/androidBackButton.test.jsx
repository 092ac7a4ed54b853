import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { buildPass } from '../../dev/api/fixtures';
import { createFakeDevice } from '../../dev/device';
import { findButton } from '../../dev/testing/queries';
import { renderApp } from '../../dev/testing/renderApp';
import { saveLock } from '../features/Lock/lockStorage';
import { navigationRef } from '../navigation/navigationRef';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const getRouteName = () => navigationRef.getCurrentRoute().name;

const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => exitApp.mockClear());

test('returns from a screen to the tabs', async () => {
  await renderApp({ route: ['Help'] });

  await pressBackButton();

  expect(getRouteName()).toBe('Passes');
});

test('returns to the previous step of Send', async () => {
  const { user } = await renderApp({ data: { passes: [buildPass()] }, route: ['Send', {}] });
  fireEvent.changeText(await screen.findByLabelText('Litres to send'), '5');
  await user.press(await findButton('Continue'));

  await pressBackButton();

  expect(await screen.findByLabelText('Litres to send')).toHaveDisplayValue('5');
});

test('asks before it discards typed text', async () => {
  await renderApp({ route: ['Recipient'] });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Tendai');

  await pressBackButton();

  expect(await findButton('Discard')).toBeVisible();
});

test('leaves the app from the lock screen, and keeps the screen under it', async () => {
  const device = createFakeDevice();
  device.biometrics.result = 'cancelled';
  await saveLock(device.secureStore, true);
  await renderApp({ device, route: ['Help'] });

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(getRouteName()).toBe('Help');
});
