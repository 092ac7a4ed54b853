import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { OTP_CODE } from '../../../dev/api/authHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { buildTransfer, CLAIM_TOKEN } from '../../../dev/api/transfersHandlers';
import { apiServer, renderApp, restartApp } from '../../../dev/testing/renderApp';

const OFFER_TITLE = 'Farai Ncube sent you fuel';
const LINKS = [`https://zadza.example/claim/${CLAIM_TOKEN}`, `zadza://claim/${CLAIM_TOKEN}`];

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function openClaim({ isSignedIn, ...overrides } = {}) {
  const data = { transfers: [buildTransfer(overrides)] };
  return renderApp({ data, isSignedIn, route: ['Claim', { token: CLAIM_TOKEN }] });
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '077 100 0001');
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), OTP_CODE);
}

describe.each(LINKS)('%s', (url) => {
  test('opens the claim on a cold start, signed out', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(url);

    await renderApp({ data: { transfers: [buildTransfer()] }, isSignedIn: false });

    expect(await screen.findByText(OFFER_TITLE)).toBeVisible();
  });

  test('opens the claim in the running app', async () => {
    await renderApp({ data: { transfers: [buildTransfer()] } });
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;

    await act(async () => handleUrl({ url }));

    expect(await screen.findByText(OFFER_TITLE)).toBeVisible();
  });
});

test('a link opens the claim although the phone is slow to report it', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 300, LINKS[0])),
  );

  await renderApp({ data: { transfers: [buildTransfer()] } });

  expect(await screen.findByText(OFFER_TITLE)).toBeVisible();
});

test('a transfer to the number of the user is accepted from Passes', async () => {
  await renderApp({ data: { transfers: [buildTransfer({ channel: 'sms' })] } });

  await pressButton(/5 L Diesel from Farai Ncube/);
  await pressButton('Accept');

  expect(await screen.findByText('5 L is yours')).toBeVisible();
});

test('Accept while signed out claims after sign-in', async () => {
  await openClaim({ isSignedIn: false });

  await pressButton('Accept');
  await signIn();

  expect(await screen.findByText('5 L is yours')).toBeVisible();
});

test('Accept while signed out asks again if the fuel would pay a debt', async () => {
  const { database } = await openClaim({ isSignedIn: false });
  await pressButton('Accept');
  database.transfers[0].debtLitres = '5.0';

  await signIn();

  expect(await screen.findByText(/If you accept, 5 L of this/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  expect(database.transfers[0].status).toBe('pending');
});

test('Decline returns the fuel after a confirmation', async () => {
  await openClaim();

  await pressButton('Decline');
  await pressButton('Yes, decline');

  expect(await screen.findByText(/went back to the sender/)).toBeVisible();
});

test('an open claim survives a restart during sign-in', async () => {
  const { device } = await openClaim({ isSignedIn: false });
  await pressButton('Accept');

  await restartApp(device);

  expect(await screen.findByText(OFFER_TITLE)).toBeVisible();
});

test('a claim that the user closed is not reopened', async () => {
  const { device } = await openClaim();
  await screen.findByText(OFFER_TITLE);
  await pressButton('Close');

  await restartApp(device);

  expect(await screen.findByText('No passes yet')).toBeVisible();
});

test('a claim that someone else made first is explained', async () => {
  const { database } = await openClaim();
  apiServer.override('POST', '/transfers/:token/claim', () => {
    Object.assign(database.transfers[0], { status: 'claimed', viewerRole: 'other' });
    return respondWithError(409, 'transfer_claimed');
  });

  await pressButton('Accept');

  expect(await screen.findByText('Already claimed')).toBeVisible();
});

test('a user with the wrong number can sign out and keep the claim', async () => {
  await openClaim({ viewerRole: 'other', toPhoneEnding: '567' });

  await pressButton('Sign out and switch account');

  expect(await screen.findByText('The number ending in 567')).toBeVisible();
});

test.each([
  [{ status: 'claimed' }, "You've claimed this fuel"],
  [{ status: 'cancelled' }, 'This transfer was cancelled'],
  [{ status: 'expired' }, 'This link has expired'],
  [{ viewerRole: 'sender' }, 'You sent this fuel'],
  [{ claimToken: 'ANOTHER' }, "This link doesn't work"],
])('a transfer with %j cannot be accepted', async (overrides, expectedTitle) => {
  await openClaim(overrides);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a claim that pays a debt says so before and after', async () => {
  await openClaim({ litres: '12.0', debtLitres: '12.0' });
  await screen.findByText(/If you accept, 12 L of this goes to pay it/);

  await pressButton('Accept');

  expect(await screen.findByText('12 L paid your debt')).toBeVisible();
  expect(screen.queryByText(/ready to use/)).toBeNull();
});

test('a claim whose response was lost shows its result', async () => {
  await openClaim();
  apiServer.dropNextResponse('POST', `/transfers/${CLAIM_TOKEN}/claim`);

  await pressButton('Accept');

  expect(await screen.findByText('5 L is yours')).toBeVisible();
});
