import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/api/fixtures';
import { buildPasskey } from '../../../dev/api/profileHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { createFakeDevice } from '../../../dev/device';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, restartApp, setIsOnline } from '../../../dev/testing/renderApp';

describe('Profile', () => {
  async function saveName(name) {
    const { user } = await renderApp({ route: ['Profile'] });
    await user.press(await findButton('Edit name'));
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await user.press(await findButton('Save'));
  }

  test('shows a saved name', async () => {
    await saveName(' Rudo Ncube ');

    expect(await screen.findByText('Rudo Ncube')).toBeVisible();
  });

  test('keeps the typed name when saving fails', async () => {
    apiServer.override('PATCH', '/me', () => respondWithError(429, 'rate_limited'));

    await saveName('Rudo Ncube');

    await screen.findByText(/Too many tries/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rudo Ncube');
  });

  test('deletes shared files at sign-out', async () => {
    const { user, device } = await renderApp({ route: ['Profile'] });
    await device.sharing.sharePdf({ html: '<p>Voucher</p>', fileName: 'voucher.pdf' });

    await user.press(await findButton(/Sign out/));
    await user.press(await findButton('Yes, sign out'));

    await waitFor(() => expect(device.sharing.sharedPdfs).toEqual([]));
  });

  test('turns SMS receipts off', async () => {
    const { user, database } = await renderApp({ route: ['Profile'] });

    await user.press(await screen.findByRole('switch', { name: /SMS receipts/ }));

    await waitFor(() => expect(database.user.smsReceipts).toBe(false));
  });

  test('an unanswered setting is said to have possibly gone through', async () => {
    const { user } = await renderApp({ route: ['Profile'] });
    const receiptsSwitch = await screen.findByRole('switch', { name: /SMS receipts/ });
    apiServer.dropNextResponse('PATCH', '/me', { staysUnreachable: true });

    await user.press(receiptsSwitch);

    expect(await screen.findByText(/Saving your profile:.*may have gone through/)).toBeVisible();
  });

  test('shows a saved setting although the profile cannot be fetched again', async () => {
    const { user } = await renderApp({ route: ['Profile'] });
    const receiptsSwitch = await screen.findByRole('switch', { name: /SMS receipts/ });
    apiServer.override('GET', '/me', () => respondWithError(500, 'server_error'));
    const fetchCount = apiServer.listRequests('GET', '/me').length;

    await user.press(receiptsSwitch);

    await waitFor(() => expect(apiServer.listRequests('GET', '/me')).toHaveLength(fetchCount + 1));
    await waitFor(() => expect(receiptsSwitch).not.toBeChecked());
  });

  test('saves a language chosen offline, also after a restart', async () => {
    const { user, device, database } = await renderApp({ route: ['Profile'] });
    await findButton('Edit name');
    await setIsOnline(device, false);
    await user.press(await findButton(/Language/));
    await user.press(screen.getByRole('radio', { name: 'isiNdebele' }));
    await restartApp(device);

    await setIsOnline(device, true);

    await waitFor(() => expect(database.user.language).toBe('nd'));
  });

  test('sends a sign-out made offline once the connection returns', async () => {
    const { user, device } = await renderApp({ route: ['Profile'] });
    await findButton('Edit name');
    await setIsOnline(device, false);
    await user.press(await findButton(/Sign out/));
    await user.press(await findButton('Yes, sign out'));
    await findButton('Send code');
    const getPendingToken = () => device.secureStore.getItem('signedOutToken');
    expect(await getPendingToken()).toBe(apiServer.database.token);

    await setIsOnline(device, true);

    await waitFor(async () => expect(await getPendingToken()).toBeNull());
  });

  test('saves only the edited company details', async () => {
    const { user } = await renderApp({ route: ['Company'] });

    fireEvent.changeText(await screen.findByLabelText('Company name'), 'Moyo Haulage');
    await user.press(await findButton('Save'));

    await screen.findByText('Company details saved');
    expect(apiServer.listRequests('PATCH', '/me')[0].body).toEqual({ companyName: 'Moyo Haulage' });
  });
});

test('an identity that this phone cannot use can still be unlinked', async () => {
  const device = createFakeDevice();
  device.socialSignIn.providers = [];
  const data = { user: buildUser({ authProviders: ['phone', 'apple'] }) };
  const { user, database } = await renderApp({ device, data, route: ['SignInMethods'] });

  await user.press(await findButton('Unlink Apple'));
  await user.press(screen.getAllByRole('button', { name: 'Unlink' }).at(-1));

  await screen.findByText('Apple is unlinked');
  expect(database.user.authProviders).toEqual(['phone']);
});

test('a renamed passkey shows its new label', async () => {
  const { user } = await renderApp({ data: { passkeys: [buildPasskey()] }, route: ['Passkeys'] });

  await user.press(await findButton('Rename Pixel 8'));
  fireEvent.changeText(screen.getByLabelText('Passkey name'), 'Work phone');
  await user.press(await findButton('Save'));

  expect(await screen.findByText('Work phone')).toBeVisible();
});

test('Help calls the support number', async () => {
  const { user, device } = await renderApp({ route: ['Help'] });

  await user.press(await findButton(/Call us/));

  expect(device.system.openedUrls).toEqual(['tel:+263770000000']);
});
