import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivityEntry, STATEMENT_CSV } from '../../../dev/api/activityHandlers';
import { DAY_MS, getTimeAfter } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import {
  apiServer,
  navigateTo,
  renderApp,
  restartApp,
  setIsOnline,
} from '../../../dev/testing/renderApp';

const REDEMPTION = buildActivityEntry();
const SEND = buildActivityEntry({
  type: 'send',
  grade: 'diesel',
  counterpartyName: 'Farai',
  sendStatus: 'claimed',
  details: {},
  at: getTimeAfter(-20 * DAY_MS),
});

async function openActivity(data) {
  const app = await renderApp({
    data: { activity: [REDEMPTION, SEND], ...data },
    route: ['Activity'],
  });
  await screen.findAllByText('Avondale Service Station');
  return app;
}

test('entries are grouped by day', async () => {
  await openActivity();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '21 Dec 2026' })).toBeOnTheScreen();
});

test('a divider starts each earlier month', async () => {
  await openActivity();

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('refunds are their own figure', async () => {
  await openActivity({ monthTotals: { '2027-01': { spent: '16.00', refunded: '1.06' } } });

  expect(await screen.findByLabelText('Refunded $1.06')).toBeOnTheScreen();
});

test('the totals name the grade that they cover', async () => {
  const { user } = await openActivity();

  await user.press(screen.getByRole('button', { name: 'All grades' }));
  await user.press(screen.getByRole('radio', { name: 'Diesel' }));

  expect(await screen.findByText('Diesel only')).toBeOnTheScreen();
});

test('the whole list shows offline after a restart with a filter on', async () => {
  const { user, device } = await openActivity();
  await user.press(screen.getByRole('button', { name: 'All grades' }));
  await user.press(screen.getByRole('radio', { name: 'Diesel' }));
  await waitFor(() =>
    expect(apiServer.listRequests('GET', '/activity').at(-1).query.grade).toBe('diesel'),
  );
  await screen.findByText(/Farai/);
  await setIsOnline(device, false);

  await restartApp(device);
  await navigateTo('Activity');

  expect(await screen.findByText('Avondale Service Station')).toBeVisible();
});

test.each([
  ['All types', 'Sent'],
  ['All grades', 'Diesel'],
])('the %s menu filters the list', async (menuLabel, choiceLabel) => {
  const { user } = await openActivity();

  await user.press(screen.getByRole('button', { name: menuLabel }));
  await user.press(screen.getByRole('radio', { name: choiceLabel }));

  expect(await screen.findByText('Sent to Farai')).toBeOnTheScreen();
  expect(screen.queryByText('Avondale Service Station')).not.toBeOnTheScreen();
});

test('an earlier month shows its own totals and entries', async () => {
  const { user } = await openActivity({ monthTotals: { '2026-12': { spent: '123.20' } } });

  await user.press(await screen.findByRole('radio', { name: 'December 2026, $123.20' }));

  expect(await screen.findByText('Sent to Farai')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent $123.20')).toBeOnTheScreen();
  expect(screen.queryByText('Avondale Service Station')).not.toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await openActivity({ activity: [...Array.from({ length: 30 }, buildActivityEntry), SEND] });

  fireEvent(screen.getByTestId('activity-list'), 'endReached');

  expect(await screen.findByText('Sent to Farai')).toBeOnTheScreen();
});

test('a receipt opens from the stored list after an offline start', async () => {
  const { user, device } = await openActivity();
  await setIsOnline(device, false);
  await restartApp(device);
  await navigateTo('Activity');

  await user.press(await screen.findByText('Avondale Service Station'));

  expect(await screen.findByText('12 L')).toBeOnTheScreen();
});

test('a receipt opened by its fill is shared as a PDF', async () => {
  const { user, device } = await renderApp({
    data: { activity: [REDEMPTION] },
    route: ['Receipt', { refId: REDEMPTION.refId, type: 'redeem' }],
  });

  await user.press(await screen.findByRole('button', { name: 'Share receipt' }));

  expect(device.sharing.sharedPdfs).toEqual([
    {
      fileName: 'zadza-receipt-ZD-48213907.pdf',
      html: expect.stringMatching(/Avondale Service Station.*8\sL Unleaded.*12\sL/s),
    },
  ]);
});

test('a statement is shared once the job has written it', async () => {
  const { user, device } = await openActivity();

  await user.press(screen.getByRole('button', { name: 'Download a statement' }));
  await user.press(screen.getByRole('radio', { name: 'Dec 2026' }));
  await user.press(screen.getByRole('button', { name: 'Download CSV' }));

  await waitFor(() => expect(device.sharing.sharedTextFiles).toHaveLength(1));
  expect(device.sharing.sharedTextFiles[0]).toEqual({
    fileName: 'zadza-statement-2026-12.csv',
    mimeType: 'text/csv',
    text: `\uFEFF${STATEMENT_CSV}`,
  });
});

test('a refused statement shows the reason', async () => {
  apiServer.override('POST', '/statements', () =>
    respondWithError(400, 'invalid_input', { message: 'That month hasn’t started yet.' }),
  );
  const { user } = await openActivity();

  await user.press(screen.getByRole('button', { name: 'Download a statement' }));
  await user.press(screen.getByRole('button', { name: 'Download CSV' }));

  expect(await screen.findByText('That month hasn’t started yet.')).toBeOnTheScreen();
});
