import { screen } from '@testing-library/react-native';

import { buildSecurityStatus, buildUser, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, setIsOnline } from '../../../dev/testing/renderApp';

const renderWithSecurity = (security, route) =>
  renderApp({ data: { user: buildUser({ security: buildSecurityStatus(security) }) }, route });

describe.each([
  ['Company', '/me', /Buying for a business/],
  ['DeleteAccount', '/me/deletion-check', /is permanent/],
  ['Devices', '/me/sessions', /Sign out any phone/],
  ['LostPhone', '/me/sessions', /What happens/],
  ['Passkeys', '/me/passkeys', /No passkeys yet/],
  ['Profile', '/me', /Company details/],
  ['Restriction', '/me', /Left to use or send/],
  ['SignInMethods', '/me', /Link an account/],
])('%s says that its data may be out of date', (routeName, path, loadedText) => {
  async function loadScreenAndDisconnect() {
    const endsAt = getTimeAfter(HOUR_MS);
    const restriction = { reason: 'passkey', endsAt, remainingLitres: '45.5' };
    const { device } = await renderWithSecurity({ restriction }, [routeName]);
    await screen.findByText(loadedText);
    await setIsOnline(device, false);
    return device;
  }

  test('while offline', async () => {
    await loadScreenAndDisconnect();

    expect(screen.getByText(/You're offline. This may be out of date/)).toBeVisible();
  });

  test('after a failed refetch', async () => {
    const device = await loadScreenAndDisconnect();
    apiServer.override('GET', path, () => respondWithError(500, 'server_error'));

    await setIsOnline(device, true);

    expect(await screen.findByText(/We couldn't refresh this/)).toBeVisible();
  });
});

describe('an objection to a scheduled change', () => {
  async function objectWithError(status, code) {
    const dueAt = getTimeAfter(HOUR_MS);
    const change = { id: crypto.randomUUID(), kind: 'number', newPhoneEnding: '678', dueAt };
    apiServer.override('POST', `/me/scheduled-changes/${change.id}/object`, () =>
      respondWithError(status, code),
    );
    const { user } = await renderWithSecurity({ scheduledChanges: [change] });
    await user.press(await findButton('No, stop it'));
  }

  test('is reported as failed after a refusal', async () => {
    await objectWithError(409, 'change_completed');

    expect(await screen.findByText("That change wasn't stopped")).toBeOnTheScreen();
  });

  test('is not reported as failed when its outcome is unknown', async () => {
    await objectWithError(500, 'action_unconfirmed');

    await screen.findByText(/We couldn't check whether that went through/);
    expect(screen.queryByText("That change wasn't stopped")).toBeNull();
  });
});
