import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildPass, buildUser } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { navigationRef } from '../../navigation/navigationRef';

jest.mock('../../features/Attendant/useUnsyncedRedemptionCount');
beforeEach(() => useUnsyncedRedemptionCount.mockReturnValue(0));

const openDeletion = (data) => renderApp({ data, route: ['DeleteAccount'] });

async function confirmCreditAndDelete(user) {
  await user.press(await screen.findByRole('checkbox', { name: /Give up my \$4.80 credit/ }));
  await user.press(await findButton('Delete my account'));
  await user.press(await findButton('Delete for good'));
}

test('a blocking pass links to its own screen', async () => {
  const pass = buildPass();
  const blocker = { type: 'pass', id: pass.id, grade: 'unleaded', litres: '20.0', amount: null };
  const { user } = await openDeletion({ passes: [pass], deletionBlockers: [blocker] });
  expect(await findButton('Delete my account')).toBeDisabled();

  await user.press(await findButton(/Unleaded pass/));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PassDetail',
    params: { passId: pass.id },
  });
});

test('a long list of blockers ends with the count of the rest', async () => {
  const buildBlocker = () => ({
    type: 'pass',
    id: crypto.randomUUID(),
    grade: 'diesel',
    litres: '5.0',
    amount: null,
  });

  await openDeletion({ deletionBlockers: Array.from({ length: 200 }, buildBlocker) });

  expect(await screen.findByText('And 180 more')).toBeVisible();
  expect(screen.getAllByText(/Diesel pass/)).toHaveLength(20);
});

test('a payout, which cannot be cancelled once approved, offers no cancellation', async () => {
  const blocker = {
    type: 'payout',
    id: crypto.randomUUID(),
    grade: null,
    litres: null,
    amount: '5.00',
  };

  await openDeletion({ deletionBlockers: [blocker] });

  expect(await screen.findByText("Wait until it's paid")).toBeVisible();
});

test('credit below the smallest payout is promised no payout', async () => {
  await openDeletion({ user: buildUser({ creditBalance: '0.40' }) });

  expect(await screen.findByText(/check in Profile whether we can pay it out/)).toBeVisible();
});

test('unsynced fills block deletion', async () => {
  useUnsyncedRedemptionCount.mockReturnValue(2);

  await openDeletion();

  expect(await findButton(/2 fills waiting to sync/)).toBeVisible();
  expect(await findButton('Delete my account')).toBeDisabled();
});

test('credit blocks deletion until it is confirmed', async () => {
  await openDeletion({ user: buildUser({ creditBalance: '4.80' }) });

  expect(await findButton('Delete my account')).toBeDisabled();
});

test('deletion sends the confirmed credit and returns to Welcome', async () => {
  const { user } = await openDeletion({ user: buildUser({ creditBalance: '4.80' }) });

  await confirmCreditAndDelete(user);

  await findButton('Send code');
  expect(apiServer.listRequests('DELETE', '/me')[0].query).toEqual({ confirmedCredit: '4.80' });
});

test('a changed balance needs a new confirmation', async () => {
  const { user, database } = await openDeletion({ user: buildUser({ creditBalance: '4.80' }) });
  apiServer.override('DELETE', '/me', () => {
    database.user.creditBalance = '36.80';
    return respondWithError(409, 'credit_not_confirmed');
  });

  await confirmCreditAndDelete(user);
  await screen.findByText(/Your credit has changed/);
  await user.press(await findButton('Keep my account'));

  expect(await screen.findByRole('checkbox', { name: /\$36.80/ })).not.toBeChecked();
});

test('a deletion whose response is lost is reported as done', async () => {
  const { user } = await openDeletion({ user: buildUser({ creditBalance: '4.80' }) });
  apiServer.override('DELETE', '/me', () =>
    respondWithError(401, 'session_expired', { details: { reason: 'account_deleted' } }),
  );
  apiServer.override('DELETE', '/me', () => HttpResponse.error(), { once: true });

  await confirmCreditAndDelete(user);

  expect(await screen.findByText(/Your account is deleted/)).toBeVisible();
});

test('fuel that waits to be claimed is a warning, not a blocker', async () => {
  const incomingTransfers = [{ claimToken: 'TOKEN', grade: 'blend', litres: '12.0' }];

  await openDeletion({ deletionWarnings: { incomingTransfers, unsettledPurchases: [] } });

  expect(await findButton(/Blend is waiting for you/)).toBeVisible();
  expect(await findButton('Delete my account')).toBeEnabled();
});
