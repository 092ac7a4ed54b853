import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

// VerifyCode cannot render without its parameters.
const renderBrokenScreen = () => renderApp({ isSignedIn: false, route: ['VerifyCode'] });

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleError.mockRestore());

test('a rendering error is reported', async () => {
  const { device } = await renderBrokenScreen();

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(device.crashReporter.errors).toEqual([expect.any(TypeError)]);
});

test('Restart opens the first screen', async () => {
  const { user } = await renderBrokenScreen();

  await user.press(screen.getByRole('button', { name: 'Restart Zadza' }));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
});
