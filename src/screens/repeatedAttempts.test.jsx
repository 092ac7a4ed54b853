// The error of one attempt is removed as soon as the next attempt starts.
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { OTP_CODE } from '../../dev/api/authHandlers';
import { buildPass, buildSecurityStatus, buildUser } from '../../dev/api/fixtures';
import { PUMP_CODE_ID } from '../../dev/api/passCodeHandlers';
import { buildSignInAlert } from '../../dev/api/profileHandlers';
import { respondWithError } from '../../dev/api/responses';
import { buildTransfer, CLAIM_TOKEN } from '../../dev/api/transfersHandlers';
import { createFakeDevice } from '../../dev/device';
import { scanFrames } from '../../dev/testing/attendantScreens';
import { findButton } from '../../dev/testing/queries';
import { apiServer, renderApp } from '../../dev/testing/renderApp';
import { saveLock } from '../features/Lock/lockStorage';
import { encodePumpCode } from '../features/PassCodes/pumpCodeFormat';

const REFUSAL_TEXT = /Too many tries/;

const pressButton = async (name) => userEvent.press(await findButton(name));
const createPendingPromise = () => new Promise(() => {});

/** Refuses the next request to `path`, and leaves the later ones pending. */
function refuseFirstRequest(method, path) {
  apiServer.override(method, path, createPendingPromise);
  apiServer.override(method, path, () => respondWithError(429, 'rate_limited'), { once: true });
}

async function repeatAttempt(buttonName) {
  await pressButton(buttonName);
  await screen.findByText(REFUSAL_TEXT);
  await pressButton(buttonName);
}

test.each([
  ['That was me', 'POST', '/me/sessions/:id/approve'],
  ['Sign it out', 'DELETE', '/me/sessions/:id'],
])('"%s" removes the earlier refusal of a sign-in alert', async (buttonName, method, path) => {
  const security = buildSecurityStatus({ unreviewedSessions: [buildSignInAlert()] });
  await renderApp({ data: { user: buildUser({ security }) }, route: ['Profile'] });
  apiServer.override(method, path, () => HttpResponse.error());
  apiServer.override(method, path, () => respondWithError(409, 'action_expired'), { once: true });
  await pressButton(buttonName);
  await screen.findByText(/nothing was changed/);

  await pressButton(buttonName);

  await screen.findAllByText(/may have gone through/);
  expect(screen.queryByText(/nothing was changed/)).toBeNull();
});

test('Download CSV removes the earlier refusal', async () => {
  await renderApp({ route: ['Activity'] });
  refuseFirstRequest('POST', '/statements');
  await pressButton('Download a statement');

  await repeatAttempt('Download CSV');

  expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
});

test('saving a name removes the earlier refusal', async () => {
  await renderApp({ route: ['Profile'] });
  refuseFirstRequest('PATCH', '/me');
  await pressButton(/Edit name/);

  await repeatAttempt('Save');

  expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
});

test("Send removes the earlier refusal of the sender's name", async () => {
  const data = { passes: [buildPass()], user: buildUser({ displayName: '' }) };
  await renderApp({ data, route: ['Send', {}] });
  refuseFirstRequest('PATCH', '/me');
  fireEvent.changeText(await screen.findByLabelText('Litres to send'), '5');
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Their mobile number'), '077 123 4567');
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('radio', { name: /They use the app/ }));
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Rudo');

  await repeatAttempt('Send 5 L');

  expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
});

test('Resend code removes the earlier refusal', async () => {
  await renderApp({ isSignedIn: false });
  apiServer.database.codeDeliveryStatus = 'failed';
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '077 100 0001');
  await pressButton('Send code');
  await findButton('Resend code');
  refuseFirstRequest('POST', '/auth/otp/request');

  await repeatAttempt('Resend code');

  expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
});

test('Unlock removes the failure of the earlier prompt', async () => {
  const device = createFakeDevice();
  device.biometrics.result = 'failed';
  await saveLock(device.secureStore, true);
  await renderApp({ device });
  await screen.findByText(/couldn't confirm it's you/);
  device.biometrics.authenticate = createPendingPromise;

  await pressButton('Unlock');

  expect(screen.queryByText(/couldn't confirm it's you/)).toBeNull();
});

test('checking pasted rows removes the error of an earlier file', async () => {
  const { device } = await renderApp({ route: ['ImportDrivers'] });
  device.files.pickedText = 'x'.repeat(180_001);
  apiServer.override('POST', '/recipients/import/preview', createPendingPromise);
  fireEvent.changeText(await screen.findByLabelText('Or paste the rows here'), 'Rudo,0771234567');
  await pressButton(/Choose a CSV file/);
  await screen.findByText(/That file is too large/);

  await pressButton('Check the rows');

  expect(screen.queryByText(/That file is too large/)).toBeNull();
});

test('declining a transfer removes the refusal of its claim', async () => {
  const data = { transfers: [buildTransfer()] };
  await renderApp({ data, route: ['Claim', { token: CLAIM_TOKEN }] });
  refuseFirstRequest('POST', '/transfers/:token/:action');
  await pressButton('Accept');
  await screen.findByText(REFUSAL_TEXT);
  await pressButton('Decline');

  await pressButton('Yes, decline');

  expect(screen.queryByText(REFUSAL_TEXT, { includeHiddenElements: true })).toBeNull();
});

test("requesting the old number's code removes the refusal of a passkey's number change", async () => {
  const user = buildUser({ authProviders: ['phone', 'passkey'] });
  await renderApp({ data: { user }, route: ['ChangeNumber'] });
  refuseFirstRequest('POST', '/me/number');
  fireEvent.changeText(await screen.findByLabelText('New mobile number'), '0712345678');
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), OTP_CODE);
  await pressButton('Use my passkey');
  await screen.findByText(REFUSAL_TEXT);
  apiServer.override('POST', '/me/number/codes', createPendingPromise);

  await pressButton('Text my old number');

  expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
});

test("checking an attendant's code removes the error of the previous scan", async () => {
  const pass = buildPass();
  const route = ['PumpScan', { passId: pass.id }];
  const { device } = await renderApp({ data: { passes: [pass] }, route });
  apiServer.override('GET', '/pump-codes/:id', createPendingPromise);
  await scanFrames(device, 'https://example.com');
  await screen.findByText(/isn't an attendant's code/);

  await scanFrames(device, encodePumpCode(PUMP_CODE_ID));

  await screen.findByText('Checking the code…');
  expect(screen.queryByText(/isn't an attendant's code/)).toBeNull();
});
