import {
  API_URL,
  captureWhenVisible,
  clickButton,
  DEMO_MANAGER_PHONE,
  editResponses,
  goOffline,
  test,
} from '../support';

const DEMO_MANAGER = { phone: DEMO_MANAGER_PHONE, path: '/manager' };
const STATION_URL = `${API_URL}/managed-stations/*`;

const openTab = (page, name) => page.getByRole('radio', { name }).click();
const clickFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

function addSilentPhone({ attendants, ...staff }) {
  const devices = [{ name: 'itel A70', syncedAt: new Date(Date.now() - 3.2 * 3_600_000) }];
  const [first, ...others] = attendants;
  return { ...staff, attendants: [{ ...first, hasOpenShift: true, devices }, ...others] };
}

function addUnpricedFill({ total, ...sales }) {
  return { ...sales, total: { ...total, unpricedFillCount: 1 } };
}

function makeStatementsNegative({ results: [latest, ...others], next }) {
  const carried = { ...latest, state: 'carried', amountDue: '-19.56' };
  const settled = { ...others.at(-1), amountDue: '-8.20' };
  return { results: [carried, settled], next };
}

function buildHeldFill(outcome, conflictReason, payableLitres) {
  return {
    id: outcome,
    reference: 'ZD-48213907',
    grade: 'diesel',
    litres: '42.5',
    pricePerLitre: '1.5200',
    attendantName: 'Rumbi Zhou',
    redeemedAt: new Date(),
    outcome,
    conflictReason,
    payableLitres,
  };
}

test('sales, staff and station', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ ...DEMO_MANAGER, path: '/' });
  await editResponses(page, `${STATION_URL}/staff`, addSilentPhone);
  await clickFirstButton(page, /Manage your station/);
  await clickButton(page, 'Previous day');
  await captureWhenVisible(page, 'Shifts', 'sales');

  await openTab(page, 'Staff');
  await clickButton(page, 'Invite an attendant');
  await captureWhenVisible(page, 'Unused invite codes', 'staff');
  await clickFirstButton(page, /^Remove /);
  await captureWhenVisible(page, 'Remove attendant', 'remove-attendant');
  await clickButton(page, 'Keep');

  await openTab(page, 'Station');
  await captureWhenVisible(page, 'Opening hours', 'station');
  await clickFirstButton(page, /Every day/);
  await page.getByRole('switch', { name: 'Open 24 hours' }).click();
  await captureWhenVisible(page, 'Save hours', 'hours');
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).last().click();

  await goOffline(page);
  await openTab(page, 'Payouts');
  await captureWhenVisible(page, /offline/, 'offline');
});

test('payouts', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(DEMO_MANAGER);
  await editResponses(page, `${STATION_URL}/held-fills*`, () => ({
    results: [
      buildHeldFill('waiting', 'litres_unavailable', '20.0'),
      buildHeldFill('approved', 'over_offline_cap', '42.5'),
      buildHeldFill('declined', 'code_used', '0.0'),
    ],
    next: null,
  }));
  await openTab(page, 'Payouts');
  await captureWhenVisible(page, /Paid/, 'payouts');

  await clickFirstButton(page, /Held fills/);
  await captureWhenVisible(page, 'Under review', 'held-fills');
  await clickFirstButton(page, /Under review/);
  await captureWhenVisible(page, 'Approved for payment', 'held-fill');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await clickButton(page, 'Back');

  await clickFirstButton(page, /^\$/);
  await captureWhenVisible(page, 'Pump value', 'statement');
  await clickFirstButton(page, /L (Diesel|Blend|Unleaded)/);
  await captureWhenVisible(page, 'Query this line', 'line');
  await clickButton(page, 'Query this line');
  await captureWhenVisible(page, 'Send to Zadza', 'query');
});

test('an unpriced fill, and negative statements', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ ...DEMO_MANAGER, path: '/' });
  await editResponses(page, `${STATION_URL}/sales*`, addUnpricedFill);
  await editResponses(page, `${STATION_URL}/statements`, makeStatementsNegative);
  await clickFirstButton(page, /Manage your station/);
  await clickButton(page, 'Previous day');
  await captureWhenVisible(page, /unreadable code/, 'sales-unpriced');
  await openTab(page, 'Payouts');
  await captureWhenVisible(page, /Settled/, 'payouts-negative');
});

test('not a manager', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ path: '/manager' });
  await captureWhenVisible(page, "You don't manage a station", 'none');
});
