import { screen } from '@testing-library/react-native';

import { respondWithError } from '../../dev/api/responses';
import { apiServer, renderApp } from '../../dev/testing/renderApp';
import { actionStorage } from '../services/userActions';

test('Welcome says that an action may have gone through when a 401 ends its session', async () => {
  const { now, user } = apiServer.database;
  const request = { url: '/transfers', method: 'POST' };
  await actionStorage.save([
    { id: 'id', userId: user.id, endpointName: 'sendFuel', request, deadline: now },
  ]);
  apiServer.override('POST', '/transfers', () => respondWithError(401, 'session_expired'));

  await renderApp();

  expect(await screen.findByText(/may have gone through. Check Activity/)).toBeVisible();
});

describe('a freeze from Welcome that is unanswered at a restart', () => {
  function storeFreeze() {
    const request = { url: '/auth/freeze', method: 'POST', body: { token: 'revoked-token' } };
    const deadline = apiServer.database.now;
    return actionStorage.save([
      { id: 'id', userId: null, endpointName: 'freezeWithRevokedToken', request, deadline },
    ]);
  }

  test('is shown as unanswered', async () => {
    await storeFreeze();
    apiServer.override('POST', '/auth/freeze', () => new Promise(() => {}));

    await renderApp({ isSignedIn: false });

    expect(await screen.findByText(/Freezing your account: We haven't heard back/)).toBeVisible();
  });

  test('shows its late refusal', async () => {
    await storeFreeze();
    apiServer.override('POST', '/auth/freeze', () => respondWithError(403, 'freeze_unavailable'));

    await renderApp({ isSignedIn: false });

    expect(await screen.findByText(/This phone can no longer freeze the account/)).toBeVisible();
  });
});
