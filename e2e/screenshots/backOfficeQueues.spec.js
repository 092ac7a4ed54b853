import { callApi, clickButton, createAccount, redeemPass, test } from '../support';
import { showPassCode } from '../support/attendant';
import {
  addStation,
  capturePage,
  DESKTOP,
  followColorScheme,
  openFirstRow,
  openList,
  runOperation,
  searchBackOffice,
  signInOperator,
} from '../support/backOffice';

test.use({ viewport: DESKTOP.viewport, deviceScaleFactor: 1 });

test.beforeEach(({ page }) => followColorScheme(page));

const createOwner = (displayName) =>
  createAccount({ displayName, passes: [{ grade: 'diesel', litres: 60 }] });

/** Sends all of `sender`'s pass to a new account, and returns the transfer. */
async function sendPass(sender, passId, displayName) {
  const recipient = await createAccount({ displayName });
  const body = { passId, litres: '60' };
  const transfer = await callApi('POST', '/transfers', { token: sender.token, body });
  await callApi('POST', `/transfers/${transfer.claimToken}/claim`, recipient);
  return { ...transfer, recipient };
}

test('support works a case and a stolen transfer', async ({ page }) => {
  const owner = await createOwner('Rudo Ncube');
  await redeemPass(owner, 0, '18');
  const { results } = await callApi('GET', '/activity', owner);
  const description = 'The pump showed 8 L, not 18 L.\nI have the pump’s slip.';
  const body = { activityId: results[0].id, topic: 'wrong_litres', description };
  await callApi('POST', '/cases', { token: owner.token, body });
  const victim = await createOwner('Tapiwa Gumbo');
  const transfer = await sendPass(victim, victim.passIds[0], 'Simba M');

  await signInOperator(page, 'support');
  await openList(page, 'Cases');
  await capturePage(page, 'cases');
  await openFirstRow(page);
  await page.getByRole('link', { name: 'Send answer' }).click();
  await capturePage(page, 'answer');
  await searchBackOffice(page, owner.user.id);
  await capturePage(page, 'customer');
  await searchBackOffice(page, transfer.id);
  await capturePage(page, 'transfer');
});

test('finance reads a payout, the terms and the month end', async ({ page }) => {
  const { token, passIds } = await createOwner('Chipo Moyo');
  await callApi('POST', `/passes/${passIds[0]}/refund`, { token });
  const body = { amount: '50.00', method: 'ecocash' };
  const payout = await callApi('POST', '/payouts', { token, body });

  await signInOperator(page, 'finance');
  await page.getByRole('region', { name: 'Margin' }).scrollIntoViewIfNeeded();
  await capturePage(page, 'margin');
  await searchBackOffice(page, payout.id);
  await capturePage(page, 'payout');
  await openList(page, 'Station terms');
  await openFirstRow(page);
  await capturePage(page, 'station-terms');
  await openList(page, 'Month end');
  await capturePage(page, 'month-end');
  await openList(page, 'Statements');
  await openFirstRow(page);
  await capturePage(page, 'statement');
});

/** Returns an attendant of a new station, so that no other test loses its allowance. */
async function createStationAttendant(page) {
  const name = `Norton Fuels ${Date.now() % 10000}`;
  await addStation(page, {
    Name: name,
    Town: 'Norton',
    Address: 'Bulawayo Rd',
    Position: '17.8833, 30.7',
    'Contact email': 'norton@stations.example',
  });
  await capturePage(page, 'station-form-error');
  await page.getByRole('textbox', { name: 'Position' }).fill('17.8833 S, 30.7 E');
  await clickButton(page, 'Save');
  await searchBackOffice(page, name);
  await runOperation(page, 'Create invite code');
  const invites = page.getByRole('region', { name: 'Unused invite codes' });
  const body = { inviteCode: await invites.getByRole('cell').first().innerText() };
  const attendant = await createAccount({ displayName: 'Nomsa Sibanda' });
  await callApi('POST', '/attendant/link', { token: attendant.token, body });
  return attendant;
}

test('finance reviews held and invalid fills', async ({ page }) => {
  await signInOperator(page, 'operator');
  const { token } = await createStationAttendant(page);
  let holder = await createOwner('Tendai Zhou');
  const [passId] = holder.passIds;
  const redemptions = [];
  for (const name of ['T Zhou', 'Tendai Z', 'Farai Zhou']) {
    const passCode = await showPassCode({ token: holder.token, pass: { id: passId } });
    const redeemedAt = new Date().toISOString();
    redemptions.push({ id: crypto.randomUUID(), passCode, litres: '60', redeemedAt });
    holder = (await sendPass(holder, passId, name)).recipient;
  }
  const invalidItem = { ...redemptions[0], id: crypto.randomUUID(), litres: '0' };
  const body = { redemptions: [...redemptions, invalidItem] };
  await callApi('POST', '/redemptions/sync', { token, body });

  await openList(page, 'Dashboard');
  await capturePage(page, 'dashboard-held');
  await page.getByRole('link', { name: 'Held fills' }).click();
  await openFirstRow(page);
  await capturePage(page, 'held-fill');
  await page.getByRole('link', { name: 'Decide on held litres' }).click();
  await capturePage(page, 'hold-decision');
  await openList(page, 'Invalid fills');
  await openFirstRow(page);
  await capturePage(page, 'invalid-fill');
});
