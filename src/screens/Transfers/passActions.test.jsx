import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildPass, buildUser, DAY_MS, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, setIsOnline } from '../../../dev/testing/renderApp';

const findCheckbox = (name) => screen.findByRole('checkbox', { name });

function openAction(routeName, pass, otherPasses = []) {
  const data = { passes: [pass, ...otherPasses] };
  return renderApp({ data, route: [routeName, { passId: pass.id }] });
}

/** Holds the response to `POST path`, and returns a function that sends it as a 201 with `body`. */
function holdResponse(path) {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  apiServer.override('POST', path, () => response);
  return (body) => resolveResponse(HttpResponse.json(body, { status: 201 }));
}

/** Reconnects, and waits until the app has cached one refresh and started the next. */
async function refreshPasses(device) {
  const countRefreshes = () => apiServer.listRequests('GET', '/passes/changes').length;
  const initialCount = countRefreshes();
  for (const expectedCount of [initialCount + 1, initialCount + 2]) {
    await setIsOnline(device, false);
    await setIsOnline(device, true);
    await waitFor(() => expect(countRefreshes()).toBeGreaterThanOrEqual(expectedCount));
  }
}

test.each(['Split', 'Merge'])('%s shows the debt that blocks it', async (routeName) => {
  const passes = [buildPass(), buildPass()];
  const user = buildUser({ debts: [{ grade: 'diesel', litres: '8.0' }] });

  await renderApp({ data: { passes, user }, route: [routeName, { passId: passes[0].id }] });

  expect(await screen.findByText(/Buy Diesel to settle it/)).toBeVisible();
});

