import { readFileSync } from 'node:fs';

import { DAY_MS } from '../../src/constants/durations';
import {
  A4_PAGE,
  API_URL,
  captureScreen,
  captureWhenVisible,
  clickButton,
  controlDevice,
  DEMO_MOTORIST_PHONE,
  editResponses,
  expect,
  goOffline,
  redeemPass,
  test,
} from '../support';

const OWNER = {
  passes: [
    { grade: 'diesel', litres: 60 },
    { grade: 'unleaded', litres: 20 },
  ],
};
const EARLIER_SPENDING = ['68.00', '104.00', '86.40', '142.00', '168.80'];
const STATION = { stationName: 'Msasa Truck Stop' };
const EARLIER_ENTRIES = [
  { type: 'send', litres: '5.0', counterpartyName: 'Farai', sendStatus: 'claimed' },
  { type: 'send', litres: '10.0', sendStatus: 'pending' },
  { type: 'receive', counterpartyName: 'Rutendo Nyashadzashe Chikwanha-Mutasa' },
  { type: 'return', details: { reason: 'expired' } },
  { type: 'merge', litres: '25.0', details: { portions: ['10.0', '15.0'] } },
  { type: 'debt_recovery' },
  { type: 'debt', details: { ...STATION, reason: 'code_replaced' } },
  { type: 'assign', counterpartyName: 'Gogo' },
  { type: 'deposit', grade: '', litres: null, amount: '2500.00' },
  { type: 'reversal', details: STATION },
  { type: 'redeem', isReversed: true, details: STATION },
  { type: 'refund', litres: '0.5', amount: '0.76', details: { reason: 'fraction' } },
  { type: 'refund', litres: null, amount: '32.00', details: { reason: 'late_payment' } },
  { type: 'expiry' },
].map((overrides, index) => ({
  id: `earlier-${index}`,
  refId: crypto.randomUUID(),
  reference: 'ZD-48213907',
  grade: 'diesel',
  litres: '8.0',
  details: {},
  at: new Date(Date.now() - Math.ceil((index + 1) / 4) * DAY_MS).toISOString(),
  ...overrides,
}));

const openTab = (page) => page.getByRole('tab', { name: 'Activity' }).click();

/** On a phone, the sharing adapter embeds the typeface in a PDF. */
function buildFontFaces() {
  return ['500Medium', '700Bold', '800ExtraBold']
    .map((name) => {
      const path = `@expo-google-fonts/plus-jakarta-sans/${name}/PlusJakartaSans_${name}.ttf`;
      const source = `url(data:font/ttf;base64,${readFileSync(require.resolve(path), 'base64')})`;
      return `@font-face { font-family: 'Plus Jakarta Sans'; font-weight: ${parseInt(name)}; src: ${source} }`;
    })
    .join('');
}

/** Adds months of history to the real responses. */
async function addHistory(page) {
  await editResponses(page, `${API_URL}/activity`, ({ results }) => ({
    results: [...results, ...EARLIER_ENTRIES],
    next: null,
  }));
  await editResponses(page, `${API_URL}/activity/totals?*`, ({ results }) => ({
    results: results.map((row, index) => ({ ...row, spent: EARLIER_SPENDING[index] ?? row.spent })),
  }));
}

test('activity', async ({ openSignedInApp }) => {
  const { page, ...owner } = await openSignedInApp(OWNER);
  await redeemPass(owner, 1, '8');
  await addHistory(page);
  await openTab(page);
  await captureWhenVisible(page, 'Sent to Farai', 'list');

  await clickButton(page, 'All types');
  await captureWhenVisible(page, 'Filter by type', 'type-filter');
  await page.getByRole('radio', { name: 'Refunds' }).click();
  await captureWhenVisible(page, 'Nothing to show', 'no-match');
  await clickButton(page, 'Show everything');

  await clickButton(page, 'Download a statement');
  await captureWhenVisible(page, 'Monthly statement', 'statement');
  await clickButton(page, 'Close');

  await page.getByText('Pass expired').scrollIntoViewIfNeeded();
  await captureScreen(page, 'other-types');
});

