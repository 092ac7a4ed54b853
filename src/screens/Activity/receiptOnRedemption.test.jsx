import { act, screen, waitFor } from '@testing-library/react-native';

import { buildActivityEntry } from '../../../dev/api/activityHandlers';
import { buildPass, buildRedemption, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const findReceiptHeading = (options) =>
  screen.findByRole('heading', { name: 'You filled 8 L Unleaded' }, options);

/** Opens a pass's code, then records a fill on the server and returns the app's socket. */
async function redeemShownPass({ redeemedAt }) {
  const pass = buildPass();
  const { database, device } = await renderApp({
    data: { passes: [pass] },
    route: ['PassCode', { passId: pass.id }],
  });
  await screen.findByText(/Offline ready until/);

  const redemption = buildRedemption({ passId: pass.id, redeemedAt });
  pass.remainingLitres = '12.0';
  database.redemptions.push(redemption);
  database.activity.push(
    buildActivityEntry({
      refId: redemption.id,
      details: { passId: pass.id, remainingLitres: '12.0' },
    }),
  );
  return { pass, socket: device.webSocket.sockets.at(-1) };
}

test('the code turns into the receipt on a fill event', async () => {
  const { socket } = await redeemShownPass({ redeemedAt: getTimeAfter(HOUR_MS) });

  await act(async () => socket.receive({ type: 'redemption' }));

  expect(await findReceiptHeading()).toBeOnTheScreen();
});

test('a fill that was missed while disconnected appears when the socket opens', async () => {
  const { socket } = await redeemShownPass({ redeemedAt: getTimeAfter(HOUR_MS) });

  await act(async () => socket.accept());

  expect(await findReceiptHeading()).toBeOnTheScreen();
});

test('an earlier offline fill that syncs leaves the code open', async () => {
  const { pass, socket } = await redeemShownPass({ redeemedAt: getTimeAfter(-HOUR_MS) });

  await act(async () => socket.receive({ type: 'redemption' }));
  await waitFor(() =>
    expect(apiServer.listRequests('GET', `/passes/${pass.id}/redemptions`)).toHaveLength(1),
  );

  await expect(findReceiptHeading({ timeout: 500 })).rejects.toThrow();
  expect(screen.getByText(/Offline ready until/)).toBeOnTheScreen();
});
