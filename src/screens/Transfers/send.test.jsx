import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPass, buildUser, DAY_MS, getTimeAfter } from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { buildTransfer, CLAIM_TOKEN } from '../../../dev/api/transfersHandlers';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, restartApp, setIsOnline } from '../../../dev/testing/renderApp';

const pressButton = async (name) => userEvent.press(await findButton(name));
const listSendRequests = () => apiServer.listRequests('POST', '/transfers');

function openSend(data) {
  return renderApp({ data: { passes: [buildPass()], ...data }, route: ['Send', {}] });
}

async function openRecipientStep(data) {
  const app = await openSend(data);
  fireEvent.changeText(await screen.findByLabelText('Litres to send'), '5');
  await pressButton('Continue');
  return app;
}

async function submitPhone(text) {
  fireEvent.changeText(await screen.findByLabelText('Their mobile number'), text);
  await pressButton('Continue');
}

async function chooseAppUser(phoneText) {
  await submitPhone(phoneText);
  await userEvent.press(await screen.findByRole('radio', { name: /They use the app/ }));
  await pressButton('Continue');
}

describe('the amount', () => {
  test('comes from the chosen pass when there are several', async () => {
    await openSend({
      passes: [buildPass(), buildPass({ grade: 'diesel', remainingLitres: '7.0' })],
    });

    await pressButton(/Diesel pass/);

    expect(await screen.findByRole('radio', { name: 'All 7 L' })).toBeVisible();
  });

  test('cannot leave less than 1 L', async () => {
    await openSend();

    fireEvent.changeText(await screen.findByLabelText('Litres to send'), '19.5');

    expect(screen.getByText(/send the whole pass/)).toBeVisible();
    expect(await findButton('Continue')).toBeDisabled();
  });

  test('is kept after going back', async () => {
    await openRecipientStep();

    await pressButton('Back');

    expect(await screen.findByLabelText('Litres to send')).toHaveDisplayValue('5');
  });

  test('gives way to a link to Buy with the grade owed, also after a pass was chosen', async () => {
    const user = buildUser({ debts: [{ grade: 'diesel', litres: '8.0' }] });
    await openSend({ user, passes: [buildPass(), buildPass({ grade: 'diesel' })] });
    await pressButton(/Diesel pass/);

    await pressButton('Buy fuel');

    expect(await screen.findByRole('radio', { name: /Diesel/ })).toBeChecked();
  });

  test('is not asked of a user who owes fuel', async () => {
    await openSend({ user: buildUser({ debts: [{ grade: 'diesel', litres: '8.0' }] }) });

    expect(await screen.findByText(/^You owe .* of /)).toBeVisible();
  });
});

describe('the recipient', () => {
  test('can be a typed number', async () => {
    await openRecipientStep();
    await chooseAppUser('077 123 4567');

    await pressButton('Send 5 L');

    expect(await screen.findByText('5 L sent')).toBeVisible();
    expect(listSendRequests()[0].body).toMatchObject({ litres: '5.0', toPhone: '+263771234567' });
  });

  test('is not assumed to have the app', async () => {
    await openRecipientStep();

    await submitPhone('077 123 4567');

    await screen.findByText('App or SMS code?');
    expect(await findButton('Continue')).toBeDisabled();
  });

  test('can need a code by SMS, from the chosen pass and in their language', async () => {
    const pass = buildPass();
    await openRecipientStep({ passes: [pass] });
    await pressButton(/Choose from contacts/);
    await userEvent.press(await screen.findByRole('radio', { name: /They need a code/ }));
    await userEvent.press(screen.getByRole('radio', { name: 'chiShona' }));
    await pressButton('Continue');

    await pressButton('Send 5 L');

    expect(await screen.findByText(/texting Rudo Moyo a code/)).toBeVisible();
    const [[person], [batch]] = ['/recipients', '/batches'].map((path) =>
      apiServer.listRequests('POST', path),
    );
    expect(person.body).toMatchObject({ language: 'sn', isDriver: false });
    expect(batch.body).toMatchObject({ kind: 'driver_pass', sourcePassId: pass.id });
  });

  test('cannot be the sender', async () => {
    await openRecipientStep();

    await submitPhone('077 100 0001');

    expect(screen.getByText(/your own number/)).toBeVisible();
  });

  test('is chosen from the distinct valid numbers of a contact', async () => {
    const { device } = await openRecipientStep();
    const numbers = ['077 123 4567', '+263771234567', '*151#', '071 234 5678'];
    device.contacts.pickedContact.phones = numbers.map((number) => ({ label: 'mobile', number }));

    await pressButton(/Choose from contacts/);

    expect(await screen.findAllByText('mobile')).toHaveLength(2);
    await pressButton(/071 234 5678/);
    expect(await screen.findByDisplayValue('Rudo Moyo')).toBeVisible();
  });

  test('is typed when contacts are denied', async () => {
    const { device } = await openRecipientStep();
    device.contacts.denyPermission();

    await pressButton(/Choose from contacts/);

    expect(await screen.findByText(/Type the number instead/)).toBeVisible();
    expect(await findButton('Settings')).toBeVisible();
  });

  test('can be whoever gets the link from the share sheet', async () => {
    const { device } = await openRecipientStep();
    await pressButton(/Share via WhatsApp/);

    await pressButton('Send 5 L');

    expect(await screen.findByText('Your link is ready')).toBeVisible();
    expect(device.sharing.sharedTexts).toEqual([expect.stringContaining(`/claim/${CLAIM_TOKEN}`)]);
  });
});