test('receipts', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await addHistory(page);
  await openTab(page);
  await clickButton(page, /Owed for a fill/);
  await captureWhenVisible(page, 'Share receipt', 'receipt-debt');

  await clickButton(page, 'Back');
  await clickButton(page, /Bought Unleaded/);
  await captureWhenVisible(page, 'Share receipt', 'receipt-purchase');
});

test('the demo motorist', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ phone: DEMO_MOTORIST_PHONE });
  await clickButton(page, /Buying ahead/);
  await captureWhenVisible(page, 'At the pump', 'savings');

  await page.goto('/');
  await openTab(page);
  await captureWhenVisible(page, 'Refunded', 'list-demo');
  await page.getByRole('button', { name: /Hilux/ }).first().click();
  await captureWhenVisible(page, 'Share receipt', 'receipt-fill');

  await clickButton(page, 'Share receipt');
  await page.setContent(await controlDevice(page, ({ sharing }) => sharing.sharedPdfs[0].html));
  await page.addStyleTag({ content: buildFontFaces() });
  await captureScreen(page, 'receipt-pdf', [A4_PAGE]);
});

test('a new fill', async ({ openSignedInApp }) => {
  const { page, ...owner } = await openSignedInApp({ passes: [OWNER.passes[0]] });
  await editResponses(page, `${API_URL}/activity?*`, ({ results }) => ({
    results: results.map((entry) => ({
      ...entry,
      details: { ...entry.details, pricePerLitre: '1.7700', pumpValue: '25.67' },
    })),
    next: null,
  }));
  await clickButton(page, 'Fill up');
  await expect(page.getByText(/Offline ready until/)).toBeVisible();
  await redeemPass(owner, 0, '14.5');
  await captureWhenVisible(page, 'Left on pass', 'receipt-new-fill');
});

test('savings after a fall in price', async ({ openSignedInApp }) => {
  const { page, ...owner } = await openSignedInApp(OWNER);
  const loss = { fillCount: 6, pumpValue: '180.00', cost: '192.40', saved: '-12.40' };
  const savedByMonth = ['0.00', '3.10', '1.20', '-4.30', '0.00', '-12.40'];
  await editResponses(page, `${API_URL}/me`, (user) => ({ ...user, savings: loss }));
  await editResponses(page, `${API_URL}/activity/totals?*`, ({ results }) => ({
    results: results.map((row, index) => ({ ...row, ...loss, saved: savedByMonth[index] })),
  }));
  await page.goto('/');
  await clickButton(page, /Buying ahead/);
  await captureWhenVisible(page, 'Paid extra', 'savings-loss');

  await editResponses(page, `${API_URL}/me`, (user) => ({ ...user, savings: { fillCount: 0 } }));
  // The fill's live event refetches the profile.
  await redeemPass(owner, 0, '8');
  await captureWhenVisible(page, 'Buy fuel', 'savings-empty');
});

test('empty', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openTab(page);
  await captureWhenVisible(page, 'No activity yet', 'empty');
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('the time zone note and a month divider', async ({ openSignedInApp }) => {
    const { page } = await openSignedInApp();
    const at = new Date(Date.now() - 31 * DAY_MS).toISOString();
    const results = [{ ...EARLIER_ENTRIES[0], at }];
    await editResponses(page, `${API_URL}/activity`, () => ({ results, next: null }));
    await openTab(page);
    await captureWhenVisible(page, 'Sent to Farai', 'list-abroad');
  });
});

test('loading and offline', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await page.route(`${API_URL}/activity**`, () => {});
  await openTab(page);
  await captureScreen(page, 'loading');

  await goOffline(page);
  await captureWhenVisible(page, /Check your data/, 'offline');
});
