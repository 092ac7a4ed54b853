import { screen } from '@testing-library/react-native';

import { buildPass, buildUser } from '../../../dev/api/fixtures';
import { buildBatchDetail, buildRecipient } from '../../../dev/api/fleetsHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, setIsOnline } from '../../../dev/testing/renderApp';

const farai = buildRecipient();
const nomsa = buildRecipient({ name: 'Nomsa Dube', phone: '+263772222222', plate: '' });

const listSentBatches = () => apiServer.listRequests('POST', '/batches');

function openBulkSend(data, route = ['BulkSend']) {
  const passes = [buildPass({ grade: 'diesel', originalLitres: '60.0', remainingLitres: '60.0' })];
  return renderApp({ data: { recipients: [farai, nomsa], passes, ...data }, route });
}

async function openLitresStep(data) {
  const app = await openBulkSend(data);
  await app.user.press(await findButton('Select all'));
  await app.user.press(await findButton('Continue with 2'));
  await app.user.press(screen.getByRole('radio', { name: '20 L' }));
  return app;
}

async function openReviewStep(data) {
  const app = await openLitresStep(data);
  await app.user.press(await findButton('Review'));
  await screen.findAllByText(/Expires 10 Jan 2028/);
  return app;
}

test('asks before the selection is discarded', async () => {
  const { user } = await openBulkSend();
  await user.press(await findButton('Select all'));

  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('sends individual litres as gifts', async () => {
  const { user } = await openLitresStep();
  await user.press(screen.getByRole('radio', { name: /Gift/ }));
  await user.press(await findButton('Set per person'));
  await user.paste(screen.getByLabelText('Litres for Nomsa Dube'), '12,5');
  await user.press(await findButton('Review'));
  await screen.findAllByText(/Expires/);

  await user.press(await findButton('Send 32.5 L'));

  expect(await screen.findByText('Fuel sent')).toBeVisible();
  expect(listSentBatches()[0].body).toEqual({
    kind: 'gift',
    grade: 'diesel',
    rows: [
      { recipientId: farai.id, litres: '20.0' },
      { recipientId: nomsa.id, litres: '12.5' },
    ],
  });
});

test('says how far the total exceeds the balance', async () => {
  const { user } = await openLitresStep();

  await user.press(screen.getByRole('radio', { name: '40 L' }));

  expect(screen.getByText("That's 20 L more than you have.")).toBeVisible();
  expect(await findButton('Review')).toBeDisabled();
});

test('names the row that the server refuses', async () => {
  const { user } = await openReviewStep();
  apiServer.override('POST', '/batches', () =>
    respondWithError(429, 'driver_number_sms_limit', { details: { rowIndex: 1 } }),
  );

  await user.press(await findButton('Send 40 L'));

  expect(await screen.findByText(/Nothing was sent. We can't send to Nomsa Dube/)).toBeVisible();
});

test('sends the other rows once the refused one is left out', async () => {
  const { user } = await openReviewStep();
  const refuseSecondRow = () =>
    respondWithError(429, 'driver_number_sms_limit', { details: { rowIndex: 1 } });
  apiServer.override('POST', '/batches', refuseSecondRow, { once: true });
  await user.press(await findButton('Send 40 L'));

  await user.press(await findButton('Leave them out'));
  await screen.findByText(/Expires/);
  await user.press(await findButton('Send 20 L'));

  await screen.findByText('Fuel sent');
  expect(listSentBatches()[1].body.rows).toEqual([{ recipientId: farai.id, litres: '20.0' }]);
});

test('shows the result of a batch whose response was lost', async () => {
  const { user } = await openReviewStep();
  apiServer.dropNextResponse('POST', '/batches');

  await user.press(await findButton('Send 40 L'));

  expect(await screen.findByText('Fuel sent')).toBeVisible();
});

test('a refused preview does not call an unanswered batch unsent', async () => {
  const { user } = await openLitresStep();
  apiServer.override('POST', '/batches/preview', () =>
    respondWithError(409, 'batch_exceeds_balance'),
  );
  await user.press(await findButton('Review'));
  await screen.findByText(/Nothing was sent/);
  apiServer.dropNextResponse('POST', '/batches', { staysUnreachable: true });

  await user.press(await findButton('Send 40 L'));

  await screen.findByText(/may have gone through/);
  expect(screen.queryByText(/Nothing was sent/)).toBeNull();
});

test('a batch whose result is unknown is not called unsent', async () => {
  const { user } = await openReviewStep();
  apiServer.override('POST', '/batches', () => respondWithError(409, 'action_unconfirmed'));

  await user.press(await findButton('Send 40 L'));

  await screen.findByText(/whether that went through/);
  expect(screen.queryByText(/Nothing was sent/)).toBeNull();
});

test('a batch that is too old to check is not called unsent', async () => {
  const { user } = await openReviewStep();
  apiServer.override('POST', '/batches', () => respondWithError(409, 'action_too_old'));
  apiServer.override('POST', '/batches', () => Response.error(), { once: true });

  await user.press(await findButton('Send 40 L'));

  await screen.findByText(/too long ago to check/);
  expect(screen.queryByText(/Nothing was sent/)).toBeNull();
});

test('a batch shows the name that a person had when it was sent', async () => {
  const detail = buildBatchDetail({ rows: [{ recipient: nomsa, litres: '15.0' }] });
  detail.outcomes[0].name = 'Nomsa Moyo';

  await openBulkSend({ batchDetails: [detail] }, ['Batch', { batchId: detail.batch.id }]);

  expect(await screen.findByText('Nomsa Moyo')).toBeVisible();
});

test('the litres kept follow a fill during the review', async () => {
  const { database, device } = await openReviewStep();
  await setIsOnline(device, false);
  database.passes[0].remainingLitres = '47.0';

  await setIsOnline(device, true);

  expect(await screen.findByText('7 L')).toBeVisible();
});

test('cannot be confirmed offline', async () => {
  const { device } = await openReviewStep();

  await setIsOnline(device, false);

  expect(await findButton('Send 40 L')).toBeDisabled();
});

test('asks for a name before the first batch', async () => {
  await openReviewStep({ user: buildUser({ displayName: '' }) });

  expect(await findButton('Add your name to send')).toBeVisible();
});

test('an owner with no fuel is led to Buy', async () => {
  await openBulkSend({ passes: [] });

  expect(await screen.findByText('No fuel to send')).toBeVisible();
});

describe('with 500 recipients', () => {
  const recipients = Array.from({ length: 500 }, (_, index) =>
    buildRecipient({ name: `Driver ${index}` }),
  );

  test('renders only the rows near the screen', async () => {
    await openBulkSend({ recipients });

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
  });

  test('Select all stops at 100', async () => {
    const { user } = await openBulkSend({ recipients });

    await user.press(await findButton('Select all'));

    expect(await findButton('Continue with 100')).toBeEnabled();
  });
});

describe('a repeated batch', () => {
  async function repeatBatch(grade) {
    const detail = buildBatchDetail({ grade, rows: [{ recipient: nomsa, litres: '15.0' }] });
    const route = ['Batch', { batchId: detail.batch.id }];
    const { user } = await openBulkSend({ batchDetails: [detail] }, route);
    await user.press(await findButton('Repeat batch'));
    await user.press(await findButton('Continue with 1'));
  }

  test('starts with the same litres', async () => {
    await repeatBatch('diesel');

    expect(screen.getByText('Total 15 L')).toBeVisible();
  });

  test('never switches to another grade by itself', async () => {
    await repeatBatch('blend');

    expect(screen.getByRole('radio', { name: 'Blend · 0 L' })).toBeChecked();
  });
});
