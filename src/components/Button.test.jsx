import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { startTestStore } from '../../dev/testing/startTestStore';
import { Button } from './Button';

async function renderButton(props) {
  const { store, device } = await startTestStore();
  render(
    <Provider store={store}>
      <Button label="Pay" {...props} />
    </Provider>,
  );
  return device;
}

test('ignores a second tap while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderButton({ onPress });
  const button = screen.getByRole('button');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();
});

test('shows why it is disabled', async () => {
  await renderButton({ disabledReason: 'Choose a grade.' });

  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.getByText('Choose a grade.')).toBeVisible();
});

test('is disabled offline when it requires a connection', async () => {
  const device = await renderButton({ requiresConnection: true });

  act(() => device.network.setIsConnected(false));

  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeVisible();
});
