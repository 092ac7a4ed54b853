import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildSavedMethod } from '../../../dev/api/purchasesHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const renderMethods = (savedMethods) =>
  renderApp({ data: { savedMethods }, route: ['PaymentMethods'] });
const buildCard = () =>
  buildSavedMethod({ method: 'card', cardBrand: 'VISA', cardLastDigits: '1111' });

async function addWallet(user, phone) {
  await user.press(await findButton('Add a wallet'));
  await user.press(await screen.findByRole('radio', { name: 'InnBucks' }));
  await user.paste(screen.getByLabelText('Mobile number'), phone);
  await user.press(await findButton('Save wallet'));
}

test('an added wallet is listed once although the response was lost', async () => {
  const { user } = await renderMethods([]);
  apiServer.dropNextResponse('POST', '/payment-methods');

  await addWallet(user, '0781234567');

  expect(await findButton('078 123 4567')).toHaveTextContent(/InnBucks/);
});

test('a foreign number is refused', async () => {
  const { user } = await renderMethods([]);

  await addWallet(user, '+27 82 123 4567');

  expect(screen.getByText('A wallet needs a Zimbabwean mobile number.')).toBeVisible();
});

test('a method becomes the default although the response was lost', async () => {
  const card = buildCard();
  const { user } = await renderMethods([card]);
  apiServer.dropNextResponse('POST', `/payment-methods/${card.id}/default`);

  await user.press(await findButton(/Visa ending 1111/));
  await user.press(await findButton('Make default'));

  expect(await findButton('Default')).toHaveTextContent(/Visa ending 1111/);
});

test('an unanswered removal no longer offers to keep the method', async () => {
  const card = buildCard();
  const { user } = await renderMethods([card]);
  apiServer.override('DELETE', `/payment-methods/${card.id}`, () => HttpResponse.error());

  await user.press(await findButton(/Visa ending 1111/));
  await user.press(await findButton('Remove'));
  await user.press(await findButton('Yes, remove it'));

  await screen.findAllByText(/may have gone through/);
  expect(screen.queryByText('Keep it')).toBeNull();
});

test('the reopened sheet of an unanswered removal does not offer to keep the method', async () => {
  const card = buildCard();
  const { user } = await renderMethods([card]);
  await user.press(await findButton(/Visa ending 1111/));
  await user.press(await findButton('Remove'));
  apiServer.override('DELETE', `/payment-methods/${card.id}`, () =>
    respondWithError(503, 'unavailable'),
  );
  await user.press(await findButton('Yes, remove it'));
  await screen.findAllByText(/may have gone through/);

  await user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await user.press(await findButton(/Visa ending 1111/));
  await user.press(await findButton('Remove'));

  await findButton('Yes, remove it');
  expect(screen.queryByText('Keep it')).toBeNull();
});

test('a method is reported removed although the response was lost', async () => {
  const card = buildCard();
  const { user } = await renderMethods([card]);
  apiServer.dropNextResponse('DELETE', `/payment-methods/${card.id}`);

  await user.press(await findButton(/Visa ending 1111/));
  await user.press(await findButton('Remove'));
  await user.press(await findButton('Yes, remove it'));

  expect(await screen.findByText('Payment method removed')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});