describe('the confirmation', () => {
  test('gives the real deadline of a pass that expires in 2 days', async () => {
    await openRecipientStep({ passes: [buildPass({ expiresAt: getTimeAfter(2 * DAY_MS) })] });

    await pressButton(/Share via WhatsApp/);

    expect(await screen.findByText(/^12 Jan 2027, 09:41/)).toBeVisible();
    expect(screen.getByText(/the fuel is lost/)).toBeVisible();
  });

  test('requires a display name', async () => {
    await openRecipientStep({ user: buildUser({ displayName: '' }) });
    await chooseAppUser('077 123 4567');

    await pressButton('Send 5 L');

    expect(await screen.findByText('Enter your name.')).toBeVisible();
    expect(listSendRequests()).toEqual([]);
  });

  test("gives way to a saved person's claim", async () => {
    const claim = { status: 'claimed', toName: 'Rudo Moyo', closedAt: getTimeAfter(0) };
    await openRecipientStep({ transfers: [buildTransfer({ viewerRole: 'sender', ...claim })] });
    await pressButton(/Choose from contacts/);
    await userEvent.press(await screen.findByRole('radio', { name: /They use the app/ }));
    await pressButton('Continue');

    await pressButton('Send 5 L');

    expect(await screen.findByText(/Rudo Moyo claimed your 5 L/)).toBeVisible();
    expect(screen.queryByText(/We'll tell you when/)).toBeNull();
  });

  test('shows the result of a send whose response was lost', async () => {
    await openRecipientStep();
    await chooseAppUser('077 123 4567');
    apiServer.dropNextResponse('POST', '/transfers');

    await pressButton('Send 5 L');

    expect(await screen.findByText('5 L sent')).toBeVisible();
  });
});

describe('a sent transfer', () => {
  const passId = crypto.randomUUID();
  const buildSentTransfer = (overrides) =>
    buildTransfer({ viewerRole: 'sender', passId, ...overrides });
  const openTransfer = () =>
    renderApp({ data: { transfers: [buildSentTransfer()] }, route: ['Transfer', { passId }] });

  test('can be shared again', async () => {
    const { device } = await openTransfer();

    await pressButton('Share again');

    await waitFor(() => expect(device.sharing.sharedTexts).toHaveLength(1));
  });

  test('can be cancelled, even if the response is lost', async () => {
    await openTransfer();
    apiServer.dropNextResponse('POST', `/transfers/${CLAIM_TOKEN}/cancel`);

    await pressButton('Cancel transfer');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText(/Your 5 L of Diesel came back to you/)).toBeVisible();
  });

  test('does not show an earlier refusal when its dialog reopens', async () => {
    await openTransfer();
    apiServer.override('POST', `/transfers/${CLAIM_TOKEN}/cancel`, () =>
      respondWithError(409, 'action_expired'),
    );
    await pressButton('Cancel transfer');
    await pressButton('Yes, cancel it');
    await screen.findByText(/nothing was changed/);
    await pressButton('Keep waiting');

    await pressButton('Cancel transfer');

    await screen.findByText('Cancel this transfer?');
    expect(screen.queryByText(/nothing was changed/)).toBeNull();
  });

  test('opens from its own notice after its pass is sent again', async () => {
    const outcome = { status: 'declined', claimToken: 'FIRST', closedAt: getTimeAfter(0) };
    await renderApp({ data: { transfers: [buildSentTransfer(), buildSentTransfer(outcome)] } });

    await pressButton(/Link declined/);

    expect(await screen.findByText(/Your link was declined/)).toBeVisible();
    expect(screen.queryByText('Cancel transfer')).toBeNull();
  });

  test('is not said to be back when its pass has expired', async () => {
    const outcome = { status: 'expired', endReason: 'pass_expired', closedAt: getTimeAfter(0) };

    await renderApp({ data: { transfers: [buildSentTransfer(outcome)] } });

    expect(await screen.findByText('5 L Diesel expired unclaimed')).toBeVisible();
  });

  test('shows its outcome on Passes until that is dismissed', async () => {
    const outcome = {
      status: 'declined',
      channel: 'sms',
      recipientName: 'Rudo',
      closedAt: getTimeAfter(0),
    };
    const incoming = buildTransfer({ channel: 'sms', claimToken: 'INCOMING' });
    const { device } = await renderApp({
      data: { transfers: [buildSentTransfer(outcome), incoming] },
    });
    await screen.findByText('Rudo declined 5 L Diesel');

    await pressButton('Dismiss');
    await restartApp(device);

    await screen.findByText('Sent to you');
    expect(screen.queryByText(/Rudo declined/)).toBeNull();
  });
});

test('the litres kept follow a fill during the review', async () => {
  const { database, device } = await openRecipientStep();
  await pressButton(/Share via WhatsApp/);
  await setIsOnline(device, false);
  database.passes[0].remainingLitres = '12.0';

  await setIsOnline(device, true);

  expect(await screen.findByText('7 L')).toBeVisible();
});
