import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildPass, buildUser, DAY_MS, getTimeAfter } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, setAppState } from '../../../dev/testing/renderApp';

const respondWithServerError = () => respondWithError(500, 'server_error');

test("shows the credit, and each grade's litres with today's price", async () => {
  const passes = [
    buildPass({ remainingLitres: '12.0' }),
    buildPass({ remainingLitres: '45.5' }),
    buildPass({ grade: 'diesel' }),
    buildPass({ grade: 'diesel', status: 'pending_transfer' }),
  ];

  await renderApp({ data: { passes, user: buildUser({ creditBalance: '4.80' }) } });

  expect(await screen.findByLabelText('Credit: $4.80')).toBeVisible();
  expect(await screen.findByLabelText('Unleaded: 57.5 L, Today $1.60 / L')).toBeVisible();
  expect(screen.getByLabelText('Diesel: 20 L, Today $1.52 / L')).toBeVisible();
});

test("the empty state shows today's prices", async () => {
  await renderApp();

  expect(await screen.findByText('$1.52')).toBeVisible();
  expect(await screen.findByText('No passes yet')).toBeVisible();
});

test("litres on drivers' passes count as the owner's", async () => {
  const balances = [{ grade: 'diesel', litres: '40.0' }];
  const fleet = {
    recipientCount: 1,
    driverCount: 1,
    leftLitres: '40.0',
    balances,
    recentRecipients: [],
  };
  apiServer.override('GET', '/fleet', () => HttpResponse.json(fleet));

  await renderApp();

  expect(await screen.findByLabelText(/^Diesel: 40\sL.*40\sL with others/)).toBeVisible();
  expect(screen.queryByText(/No passes yet|No active passes/)).toBeNull();
});

test('a loss from buying ahead opens its chart like a saving', async () => {
  const savings = { fillCount: 2, pumpValue: '30.00', cost: '32.50', saved: '-2.50' };
  const { user } = await renderApp({
    data: { user: buildUser({ savings }), monthTotals: { '2027-01': savings } },
  });

  await user.press(await findButton('Buying ahead has cost you $2.50 more'));

  expect(await screen.findByLabelText('Paid extra $2.50')).toBeVisible();
});

test("a card names the pass's grade, litres, status and expiry", async () => {
  await renderApp({
    data: { passes: [buildPass({ originalLitres: '20.0', remainingLitres: '12.0' })] },
  });

  expect(
    await findButton('Unleaded pass, 12 L of 20 L, Active, Expires 10 Jan 2028'),
  ).toBeVisible();
});

test('passes that wait to be claimed come after the usable ones', async () => {
  const passes = [buildPass({ status: 'pending_transfer' }), buildPass({ grade: 'diesel' })];
  await renderApp({ data: { passes } });

  const [firstCard] = await screen.findAllByRole('button', { name: / pass, / });

  expect(firstCard).toHaveAccessibleName(/^Diesel/);
});

test('the eye button hides the balances', async () => {
  const { user } = await renderApp({ data: { user: buildUser({ creditBalance: '4.80' }) } });
  await screen.findByText('$4.80');

  await user.press(screen.getByRole('button', { name: 'Hide balances' }));

  expect(screen.queryByText('$4.80')).toBeNull();
});

test('renders only the first cards of a long list', async () => {
  await renderApp({ data: { passes: Array.from({ length: 120 }, () => buildPass()) } });

  await screen.findByText('2,400 L');

  expect(screen.getAllByText('Unleaded').length).toBeLessThan(30);
});

describe('Fill up', () => {
  const passes = [
    buildPass({ shortCode: 'AAAAA11111' }),
    buildPass({ shortCode: 'BBBBB22222', grade: 'diesel', expiresAt: getTimeAfter(DAY_MS) }),
  ];

  test('shows the code of the pass that expires first', async () => {
    const { user } = await renderApp({ data: { passes } });

    await user.press(await findButton('Fill up'));

    expect(await screen.findByText('BBBBB 22222')).toBeVisible();
  });

  test('shows the pass that was chosen last time', async () => {
    const { user } = await renderApp({ data: { passes } });
    await user.press(await findButton('Fill up'));
    await user.press(await findButton('Use another pass'));
    await user.press(screen.getByRole('radio', { name: /Unleaded pass/ }));
    await user.press(await findButton('Close'));

    await user.press(await findButton('Fill up'));

    expect(await screen.findByText('AAAAA 11111')).toBeVisible();
  });
});

test('explains a debt', async () => {
  const debts = [{ grade: 'diesel', litres: '7.5' }];
  const { user } = await renderApp({ data: { user: buildUser({ debts }) } });
  await screen.findByText(/You owe 7.5 L/);

  await user.press(await findButton('Why?'));

  expect(screen.getByText(/filled up while it had no connection/)).toBeVisible();
});

test('Retry loads the passes after a server error', async () => {
  let isFailing = true;
  apiServer.override('GET', '/passes/changes', () =>
    isFailing ? respondWithServerError() : undefined,
  );
  const { user } = await renderApp();
  const retryButton = await findButton('Retry');
  isFailing = false;

  await user.press(retryButton);

  expect(await screen.findByText('No passes yet')).toBeVisible();
});

test('a failed refresh keeps the passes and says that they may be stale', async () => {
  await renderApp({ data: { passes: [buildPass()] } });
  await findButton(/Unleaded pass/);
  apiServer.override('GET', '/passes/changes', respondWithServerError);

  await setAppState('active');

  expect(await screen.findByText(/may be out of date/)).toBeVisible();
  expect(await findButton(/Unleaded pass/)).toBeVisible();
});

test('a 401 opens Welcome with an explanation', async () => {
  apiServer.override('GET', '/me', () => respondWithError(401, 'not_authenticated'));

  await renderApp();

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
});

test('Past passes lists only closed passes', async () => {
  const passes = [
    buildPass(),
    buildPass({ grade: 'blend', status: 'merged', remainingLitres: '0.0' }),
  ];
  const { user } = await renderApp({ data: { passes } });

  await user.press(await findButton('Past passes'));

  expect(await findButton(/Blend pass.*Merged/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Unleaded pass/ })).toBeNull();
});

test('an expired pass shows no litres before the server has emptied it', async () => {
  const passes = [buildPass({ status: 'expired' })];

  await renderApp({ data: { passes }, route: ['PastPasses'] });

  expect(await findButton(/Unleaded pass, 0.L of 20.L, Expired/)).toBeVisible();
});
