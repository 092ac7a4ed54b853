import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { apiServer } from '../../dev/testing/apiServer';
import { startTestStore } from '../../dev/testing/startTestStore';
import { useGetMeQuery } from '../services/Auth/authApi';
import { QueryState } from './QueryState';
import { Text } from './Text';

function UserName() {
  return (
    <QueryState query={useGetMeQuery()}>{(user) => <Text>{user.displayName}</Text>}</QueryState>
  );
}

async function renderUnansweredQuery() {
  const { store } = await startTestStore();
  apiServer.override('GET', '/me', () => new Promise(() => {}), { once: true });
  render(
    <Provider store={store}>
      <UserName />
    </Provider>,
  );
  await waitFor(() => expect(apiServer.requests).toHaveLength(1));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('shows only the skeleton at first', async () => {
  await renderUnansweredQuery();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('offers Retry after 10 seconds, which replaces the unanswered request', async () => {
  await renderUnansweredQuery();
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Tariro Moyo')).toBeVisible();
});
