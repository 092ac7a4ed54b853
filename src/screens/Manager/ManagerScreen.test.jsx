import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { RefreshControl } from 'react-native';

import {
  buildHeldFill,
  buildManagedStation,
  buildStaffMember,
  buildStatementLine,
  buildStationStatement,
} from '../../../dev/api/managerHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { buildCase } from '../../../dev/api/supportHandlers';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const TODAYS_SALES = { '2027-01-10': { fillCount: 19, litres: '412.5', amount: '717.68' } };

function openManager(...stations) {
  const managedStations = stations.map(buildManagedStation);
  return renderApp({ data: { managedStations }, route: ['Manager'] });
}

async function typeQuery(user, lineName, text) {
  await user.press(await findButton(lineName));
  await user.press(await findButton('Query this line'));
  await user.paste(await screen.findByLabelText("What's wrong with this line?"), text);
}

test('a day that fails to load does not show the figures of the day before it', async () => {
  const { user } = await openManager({ salesByDay: TODAYS_SALES });
  await screen.findByText('$717.68');
  apiServer.override('GET', '/managed-stations/:stationId/sales', () =>
    respondWithError(404, 'not_found'),
  );

  await user.press(await findButton('Previous day'));

  expect(await screen.findByText('Yesterday')).toBeVisible();
  expect(screen.queryByText('$717.68')).toBeNull();
});

test('another station shows its own sales', async () => {
  const { user } = await openManager({ salesByDay: TODAYS_SALES }, { name: 'Ascot Motors' });
  await screen.findByText('$717.68');
  await user.press(await findButton('Switch station'));

  await user.press(await screen.findByRole('radio', { name: /Ascot Motors/ }));

  expect(await screen.findByText('$0.00')).toBeVisible();
});

test('the next payout is the oldest statement that is due', async () => {
  const statements = [
    buildStationStatement({ amountDue: '30.00' }),
    buildStationStatement({ amountDue: '20.00' }),
    buildStationStatement({ amountDue: '10.00', state: 'paid' }),
  ];

  await openManager({ statements });

  expect(await findButton(/Your next payout/)).toHaveTextContent(/\$20\.00/);
});

test('an attendant leaves the list, also if the removal’s response is lost', async () => {
  const attendant = buildStaffMember();
  const { user, database } = await openManager({ attendants: [attendant] });
  const [station] = database.managedStations;
  apiServer.dropNextResponse(
    'DELETE',
    `/managed-stations/${station.id}/attendants/${attendant.id}`,
  );
  await user.press(await screen.findByRole('radio', { name: 'Staff' }));
  await user.press(await findButton('Remove Rumbi Zhou'));

  await user.press(await findButton('Remove attendant'));

  expect(await screen.findByText('No attendants yet')).toBeVisible();
});

test('a removal is not promised to stop a phone that is offline', async () => {
  const { user } = await openManager({ attendants: [buildStaffMember()] });
  await user.press(await screen.findByRole('radio', { name: 'Staff' }));

  await user.press(await findButton('Remove Rumbi Zhou'));

  expect(await screen.findByText(/stops taking fills once it connects/)).toBeVisible();
});

test('a saved change of stock is shown, also if the refetch fails', async () => {
  const { user } = await openManager({ grades: ['diesel'] });
  await user.press(await screen.findByRole('radio', { name: 'Station' }));
  apiServer.override('GET', '/managed-stations', () => respondWithError(503, 'unavailable'));

  await user.press(await screen.findByRole('switch', { name: /Diesel/, checked: true }));

  expect(await screen.findByRole('switch', { name: /Diesel/, checked: false })).toBeVisible();
});

test('a fill with an unanswered query cannot be queried again', async () => {
  const line = buildStatementLine();
  const { user, database } = await openManager({
    statements: [buildStationStatement()],
    lines: [line],
  });
  database.cases.push(buildCase({ subjectId: line.fill.id }));
  await user.press(await findButton(/Your next payout/));

  await user.press(await findButton(/Unleaded/));

  expect(await findButton('See your query')).toBeVisible();
  expect(screen.queryByText('Query this line')).toBeNull();
});

test('a late answer to one query keeps the text typed for another line', async () => {
  const lines = [buildStatementLine(), buildStatementLine({ id: 2, litres: '5.0' })];
  const { user, database } = await openManager({ statements: [buildStationStatement()], lines });
  const supportCase = buildCase();
  database.cases.push(supportCase);
  let sendResponse;
  apiServer.override(
    'POST',
    '/managed-stations/:stationId/statement-lines/1/cases',
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await user.press(await findButton(/Your next payout/));
  await typeQuery(user, /8 L/, 'Too few litres');
  await user.press(await findButton('Send to Zadza'));
  await user.press(await findButton('Close'));
  await typeQuery(user, /5 L/, 'Wrong price');

  sendResponse(HttpResponse.json(supportCase, { status: 201 }));
  await screen.findByText('Received');
  await user.press(await findButton('Back'));
  await user.press(await findButton(/5 L/));

  expect(await screen.findByDisplayValue('Wrong price')).toBeVisible();
});

test('the Station tab shows a change of stock from another phone', async () => {
  const { user, database } = await openManager({ grades: ['diesel'] });
  const stationTab = await screen.findByRole('radio', { name: 'Station' });
  database.managedStations[0].grades = [];

  await user.press(stationTab);

  expect(await screen.findByRole('switch', { name: /Diesel/, checked: false })).toBeVisible();
});

test('refreshing a statement shows its payment', async () => {
  const statement = buildStationStatement();
  const { user } = await openManager({ statements: [statement], lines: [buildStatementLine()] });
  await user.press(await findButton(/Your next payout/));
  await findButton(/Unleaded/);
  Object.assign(statement, { state: 'paid', paidAt: '2027-01-10T08:00:00Z' });

  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText('Paid 10 Jan 2027')).toBeVisible();
});

