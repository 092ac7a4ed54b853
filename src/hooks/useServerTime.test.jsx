import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { DAY_MS } from '../constants/durations';
import { clockSlice, serverTimeReceived } from '../state/clockSlice';
import { useServerTime } from './useServerTime';

const SERVER_TIME = Date.parse('2027-01-10T07:41:00Z');

beforeEach(() => jest.useFakeTimers({ now: SERVER_TIME }));
afterEach(() => jest.useRealTimers());

test("a change of the phone's clock leaves the time as it was, from the next response on", () => {
  const store = configureStore({ reducer: { clock: clockSlice.reducer } });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(() => useServerTime(), { wrapper });

  jest.setSystemTime(SERVER_TIME - 365 * DAY_MS);
  act(() => {
    store.dispatch(serverTimeReceived({ serverTime: SERVER_TIME, deviceTime: Date.now() }));
  });

  expect(result.current).toBe(SERVER_TIME);
});
