import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { OTP_CODE } from '../../../dev/api/authHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer, renderApp, restartApp } from '../../../dev/testing/renderApp';

async function submitPhone(text) {
  const app = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), text);
  await app.user.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function submitCode(code) {
  const app = await submitPhone('077 100 0001');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  return app;
}

function listRequestedPhones() {
  return apiServer.listRequests('POST', '/auth/otp/request').map(({ body }) => body.phone);
}

describe('Welcome', () => {
  test('rejects an invalid number without a request', async () => {
    await submitPhone('077 12');

    expect(await screen.findByText(/isn't a valid mobile number/)).toBeVisible();
    expect(listRequestedPhones()).toEqual([]);
  });

  test('selects the country of a pasted international number', async () => {
    await renderApp({ isSignedIn: false });

    fireEvent.changeText(screen.getByLabelText('Mobile number'), '+44 7400 123456');

    expect(screen.getByRole('button', { name: 'Country code: United Kingdom +44' })).toBeVisible();
  });

  test('parses the number with the country chosen in the picker', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await user.press(screen.getByRole('button', { name: /Country code: Zimbabwe/ }));
    fireEvent.changeText(screen.getByLabelText('Search by country or code'), 'south af');
    await user.press(screen.getByRole('radio', { name: /South Africa/ }));
    fireEvent.changeText(screen.getByLabelText('Mobile number'), '082 123 4567');
    await user.press(screen.getByRole('button', { name: 'Send code' }));

    await screen.findByText('Enter your code');
    expect(listRequestedPhones()).toEqual(['+27821234567']);
  });

  test('states the wait of a limit and offers support', async () => {
    apiServer.override('POST', '/auth/otp/request', () =>
      respondWithError(429, 'otp_request_limit', { details: { retryAfterSeconds: 2500 } }),
    );

    await submitPhone('0771000001');

    expect(await screen.findByText(/too many codes. Try again in 42 minutes/)).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Contact support' })).toBeVisible();
  });

  test('opens the terms', async () => {
    const { user, device } = await renderApp({ isSignedIn: false });

    await user.press(await screen.findByRole('link', { name: 'Terms of use' }));

    expect(device.system.openedUrls).toEqual(['https://zadza.example/terms']);
  });

  test('continues to the code screen when a code was sent moments ago', async () => {
    apiServer.override('POST', '/auth/otp/request', () =>
      respondWithError(429, 'otp_resend_too_soon', {
        details: { retryAfterSeconds: 19, codeId: crypto.randomUUID() },
      }),
    );

    await submitPhone('0771000001');

    expect(await screen.findByRole('button', { name: /Resend code in 0:1\d/ })).toBeDisabled();
  });
});

describe('VerifyCode', () => {
  test.each([OTP_CODE, `Your Zadza code is ${OTP_CODE}. It lasts 5 minutes.`])(
    'signs in with "%s"',
    async (text) => {
      await submitCode(text);

      expect(await screen.findByText('No passes yet')).toBeVisible();
    },
  );

  test('keeps the session after a restart', async () => {
    const { device } = await submitCode(OTP_CODE);
    await screen.findByText('No passes yet');

    await restartApp(device);

    expect(await screen.findByText('No passes yet')).toBeVisible();
  });

  test('clears a wrong code and shows the tries left', async () => {
    await submitCode('000000');

    expect(await screen.findByText("That code isn't right. Tries left: 4.")).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test.each([
    [400, 'otp_replaced', /A new request replaced that code/],
    [400, 'otp_attempts_exceeded', /Too many wrong tries/],
    [403, 'account_suspended', /is suspended/],
  ])('explains %i %s', async (status, code, expectedText) => {
    apiServer.override('POST', '/auth/otp/verify', () => respondWithError(status, code));

    await submitCode(OTP_CODE);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('signs in although the first response is lost', async () => {
    apiServer.dropNextResponse('POST', '/auth/otp/verify');

    await submitCode(OTP_CODE);

    await screen.findByText('No passes yet');
    const [first, second] = apiServer.listRequests('POST', '/auth/otp/verify');
    expect(second.body.installationId).toBe(first.body.installationId);
  });

  test('says that the SMS failed, and allows a resend at once', async () => {
    apiServer.database.codeDeliveryStatus = 'failed';

    await submitPhone('0771000001');

    await screen.findByText(/couldn't send the text message/);
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('says that an SMS which the gateway did not confirm may not arrive', async () => {
    apiServer.database.codeDeliveryStatus = 'unconfirmed';

    await submitPhone('0771000001');

    expect(await screen.findByText(/can't tell whether our text message/)).toBeVisible();
  });

  describe('after the countdown', () => {
    beforeEach(() =>
      apiServer.override('POST', '/auth/otp/request', () =>
        HttpResponse.json({ codeId: crypto.randomUUID(), resendAfterSeconds: 1 }),
      ),
    );

    test('says that text messages are slow if the SMS is still queued', async () => {
      apiServer.database.codeDeliveryStatus = 'sending';

      await submitPhone('0771000001');

      expect(await screen.findByText(/Text messages are slow/)).toBeVisible();
    });

    test('does not say that text messages are slow if the status request fails', async () => {
      apiServer.override('GET', '/auth/otp/deliveries/:id', () => HttpResponse.error());

      await submitPhone('0771000001');

      await screen.findByRole('button', { name: 'Resend code' });
      expect(screen.queryByText(/Text messages are slow/)).toBeNull();
    });
  });

  test("adopts the account's language", async () => {
    apiServer.database.user.language = 'sn';

    await submitCode(OTP_CODE);

    expect(await screen.findByRole('tab', { name: /Akaundi/ })).toBeVisible();
    expect(apiServer.listRequests('PATCH', '/me')).toEqual([]);
  });

  test('offers to set a name after the lock', async () => {
    apiServer.database.user.displayName = '';
    const { user } = await submitCode(OTP_CODE);

    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(await screen.findByRole('button', { name: /Add your name/ })).toBeVisible();
  });

  test('resends the code once the countdown has ended', async () => {
    apiServer.override(
      'POST',
      '/auth/otp/request',
      () => HttpResponse.json({ codeId: crypto.randomUUID(), resendAfterSeconds: 1 }),
      { once: true },
    );
    const { user } = await submitPhone('0771000001');

    await user.press(await screen.findByRole('button', { name: 'Resend code' }));

    await waitFor(() => expect(listRequestedPhones()).toHaveLength(2));
    expect(await screen.findByRole('button', { name: /Resend code in/ })).toBeDisabled();
  });
});