test('the sheet of a held fill shows the outcome of the latest refetch', async () => {
  const fill = buildHeldFill({ outcome: 'waiting' });
  const { user } = await openManager({ heldFills: [fill] });
  await user.press(await screen.findByRole('radio', { name: 'Payouts' }));
  await user.press(await findButton(/Held fills/));
  await user.press(await findButton(/Unleaded/));
  fill.outcome = 'declined';

  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText(/Not paid\./)).toBeVisible();
});

test('an attendant with no signed-in phone is not said to have never synced', async () => {
  const { user } = await openManager({ attendants: [buildStaffMember({ devices: [] })] });

  await user.press(await screen.findByRole('radio', { name: 'Staff' }));

  expect(await screen.findByText('No signed-in phone has synced')).toBeVisible();
});

test('an inactive station is not said to be shown to customers', async () => {
  const { user } = await openManager({ active: false });

  await user.press(await screen.findByRole('radio', { name: 'Station' }));

  await screen.findByText('Opening hours');
  expect(screen.queryByText(/Customers see your stock/)).toBeNull();
});

test('an inactive station’s invite cannot be shared', async () => {
  const invite = { id: crypto.randomUUID(), code: 'ABCDE12345', expiresAt: '2027-01-17T08:00:00Z' };
  const { user } = await openManager({ active: false, invites: [invite] });

  await user.press(await screen.findByRole('radio', { name: 'Staff' }));

  await findButton('Cancel ABCDE 12345');
  expect(screen.queryByRole('button', { name: 'Share ABCDE 12345' })).toBeNull();
});

test('an unanswered stock change is said to have possibly gone through', async () => {
  const { user, database } = await openManager({});
  const stockPath = `/managed-stations/${database.managedStations[0].id}/stock`;
  apiServer.dropNextResponse('PUT', stockPath, { staysUnreachable: true });
  await user.press(await screen.findByRole('radio', { name: 'Station' }));

  await user.press(await screen.findByRole('switch', { name: /Diesel/ }));

  expect(await screen.findByText(/may have gone through/)).toBeVisible();
});

describe('after a manager event', () => {
  const receiveEvent = (device) =>
    act(async () => device.webSocket.sockets.at(-1).receive({ type: 'manager' }));

  async function removeManager({ database, device }) {
    database.managedStations = [];
    await receiveEvent(device);
  }

  test('a removed manager no longer sees the sales', async () => {
    const app = await openManager({ salesByDay: TODAYS_SALES });
    await screen.findByText('$717.68');

    await removeManager(app);

    expect(await screen.findByText("You don't manage a station")).toBeVisible();
  });

  test('a removed manager no longer sees an open statement', async () => {
    const app = await openManager({ statements: [buildStationStatement()] });
    await app.user.press(await findButton(/Your next payout/));
    await screen.findByText('Pump value');

    await removeManager(app);

    expect(await screen.findByText('You no longer manage this station')).toBeVisible();
  });

  test('a removed manager no longer sees the held fills', async () => {
    const app = await openManager({ heldFills: [buildHeldFill()] });
    await app.user.press(await screen.findByRole('radio', { name: 'Payouts' }));
    await app.user.press(await findButton(/Held fills/));
    await findButton(/Unleaded/);

    await removeManager(app);

    expect(await screen.findByText('You no longer manage this station')).toBeVisible();
  });

  test('a reactivated station is no longer said to refuse passes', async () => {
    const { database, device } = await openManager({ active: false });
    await screen.findByText(/isn't accepting Zadza passes/);
    database.managedStations[0].active = true;

    await receiveEvent(device);

    await waitFor(() => expect(screen.queryByText(/isn't accepting Zadza passes/)).toBeNull());
  });
});

describe('a failed refetch marks as stale', () => {
  const STATEMENTS_PATH = '/managed-stations/:stationId/statements';

  async function refreshWithError(path) {
    apiServer.override('GET', path, () => respondWithError(429, 'rate_limited'));
    await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  }

  test('the next payout', async () => {
    await openManager({ statements: [buildStationStatement()] });
    await findButton(/Your next payout/);

    await refreshWithError(STATEMENTS_PATH);

    expect(await screen.findByText(/may be out of date/)).toBeVisible();
  });

  test('the summary of a statement', async () => {
    const station = { statements: [buildStationStatement()], lines: [buildStatementLine()] };
    const { user } = await openManager(station);
    await user.press(await findButton(/Your next payout/));
    await findButton(/Unleaded/);

    await refreshWithError(`${STATEMENTS_PATH}/:statementId`);

    expect(await screen.findByText(/may be out of date/)).toBeVisible();
  });
});
