import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { startTestStore } from '../../../dev/testing/startTestStore';
import { NextButton } from './NextButton';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const advanceTime = (delayMs) => act(() => jest.advanceTimersByTimeAsync(delayMs));

async function renderButton() {
  const { store } = await startTestStore();
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  render(<NextButton isFocused />, { wrapper });
}

test('a second tap 250 ms after Confirm does not skip the result', async () => {
  await renderButton();

  await advanceTime(250);

  expect(screen.getByRole('button', { name: 'Next customer' })).toBeDisabled();
});

test('a second tap 250 ms after a correction does not skip the result', async () => {
  await renderButton();
  await advanceTime(1_000);
  screen.rerender(<NextButton isFocused={false} />);
  await advanceTime(1_000);

  screen.rerender(<NextButton isFocused />);
  await advanceTime(250);

  expect(screen.getByRole('button', { name: 'Next customer' })).toBeDisabled();
});
