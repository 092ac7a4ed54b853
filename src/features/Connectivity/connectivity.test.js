import { apiServer } from '../../../dev/testing/apiServer';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { authApi } from '../../services/Auth/authApi';
import { connectionLost } from '../../state/connectivitySlice';
import { appStopped } from '../../state/lifecycleActions';

const FIRST_PROBE_DELAY_MS = 2_000;

afterEach(() => jest.useRealTimers());

async function isProbedAfter(actions) {
  const { store } = await startTestStore();
  apiServer.isReachable = false;
  jest.useFakeTimers();
  actions.forEach((action) => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(FIRST_PROBE_DELAY_MS);
  return !authApi.endpoints.getMe.select()(store.getState()).isUninitialized;
}

test('a lost connection is probed', async () => {
  expect(await isProbedAfter([connectionLost()])).toBe(true);
});

test('a connection that is lost after the app has stopped is not probed', async () => {
  expect(await isProbedAfter([appStopped(), connectionLost()])).toBe(false);
});
