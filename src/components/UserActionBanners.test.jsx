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
