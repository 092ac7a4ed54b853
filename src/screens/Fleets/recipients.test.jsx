import { screen } from '@testing-library/react-native';

import { buildPass } from '../../../dev/api/fixtures';
import { buildRecipient } from '../../../dev/api/fleetsHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import {
  apiServer,
  navigateTo,
  renderApp,
  restartApp,
  setIsOnline,
} from '../../../dev/testing/renderApp';

async function openFormWithContact() {
  const app = await renderApp({ route: ['Fleet'] });
  await app.user.press(await findButton('Add your first person'));
  await app.user.press(await findButton(/Choose from contacts/));
  await screen.findByDisplayValue('Rudo Moyo');
  await app.user.press(screen.getByRole('radio', { name: /They need a code/ }));
  return app;
}

test('a saved contact appears in the list, even if the response is lost', async () => {
  const { user } = await openFormWithContact();
  apiServer.dropNextResponse('POST', '/recipients');

  await user.press(await findButton('Save'));

  expect(await findButton(/Rudo Moyo/)).toHaveTextContent(/077 123 4567/);
});

test('saved recipients show after a restart with no connection', async () => {
  const recipients = [buildRecipient({ name: 'Farai Dube' })];
  const { user, device } = await renderApp({ data: { recipients }, route: ['Fleet'] });
  const openRecipients = () => user.press(screen.getByRole('radio', { name: 'People' }));
  await openRecipients();
  await findButton(/Farai Dube/);
  await setIsOnline(device, false);

  await restartApp(device);
  await navigateTo('Fleet');
  await openRecipients();

  expect(await findButton(/Farai Dube/)).toBeVisible();
});

test('a number that is already saved is explained beside its field', async () => {
  const { user } = await openFormWithContact();
  apiServer.override('POST', '/recipients', () =>
    respondWithError(409, 'recipient_exists', {
      fields: { phone: 'Saved.' },
      details: { name: 'Farai' },
    }),
  );

  await user.press(await findButton('Save'));

  expect(await screen.findByText('That number is already saved as Farai.')).toBeVisible();
});

test('an edit keeps a limit that was set on another phone meanwhile', async () => {
  const recipient = buildRecipient();
  const { user, database } = await renderApp({
    data: { recipients: [{ ...recipient, dailyLimitLitres: '30.0' }] },
    route: ['Recipient', { recipient }],
  });
  await user.paste(await screen.findByLabelText('Name'), 'Farai');

  await user.press(await findButton('Save'));

  await screen.findByText('Farai is saved');
  expect(database.recipients[0].dailyLimitLitres).toBe('30.0');
});

test('leaving an unsaved form asks first', async () => {
  const { user } = await openFormWithContact();

  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a person who is edited during an unanswered save is not called unsaved', async () => {
  const { user } = await openFormWithContact();
  apiServer.dropNextResponse('POST', '/recipients', { staysUnreachable: true });
  await user.press(await findButton('Save'));
  await screen.findByText(/may have gone through/);
  await user.type(screen.getByLabelText('Name'), 'o');

  await user.press(await findButton('Back'));

  expect(screen.queryByText(/hasn't been saved/)).toBeNull();
});

test('a removed recipient leaves the list, even if the response is lost', async () => {
  const recipient = buildRecipient();
  const { user } = await renderApp({ data: { recipients: [recipient] }, route: ['Fleet'] });
  await user.press(await screen.findByRole('radio', { name: 'People' }));
  await user.press(await findButton(/Farai Chikore/));
  await user.press(await findButton(/Remove person/));
  apiServer.dropNextResponse('DELETE', `/recipients/${recipient.id}`);

  await user.press(await findButton('Yes, remove'));

  expect(await screen.findByText('Nobody saved yet')).toBeVisible();
});

test('Send offers the saved recipients', async () => {
  const pass = buildPass();
  const { user } = await renderApp({
    data: { passes: [pass], recipients: [buildRecipient()] },
    route: ['Send', { passId: pass.id }],
  });
  await user.press(await screen.findByRole('radio', { name: '5 L' }));
  await user.press(await findButton('Continue'));

  await user.press(await findButton(/Farai Chikore/));

  expect(await findButton('Send 5 L')).toBeVisible();
  expect(screen.getByText('Code by SMS · 077 123 4567')).toBeVisible();
});
