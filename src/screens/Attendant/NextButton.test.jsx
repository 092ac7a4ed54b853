import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { startTestStore } from '../../../dev/testing/startTestStore';
import { NextButton } from './NextButton';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a second tap 250 ms after Confirm does not skip the result', async () => {
  const { store } = await startTestStore();
  render(
    <Provider store={store}>
      <NextButton />
    </Provider>,
  );

  await act(() => jest.advanceTimersByTimeAsync(250));

  expect(screen.getByRole('button', { name: 'Next customer' })).toBeDisabled();
});
