import { act, screen } from '@testing-library/react-native';

import { buildActivityEntry } from '../../../dev/api/activityHandlers';
import { buildUser, getTimeAfter } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { buildCase, buildPayout } from '../../../dev/api/supportHandlers';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const ENTRY = buildActivityEntry({ id: '7' });
const RECEIPT_ROUTE = ['Receipt', { activityId: ENTRY.id }];

async function fillInReport() {
  const app = await renderApp({ data: { activity: [ENTRY] }, route: RECEIPT_ROUTE });
  await app.user.press(await findButton('Report a problem'));
  await app.user.press(await screen.findByRole('radio', { name: 'The litres are wrong' }));
  await app.user.paste(screen.getByLabelText('Tell us what happened'), 'The pump showed 5 L.');
  return app;
}

describe('a report', () => {
  test('whose response was lost is opened once, and shown', async () => {
    const { user, database } = await fillInReport();
    apiServer.dropNextResponse('POST', '/cases');

    await user.press(await findButton('Send report'));

    expect(await screen.findByText('Our answer will come here and by SMS.')).toBeVisible();
    expect(database.cases).toHaveLength(1);
  });

  test('is not discarded without a question', async () => {
    const { user } = await fillInReport();

    await user.press(await findButton('Back'));

    expect(await findButton('Discard')).toBeVisible();
  });

  test('that is unanswered replaces Report a problem on its receipt', async () => {
    const cases = [buildCase({ subjectId: ENTRY.refId, status: 'in_progress' })];
    await renderApp({ data: { activity: [ENTRY], cases }, route: RECEIPT_ROUTE });

    expect(await screen.findByText("We're looking into it")).toBeVisible();
    expect(screen.queryByText('Report a problem')).toBeNull();
  });

  test('shows its answer from the list', async () => {
    const answer = { status: 'answered', answer: 'We corrected it.', answeredAt: getTimeAfter(0) };
    const { user } = await renderApp({ data: { cases: [buildCase(answer)] }, route: ['Cases'] });

    await user.press(await findButton(/The litres are wrong/));

    expect(await screen.findByText('We corrected it.')).toBeVisible();
  });
});

async function cancelPayoutWithoutCreditRefetch(creditBalance) {
  const data = { user: buildUser({ creditBalance }), payouts: [buildPayout()] };
  const { user } = await renderApp({ data, route: ['Payout'] });
  await user.press(await findButton('Cancel payout'));
  apiServer.override('GET', '/me', () => respondWithError(429, 'rate_limited'));
  await user.press(await findButton('Return it to credit'));
}

describe('a payout', () => {
  test('whose response was lost is requested once, and shown', async () => {
    const data = { user: buildUser({ creditBalance: '32.00' }) };
    const { user, database } = await renderApp({ data, route: ['Payout'] });
    await user.press(await screen.findByRole('radio', { name: 'EcoCash' }));
    await user.press(await findButton('Request payout'));
    apiServer.dropNextResponse('POST', '/payouts');

    await user.press(await findButton('Pay it out'));

    expect(await screen.findByText('We check it')).toBeVisible();
    expect(database.payouts).toMatchObject([{ amount: '32.00', method: 'ecocash' }]);
  });

  test('whose cancellation lost its response is shown as cancelled', async () => {
    const payout = buildPayout();
    const { user } = await renderApp({ data: { payouts: [payout] }, route: ['Payout'] });
    await user.press(await findButton('Cancel payout'));
    apiServer.dropNextResponse('POST', `/payouts/${payout.id}/cancel`);

    await user.press(await findButton('Return it to credit'));

    expect(await screen.findByText('Cancelled')).toBeVisible();
    expect(screen.queryByText('This payout can no longer be cancelled.')).toBeNull();
  });

  test('that is cancelled reports no empty credit if the refetch of the credit fails', async () => {
    await cancelPayoutWithoutCreditRefetch('0.00');

    expect(await screen.findByText("That didn't load")).toBeVisible();
    expect(screen.queryByText('No credit to pay out')).toBeNull();
  });

  test('that is cancelled marks the credit as stale if its refetch fails', async () => {
    await cancelPayoutWithoutCreditRefetch('5.00');

    expect(await screen.findByText(/may be out of date/)).toBeVisible();
  });

  test('is not offered to a foreign number, which has no wallet', async () => {
    const user = buildUser({ creditBalance: '32.00', phone: '+447400123456' });
    await renderApp({ data: { user }, route: ['Payout'] });

    expect(await screen.findByText('Payouts need a Zimbabwean number')).toBeVisible();
  });

  test('needs at least a dollar of credit', async () => {
    await renderApp({ data: { user: buildUser({ creditBalance: '0.99' }) }, route: ['Payout'] });

    expect(await screen.findByText('No credit to pay out')).toBeVisible();
  });
});

describe('offline', () => {
  const supportCase = buildCase();

  test.each([
    ['the credit to pay out', ['Payout'], 'Your credit'],
    ['the list of reports', ['Cases'], 'The litres are wrong'],
    ['a report', ['Case', { caseId: supportCase.id }], 'Received'],
  ])('%s is marked as stale', async (_name, route, loadedText) => {
    const data = { user: buildUser({ creditBalance: '5.00' }), cases: [supportCase] };
    const { device } = await renderApp({ data, route });
    await screen.findByText(loadedText);

    await act(() => device.network.setIsConnected(false));

    expect(await screen.findByText(/This may be out of date/)).toBeVisible();
  });
});
