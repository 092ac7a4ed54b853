import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { OTP_CODE } from '../../../dev/api/authHandlers';
import { buildSecurityStatus, buildUser, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { buildSession, buildSignInAlert } from '../../../dev/api/profileHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, restartApp, setIsOnline } from '../../../dev/testing/renderApp';
import { getErrorText } from '../../utils/errorText';

const RESTRICTION = { reason: 'passkey', endsAt: getTimeAfter(HOUR_MS), remainingLitres: '45.5' };

function renderWithSecurity(security, route, data) {
  const user = buildUser({
    authProviders: ['phone', 'passkey'],
    security: buildSecurityStatus(security),
  });
  return renderApp({ data: { user, ...data }, route });
}

describe('a restricted phone', () => {
  test('states its litres and its end time', async () => {
    await renderWithSecurity({ restriction: RESTRICTION });

    expect(await screen.findByText(/use or send 45.5\sL until 10 Jan 2027, 10:41/)).toBeVisible();
  });

  test('is told that its sign-in is new, because the phone may not be', async () => {
    await renderWithSecurity({ restriction: RESTRICTION });

    expect(await screen.findByText(/This sign-in is new/)).toBeVisible();
  });

  test('is not promised a way to lift the limit, which a dormant account lacks', () => {
    expect(getErrorText({ code: 'session_restricted' })).toMatch(/shows when the limit ends/);
  });

  test('loses its limit with a passkey, although the response is lost', async () => {
    const { user } = await renderWithSecurity({ restriction: RESTRICTION }, ['Restriction']);
    apiServer.dropNextResponse('POST', '/me/passkey-approval');

    await user.press(await findButton('Use my passkey'));

    expect(await screen.findByText('This phone has no limit')).toBeVisible();
  });

  function renderWithOtherSession(attributes) {
    const sessions = [buildSession({ isCurrent: true }), buildSession(attributes)];
    const restriction = { ...RESTRICTION, reason: 'other_session' };
    return renderWithSecurity({ restriction }, ['Restriction'], { sessions });
  }

  test('is told to ask an unrestricted phone for approval', async () => {
    await renderWithOtherSession({ restrictedUntil: null });

    expect(await screen.findByText('Approve on your other phone')).toBeVisible();
  });

  test('is not told to ask a phone that cannot approve it', async () => {
    await renderWithOtherSession({ restrictedUntil: RESTRICTION.endsAt });

    await findButton(/I lost my phone/);
    expect(screen.queryByText('Approve on your other phone')).toBeNull();
  });

  test('is told to use its passkey before a lost phone report blocks that', async () => {
    await renderWithSecurity({ restriction: RESTRICTION }, ['LostPhone']);

    expect(await screen.findByText(/Use your passkey first/)).toBeVisible();
  });
});

describe("another phone's sign-in", () => {
  const session = buildSignInAlert({ restrictedUntil: RESTRICTION.endsAt });

  test.each([
    ['That was me', 'POST', `/me/sessions/${session.id}/approve`, 'That phone is approved'],
    ['Sign it out', 'DELETE', `/me/sessions/${session.id}`, 'They could sign in again'],
  ])('"%s" succeeds although the response is lost', async (label, method, path, expectedText) => {
    const { user } = await renderWithSecurity({ unreviewedSessions: [session] }, ['Profile']);
    apiServer.dropNextResponse(method, path);

    await user.press(await findButton(label));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is not attributed to a new phone', async () => {
    await renderWithSecurity({ unreviewedSessions: [session] }, ['Profile']);

    expect(await screen.findByText(/^A phone signed in to your account/)).toBeOnTheScreen();
  });

  test('is not assumed to be a theft after "Sign it out"', async () => {
    const { user } = await renderWithSecurity({ unreviewedSessions: [session] }, ['Profile']);

    await user.press(await findButton('Sign it out'));

    expect(await screen.findByText(/^If that wasn't you, someone got/)).toBeOnTheScreen();
  });

  test('can be denied after that phone has signed out', async () => {
    const endedSession = buildSignInAlert({ hasEnded: true });
    const { user } = await renderWithSecurity({ unreviewedSessions: [endedSession] }, ['Profile']);

    await user.press(await findButton("That wasn't me"));

    expect(await screen.findByText('They could sign in again')).toBeOnTheScreen();
  });

  test.each([
    ['That was me', 'That sign-in is confirmed'],
    ["That wasn't me", 'That sign-in has ended'],
  ])('"%s" for an ended session reports only on that sign-in', async (label, expectedText) => {
    const endedSession = buildSignInAlert({ hasEnded: true });
    const { user } = await renderWithSecurity({ unreviewedSessions: [endedSession] }, ['Profile']);

    await user.press(await findButton(label));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('closes its sheet when a third phone answers', async () => {
    const { device, database } = await renderWithSecurity({ unreviewedSessions: [session] });
    await findButton('That was me');
    await setIsOnline(device, false);
    database.user.security.unreviewedSessions = [];

    await setIsOnline(device, true);

    await waitFor(() => expect(screen.queryByText('Was this you?')).toBeNull());
  });

  test('keeps a banner after its sheet is closed', async () => {
    const { user } = await renderWithSecurity({ unreviewedSessions: [session] });

    await user.press(await findButton('Close'));

    expect(await findButton('Review')).toBeVisible();
  });
});

describe("after another phone's restriction has ended", () => {
  const restrictedUntil = getTimeAfter(-HOUR_MS);

  test('its alert says that it can use all the fuel', async () => {
    await renderWithSecurity({ unreviewedSessions: [buildSignInAlert({ restrictedUntil })] });

    expect(await screen.findByText(/can use all your fuel/)).toBeVisible();
  });

  test('the device list does not mark it as limited', async () => {
    const sessions = [buildSession({ isCurrent: true }), buildSession({ restrictedUntil })];
    await renderWithSecurity({}, ['Devices'], { sessions });

    await screen.findByText('This phone');
    expect(screen.queryByText('Limited')).toBeNull();
  });
});

test('a scheduled number change can be stopped', async () => {
  const dueAt = getTimeAfter(48 * HOUR_MS);
  const change = { id: crypto.randomUUID(), kind: 'number', newPhoneEnding: '678', dueAt };
  const { user } = await renderWithSecurity({ scheduledChanges: [change] });

  await user.press(await findButton('No, stop it'));

  await waitFor(() => expect(screen.queryByText(/number ending in 678/)).toBeNull());
});

test('a phone that a new one signed out can freeze the account after a restart', async () => {
  apiServer.override('GET', '/me', () =>
    respondWithError(401, 'session_expired', { details: { reason: 'revoked_by_new_phone' } }),
  );
  const { user, device, database } = await renderApp();
  await findButton('Freeze account');
  await restartApp(device);

  await user.press(await findButton('Freeze account'));
  await user.press(await findButton('Yes, freeze it'));

  await screen.findByText(/Your account was frozen/);
  expect(apiServer.listRequests('POST', '/auth/freeze')[0].body).toEqual({ token: database.token });
});

test('a lost phone report leaves out a phone that the user deselects', async () => {
  const [lostSession, keptSession] = [buildSession(), buildSession({ deviceName: 'iPhone 15' })];
  const sessions = [buildSession({ isCurrent: true }), lostSession, keptSession];
  const { user } = await renderApp({ data: { sessions }, route: ['LostPhone'] });

  await user.press(await screen.findByRole('checkbox', { name: /iPhone 15/ }));
  await user.press(await findButton('Secure my account'));

  await screen.findByText('That phone is signed out');
  const [{ body }] = apiServer.listRequests('POST', '/me/lost-phone');
  expect(body).toEqual({ sessionIds: [lostSession.id] });
});

describe('a number change with a passkey', () => {
  async function requestNewNumberCode() {
    const { user } = await renderWithSecurity({}, ['ChangeNumber']);
    fireEvent.changeText(await screen.findByLabelText('New mobile number'), '0712345678');
    await user.press(await findButton('Send code'));
    return user;
  }

  async function submitChange(user, newNumberCode) {
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), newNumberCode);
    await user.press(await findButton('Use my passkey'));
  }

  test('succeeds although the response is lost', async () => {
    apiServer.dropNextResponse('POST', '/me/number');

    await submitChange(await requestNewNumberCode(), OTP_CODE);

    expect(await screen.findByText('Your number is changed')).toBeVisible();
  });

  test("returns to the new number's code if that is wrong", async () => {
    await submitChange(await requestNewNumberCode(), '000000');

    await screen.findByText(/That code isn't right/);
    expect(screen.getByText('Confirm your new number')).toBeVisible();
  });

  test('returns to the resent code, not to the one whose SMS failed', async () => {
    let failedCodeId;
    apiServer.override('GET', '/auth/otp/deliveries/:id', ({ params: { id } }) => {
      failedCodeId ??= id;
      return HttpResponse.json({ status: id === failedCodeId ? 'failed' : 'sent' });
    });
    const user = await requestNewNumberCode();
    await user.press(await findButton('Resend code'));
    await screen.findByText(/We sent a 6-digit code/);

    await submitChange(user, '000000');

    await screen.findByText(/That code isn't right/);
    expect(screen.queryByText(/We couldn't send/)).toBeNull();
  });
});

describe("a number change with the old number's code", () => {
  async function requestOldNumberCode() {
    const app = await renderWithSecurity({}, ['ChangeNumber']);
    fireEvent.changeText(await screen.findByLabelText('New mobile number'), '0712345678');
    await app.user.press(await findButton('Send code'));
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), OTP_CODE);
    await app.user.press(await findButton('Text my old number'));
    await screen.findByText('Confirm your old number');
    return app;
  }

  test("clears the previous code's error after a resend", async () => {
    apiServer.override('POST', '/me/number/codes', () =>
      HttpResponse.json({ codeId: crypto.randomUUID(), resendAfterSeconds: 0 }),
    );
    const { user } = await requestOldNumberCode();
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');
    await screen.findByText(/That code isn't right/);

    await user.press(await findButton('Resend code'));

    await waitFor(() => expect(screen.queryByText(/That code isn't right/)).toBeNull());
  });

  test('asks for the current number after another phone has changed it', async () => {
    const { device, database } = await requestOldNumberCode();
    await setIsOnline(device, false);
    database.user.phone = '+263781112222';

    await setIsOnline(device, true);

    expect(await screen.findByText(/your old number, 078\s111\s2222/)).toBeVisible();
  });

  test('shows the result once the account is on the new number', async () => {
    const { device, database } = await requestOldNumberCode();
    await setIsOnline(device, false);
    database.user.phone = '+263712345678';

    await setIsOnline(device, true);

    expect(await screen.findByText('Your number is changed')).toBeVisible();
  });
});
