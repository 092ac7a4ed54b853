import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPass } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer, navigateTo, renderApp, restartApp } from '../../../dev/testing/renderApp';

async function chooseShona(user) {
  await user.press(await screen.findByRole('button', { name: /Language/ }));
  await user.press(screen.getByRole('radio', { name: 'chiShona' }));
}

async function requestCodeInShona() {
  const { user } = await renderApp({ isSignedIn: false });
  await chooseShona(user);
  fireEvent.changeText(await screen.findByLabelText('Nhamba yefoni'), '0771234567');
  await user.press(screen.getByRole('button', { name: 'Tumira kodhi' }));
}

test('a screen that is already mounted changes language, with its dates', async () => {
  const pass = buildPass({ expiresAt: '2027-12-20T10:00:00Z' });
  const { user } = await renderApp({ data: { passes: [pass] } });
  await screen.findByText('Expires 20 Dec 2027');
  await navigateTo('Profile');

  await chooseShona(user);

  await navigateTo('Passes');
  expect(await screen.findByText('Inopera 20 Zvi 2027')).toBeVisible();
});

test('the language persists across a restart', async () => {
  const { user, device } = await renderApp({ isSignedIn: false });
  await chooseShona(user);

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Tumira kodhi' })).toBeVisible();
});

test('the request for a one-time code has the language', async () => {
  await requestCodeInShona();

  await waitFor(() =>
    expect(apiServer.listRequests('POST', '/auth/otp/request')[0].body.language).toBe('sn'),
  );
});

test("the server's refusal is shown in the language", async () => {
  apiServer.override('POST', '/auth/otp/request', () => respondWithError(429, 'rate_limited'));

  await requestCodeInShona();

  expect(await screen.findByText(/Waedza kakawanda/)).toBeVisible();
});
