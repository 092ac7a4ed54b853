import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import QRCode from 'react-native-qrcode-svg';

import { buildPass, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { DEVICE_KEY } from '../../../dev/api/offlineTokens';
import { PUMP_CODE_ID } from '../../../dev/api/passCodeHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { CLAIMS, TOKEN } from '../../../dev/testing/attendant';
import { pressButton, scanFrames } from '../../../dev/testing/attendantScreens';
import {
  apiServer,
  renderApp,
  restartApp,
  setAppState,
  setIsOnline,
} from '../../../dev/testing/renderApp';
import { decodeLiveCode } from '../../features/PassCodes/liveCodeFormat';
import { encodePumpCode } from '../../features/PassCodes/pumpCodeFormat';
import { hasValidSignature } from '../../features/PassCodes/signatures';

const readProof = () => decodeLiveCode(screen.UNSAFE_getByType(QRCode).props.value).proof;

async function openCode(overrides) {
  const pass = buildPass({ id: CLAIMS.passId, offlineToken: TOKEN, ...overrides });
  const app = await renderApp({ data: { passes: [pass] } });
  await pressButton('Fill up');
  await screen.findByLabelText('Pass QR code');
  return app;
}

test('one tap after an offline launch shows a code that this phone signed', async () => {
  const { device } = await openCode();
  await setIsOnline(device, false);
  await restartApp(device);

  await pressButton('Fill up');

  await screen.findByLabelText('Pass QR code');
  expect(hasValidSignature(readProof(), DEVICE_KEY.publicKey)).toBe(true);
});

test('offline, the code warns that its balance may be out of date', async () => {
  const { device } = await openCode();

  await setIsOnline(device, false);

  expect(screen.getByText(/Litres may be out of date/)).toBeVisible();
});

test('the code is redrawn on return to the app', async () => {
  await openCode();
  const { signature } = readProof();
  await setAppState('background');

  await setAppState('active');

  expect(readProof().signature).not.toEqual(signature);
});

test('a limit is signed into the code', async () => {
  await openCode();

  await pressButton('Set a limit');
  fireEvent.press(await screen.findByRole('radio', { name: 'Up to 10 L' }));

  await waitFor(() => expect(readProof().limit).toBe(100));
});

test('screenshots are blocked only while the code is on screen', async () => {
  const { device } = await openCode();
  const wasPrevented = device.screenCapture.getIsPrevented();

  await pressButton('Close');

  await waitFor(() => expect(device.screenCapture.getIsPrevented()).toBe(false));
  expect(wasPrevented).toBe(true);
});

test('a reserved pass says where it is filling', async () => {
  const times = { reservedAt: getTimeAfter(0), expiresAt: getTimeAfter(HOUR_MS / 4) };

  await openCode({ reservation: { stationName: 'Avondale', ...times } });

  expect(screen.getByText('Filling at Avondale')).toBeVisible();
});

test("scanning an attendant's code offers the pass after a confirmation", async () => {
  const { device, database } = await openCode();
  await pressButton('Scan a code');
  await scanFrames(device, encodePumpCode(PUMP_CODE_ID));
  await screen.findByText('Fill up at Avondale Service Station?');
  apiServer.dropNextResponse('POST', `/pump-codes/${PUMP_CODE_ID}/offer`);

  await pressButton('Use this pass');

  await screen.findByText('Pass offered to Avondale Service Station');
  expect(decodeLiveCode(database.offeredPassCode).token.claims.passId).toBe(CLAIMS.passId);
});

describe('an offer to an attendant', () => {
  const OFFER_PATH = `/pump-codes/${PUMP_CODE_ID}/offer`;

  async function openOfferDialog() {
    const app = await openCode();
    await pressButton('Scan a code');
    await scanFrames(app.device, encodePumpCode(PUMP_CODE_ID));
    await screen.findByText('Fill up at Avondale Service Station?');
    return app;
  }

  const confirmOffer = () => userEvent.press(screen.getByRole('button', { name: 'Use this pass' }));

  test("drops the first attempt's error when it is retried", async () => {
    await openOfferDialog();
    apiServer.override('POST', OFFER_PATH, () => respondWithError(409, 'action_expired'));
    await confirmOffer();
    await screen.findByText(/nothing was changed/);
    apiServer.override('POST', OFFER_PATH, () => new Promise(() => {}));

    await confirmOffer();

    expect(screen.queryByText(/nothing was changed/)).toBeNull();
  });

  test('leaves Fill up open when its answer comes late', async () => {
    const { device } = await openOfferDialog();
    apiServer.dropNextResponse('POST', OFFER_PATH, { staysUnreachable: true });
    await confirmOffer();
    await screen.findAllByText(/may have gone through/);
    await pressButton('Close');
    await setIsOnline(device, false);

    await setIsOnline(device, true);

    await screen.findByText('Pass offered to Avondale Service Station');
    expect(screen.getByLabelText('Pass QR code')).toBeVisible();
  });
});

describe('the merge offer', () => {
  async function openOffer(refundableUntil) {
    await renderApp({ data: { passes: [buildPass(), buildPass({ refundableUntil })] } });
    await pressButton('Fill up');
    await screen.findByText(/on 2 passes/);
  }

  test('warns that it ends the refund of a refundable pass', async () => {
    await openOffer(getTimeAfter(HOUR_MS));

    expect(screen.getByText(/can't be refunded/)).toBeVisible();
  });

  test('does not mention a refund whose time has passed', async () => {
    await openOffer(getTimeAfter(-HOUR_MS));

    expect(screen.queryByText(/can't be refunded/)).toBeNull();
  });

  test('says once that an unanswered merge may have gone through', async () => {
    await openOffer(null);
    apiServer.override('POST', '/passes/merge', () => HttpResponse.error());

    fireEvent.press(screen.getByRole('button', { name: 'Merge' }));

    expect(await screen.findAllByText(/may have gone through/)).toHaveLength(1);
  });
});