describe('Split', () => {
  async function splitEvenly() {
    const app = await openAction('Split', buildPass({ remainingLitres: '12.5' }));
    await app.user.press(await findButton('Split evenly'));
    return app;
  }

  test('shows the remainder and disables Confirm until the sum is exact', async () => {
    await openAction('Split', buildPass());

    fireEvent.changeText(await screen.findByLabelText('Litres for pass 1'), '12,5');

    expect(screen.getByText(/7.5 L still to share out/)).toBeVisible();
    expect(await findButton('Confirm')).toBeDisabled();
  });

  test('asks before typed portions are discarded', async () => {
    const { user } = await splitEvenly();

    await user.press(await findButton('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('does not call an unanswered split unsaved', async () => {
    const pass = buildPass();
    const { user } = await openAction('Split', pass);
    await user.press(await findButton('Split evenly'));
    apiServer.dropNextResponse('POST', `/passes/${pass.id}/split`, { staysUnreachable: true });
    await user.press(await findButton('Confirm'));
    await screen.findByText(/may have gone through/);

    await user.press(await findButton('Back'));

    expect(screen.queryByText(/hasn't been saved/)).toBeNull();
  });

  test('sends even portions', async () => {
    const { user } = await splitEvenly();

    await user.press(await findButton('Confirm'));

    expect(await screen.findByText('Your pass is split')).toBeVisible();
    const request = apiServer.requests.find(({ path }) => path.endsWith('/split'));
    expect(request.body).toEqual({ portions: ['6.3', '6.2'] });
  });

  test('shows its result after a lost response', async () => {
    const { user } = await splitEvenly();
    apiServer.dropNextResponse('POST', `/passes/${apiServer.database.passes[0].id}/split`);

    await user.press(await findButton('Confirm'));

    expect(await screen.findByText('Your pass is split')).toBeVisible();
  });

  test('replaces the cached pass even if the refetch fails', async () => {
    const { user } = await splitEvenly();
    apiServer.override('GET', '/passes/changes', () => HttpResponse.error());

    await user.press(await findButton('Confirm'));
    await user.press(await findButton('Done'));

    expect(await findButton(/6.3 L of 6.3 L/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /12.5 L of/ })).toBeNull();
  });

  test('a late response does not restore a portion that has since been sent', async () => {
    const { database, device, user } = await splitEvenly();
    const passes = ['6.3', '6.2'].map((remainingLitres) => buildPass({ remainingLitres }));
    const sendResponse = holdResponse('/passes/:passId/split');
    await user.press(await findButton('Confirm'));
    database.passes = [passes[0]];
    await refreshPasses(device);

    sendResponse({ passes });
    await user.press(await findButton('Done'));

    expect(await findButton(/6.3 L of/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /6.2 L of/ })).toBeNull();
  });

  test('keeps the portions and shows the reason when the server refuses', async () => {
    const { user } = await splitEvenly();
    apiServer.override('POST', '/passes/:passId/split', () =>
      respondWithError(409, 'portions_mismatch', { details: { remainingLitres: '4.5' } }),
    );

    await user.press(await findButton('Confirm'));

    expect(await screen.findByText('Portions must add up to 4.5 L.')).toBeVisible();
    expect(screen.getByLabelText('Litres for pass 1')).toHaveDisplayValue('6.3');
  });

  test('is disabled offline', async () => {
    const { device } = await splitEvenly();

    await setIsOnline(device, false);

    expect(await findButton('Confirm')).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeVisible();
  });
});

describe('Merge', () => {
  const buildDieselPass = (overrides) => buildPass({ grade: 'diesel', ...overrides });

  test('shows the total and the earliest expiry before Confirm', async () => {
    const olderPass = buildDieselPass({
      remainingLitres: '15.0',
      expiresAt: getTimeAfter(9 * DAY_MS),
    });
    const { user } = await openAction('Merge', buildDieselPass({ remainingLitres: '10.0' }), [
      olderPass,
    ]);

    await user.press(await findCheckbox(/15 L of 15 L/));

    expect(screen.getByText('25 L Diesel')).toBeVisible();
    expect(screen.getByText('19 Jan 2027')).toBeVisible();
  });

  test.each([
    ['warns of the lost refund for a refundable pass', HOUR_MS, 1],
    ['does not mention a refund after the refund period', -HOUR_MS, 0],
  ])('%s', async (_title, offsetMs, expectedCount) => {
    const otherPass = buildPass({
      remainingLitres: '7.0',
      refundableUntil: getTimeAfter(offsetMs),
    });
    const { user } = await openAction('Merge', buildPass(), [otherPass]);

    await user.press(await findCheckbox(/7 L of 7 L/));

    expect(screen.queryAllByText(/can't be refunded/)).toHaveLength(expectedCount);
  });

  test('disables the other grades once a pass is selected', async () => {
    const passes = [
      buildDieselPass(),
      buildDieselPass({ remainingLitres: '7.0' }),
      buildPass(),
      buildPass(),
    ];
    const { user } = await renderApp({ data: { passes }, route: ['Merge', {}] });

    await user.press(await findCheckbox(/7 L of 7 L/));

    expect(screen.getAllByRole('checkbox', { name: /Unleaded/, disabled: true })).toHaveLength(2);
  });

  test('shows its result after a lost response', async () => {
    const { user } = await openAction('Merge', buildPass(), [
      buildPass({ remainingLitres: '7.0' }),
    ]);
    await user.press(await findCheckbox(/7 L of 7 L/));
    apiServer.dropNextResponse('POST', '/passes/merge');

    await user.press(await findButton('Confirm'));

    expect(await screen.findByText('Your passes are merged')).toBeVisible();
  });

  test('does not offer a pass that is in transfer', async () => {
    await openAction('Merge', buildPass(), [buildPass({ status: 'pending_transfer' })]);

    expect(await screen.findByText('Nothing to merge')).toBeVisible();
  });
});

describe('Refund', () => {
  test('reports the cost that went to credit, even if the response is lost', async () => {
    const pass = buildPass({ refundableUntil: getTimeAfter(HOUR_MS) });
    const { user } = await openAction('Refund', pass);
    apiServer.dropNextResponse('POST', `/passes/${pass.id}/refund`);

    await user.press(await findButton('Refund $32.00'));

    expect(await screen.findByText('$32.00 added to your credit')).toBeVisible();
  });

  test('does not call an unanswered refund impossible when its period ends', async () => {
    const pass = buildPass({ refundableUntil: getTimeAfter(HOUR_MS) });
    const { database, device, user } = await openAction('Refund', pass);
    holdResponse('/passes/:passId/refund');
    await user.press(await findButton('Refund $32.00'));

    database.now += 2 * HOUR_MS;
    await refreshPasses(device);

    expect(screen.queryByText("This pass can't be refunded")).toBeNull();
  });

  test('explains a pass that is past its refund period', async () => {
    await openAction('Refund', buildPass({ refundableUntil: getTimeAfter(-HOUR_MS) }));

    expect(await screen.findByText("This pass can't be refunded")).toBeVisible();
  });
});

test.each(['Send', 'Split', 'Refund'])('%s says where a pass is in use', async (routeName) => {
  const reservation = {
    stationName: 'Avondale',
    reservedAt: getTimeAfter(0),
    expiresAt: getTimeAfter(HOUR_MS / 4),
  };

  await openAction(routeName, buildPass({ reservation }));

  expect(await screen.findByText('In use at Avondale')).toBeVisible();
});
