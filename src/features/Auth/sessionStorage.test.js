import { createFakeDevice } from '../../../dev/device';
import { loadSession } from './sessionStorage';

test('a corrupt keystore entry counts as signed out', async () => {
  const { secureStore } = createFakeDevice();
  await secureStore.setItem('session', '{"token":');

  expect(await loadSession(secureStore)).toMatchObject({ token: null });
});
