import {
  API_URL,
  callApi,
  captureWhenVisible,
  clickButton,
  controlDevice,
  createAccount,
  createPhoneNumber,
  editResponses,
  goOffline,
  runManagementCommand,
  test,
} from '../support';
import { closeTransfer, createTransfer } from '../support/transfers';

const OWNER = {
  displayName: 'Tariro Moyo',
  passes: [
    { grade: 'blend', litres: 20 },
    { grade: 'unleaded', litres: 15 },
    { grade: 'unleaded', litres: 10 },
    { grade: 'diesel', litres: 20 },
    { grade: 'diesel', litres: 30 },
  ],
};

const getClaimPath = (transfer) => `/claim/${transfer.claimToken}`;

test('split', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await clickButton(page, /Diesel pass, 30 L/);
  await clickButton(page, 'Split');
  await captureWhenVisible(page, 'Portions', 'split');
  await clickButton(page, 'Add a portion');
  await clickButton(page, 'Split evenly');
  await page.getByLabel('Litres for pass 3').fill('5');
  await captureWhenVisible(page, /still to share out/, 'split-invalid');
  await clickButton(page, 'Split evenly');
  await clickButton(page, 'Confirm');
  await captureWhenVisible(page, 'Your pass is split', 'split-done');
});

test('merge', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await clickButton(page, 'Merge');
  await page.getByRole('checkbox', { name: /Diesel pass, 30 L/ }).click();
  await clickButton(page, 'Select all');
  await captureWhenVisible(page, 'New pass', 'merge');
  await clickButton(page, 'Confirm');
  await captureWhenVisible(page, 'Your passes are merged', 'merge-done');
  await clickButton(page, 'Done');
  await clickButton(page, /Blend pass/);
  await clickButton(page, 'Merge');
  await captureWhenVisible(page, 'Nothing to merge', 'merge-empty');
});

test('refund', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await clickButton(page, /Blend pass/);
  await clickButton(page, 'Pass options');
  await clickButton(page, /Refund to credit/);
  await captureWhenVisible(page, 'Back to credit', 'refund');
  await clickButton(page, /^Refund \$/);
  await captureWhenVisible(page, /added to your credit/, 'refund-done');
});

test('send to a contact', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await clickButton(page, 'Send');
  await captureWhenVisible(page, /Which pass/, 'send-pass');
  await clickButton(page, /Diesel pass, 30 L/);
  await page.getByLabel('Litres to send').fill('29.5');
  await captureWhenVisible(page, /leaves less than 1\sL/, 'send-amount-invalid');
  await page.getByRole('radio', { name: '10 L' }).click();
  await captureWhenVisible(page, /You keep/, 'send-amount');
  await clickButton(page, 'Continue');
  await controlDevice(page, ({ contacts }) => contacts.denyPermission());
  await clickButton(page, /Choose from contacts/);
  await captureWhenVisible(page, /can't see your contacts/, 'send-contacts-denied');
  await controlDevice(page, ({ contacts }) => {
    contacts.grantPermission();
    contacts.pickedContact.phones.push({ label: 'work', number: '071 234 5678' });
  });
  await clickButton(page, /Choose from contacts/);
  await captureWhenVisible(page, /Which number/, 'send-contact-numbers');
  await clickButton(page, /071 234 5678/);
  await page.getByRole('radio', { name: /They need a code/ }).click();
  await captureWhenVisible(page, 'App or SMS code?', 'send-delivery');
  await clickButton(page, 'Continue');
  await captureWhenVisible(page, 'Check and send', 'send-review');
  await clickButton(page, 'Send 10 L');
  await captureWhenVisible(page, '10 L sent', 'send-done');
});

test('send a link', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: [{ grade: 'unleaded', litres: 20 }] });
  await clickButton(page, 'Send');
  await page.getByRole('radio', { name: '5 L' }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, /Share via WhatsApp/);
  await captureWhenVisible(page, 'Your name', 'send-review-link');
  await page.getByLabel('Your name').fill('Tariro');
  await clickButton(page, 'Send 5 L');
  await captureWhenVisible(page, 'Your link is ready', 'send-done-link');
});

test('transfer', async ({ openApp }) => {
  const { sender } = await createTransfer({ toPhone: createPhoneNumber() });
  const page = await openApp({ account: sender });
  await clickButton(page, /Waiting to be claimed/);
  await clickButton(page, 'View transfer');
  await captureWhenVisible(page, 'Share again', 'transfer');
  await clickButton(page, 'Cancel transfer');
  await captureWhenVisible(page, 'Cancel this transfer?', 'transfer-cancel');
  await clickButton(page, 'Yes, cancel it');
  await captureWhenVisible(page, /You cancelled/, 'transfer-cancelled');
});

test('notices and claim', async ({ openApp }) => {
  const { sender: account, transfer } = await createTransfer({ displayName: 'Tariro Moyo' });
  await closeTransfer(transfer, 'claim', await createAccount({ displayName: 'Rudo Dube' }));
  await createTransfer({ toPhone: account.user.phone });
  const page = await openApp({ account });
  await captureWhenVisible(page, 'Fuel you sent', 'notices');
  await clickButton(page, /from Farai Ncube/);
  await captureWhenVisible(page, /sent you fuel/, 'claim');
  await clickButton(page, 'Accept');
  await captureWhenVisible(page, '5 L is yours', 'claim-done');
});

test('claim states', async ({ openApp }) => {
  const { sender, transfer } = await createTransfer({ toPhone: createPhoneNumber() });
  const signedOutPage = await openApp({ path: getClaimPath(transfer) });
  await captureWhenVisible(signedOutPage, /sent you fuel/, 'claim-signed-out');
  await goOffline(signedOutPage);
  await captureWhenVisible(signedOutPage, "You're offline", 'claim-offline');

  const page = await openApp({ account: await createAccount(), path: getClaimPath(transfer) });
  await captureWhenVisible(page, 'Sent to another number', 'claim-wrong-number');
  await closeTransfer(transfer, 'cancel', sender);
  await page.reload();
  await captureWhenVisible(page, /was cancelled/, 'claim-cancelled');

  const { transfer: expiredTransfer } = await createTransfer();
  await runManagementCommand('age_transfer', expiredTransfer.claimToken);
  await page.goto(getClaimPath(expiredTransfer));
  await captureWhenVisible(page, /has expired/, 'claim-expired');
  await page.goto('/claim/UNKNOWN');
  await captureWhenVisible(page, /doesn't work/, 'claim-not-found');
});

test('answered claims', async ({ openApp }) => {
  const { sender, transfer } = await createTransfer();
  const senderPage = await openApp({ account: sender, path: getClaimPath(transfer) });
  await captureWhenVisible(senderPage, 'You sent this fuel', 'claim-own');

  const account = await createAccount();
  const page = await openApp({ account, path: getClaimPath(transfer) });
  await clickButton(page, 'Decline');
  await captureWhenVisible(page, 'Decline this fuel?', 'claim-decline');
  await clickButton(page, 'Yes, decline');
  await captureWhenVisible(page, /went back to the sender/, 'claim-declined');

  const { transfer: claimedTransfer } = await createTransfer();
  await closeTransfer(claimedTransfer, 'claim', account);
  await page.goto(getClaimPath(claimedTransfer));
  await captureWhenVisible(page, "You've claimed this fuel", 'claim-claimed-by-you');
  await senderPage.goto(getClaimPath(claimedTransfer));
  await captureWhenVisible(senderPage, 'Already claimed', 'claim-claimed');
});

test('link page', async ({ openApp }) => {
  const { transfer } = await createTransfer();
  const page = await openApp({ path: `${API_URL}${getClaimPath(transfer)}` });
  await captureWhenVisible(page, /sent you fuel/, 'link-page');
  await page.getByRole('link', { name: 'isiNdebele' }).click();
  await captureWhenVisible(page, /ukuthumele amafutha/, 'link-page-ndebele');
  await page.getByRole('link', { name: 'English' }).click();
  await closeTransfer(transfer, 'claim', await createAccount());
  await page.reload();
  await captureWhenVisible(page, /has been claimed/, 'link-page-claimed');
  await page.goto(`${API_URL}/claim/UNKNOWN`);
  await captureWhenVisible(page, /link doesn’t work/, 'link-page-not-found');
});

test('loading and error', async ({ openApp }) => {
  const { transfer } = await createTransfer();
  const page = await openApp({ account: await createAccount() });
  const transferUrl = `${API_URL}/transfers/${transfer.claimToken}`;
  await page.route(transferUrl, () => {});
  await page.goto(getClaimPath(transfer));
  await captureWhenVisible(page, 'Claim fuel', 'claim-loading');

  await page.route(transferUrl, (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
  await page.reload();
  await captureWhenVisible(page, "That didn't load", 'claim-error');
});

test('debt', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: [{ grade: 'blend', litres: 20 }] });
  await editResponses(page, `${API_URL}/me`, (user) => ({
    ...user,
    debts: [{ grade: 'diesel', litres: '7.5' }],
  }));
  await page.reload();
  await clickButton(page, 'Send');
  await captureWhenVisible(page, /^You owe .* of /, 'send-debt');
});

test('a claim that pays a debt', async ({ openApp }) => {
  const { transfer } = await createTransfer();
  const page = await openApp({ account: await createAccount() });
  await editResponses(page, `${API_URL}/transfers/${transfer.claimToken}{,/claim}`, (body) => ({
    ...body,
    debtLitres: '3.5',
  }));
  await page.goto(getClaimPath(transfer));
  await captureWhenVisible(page, /You owe fuel/, 'claim-debt');
  await clickButton(page, 'Accept');
  await captureWhenVisible(page, /paid your debt/, 'claim-debt-done');
});

test('a pass in use', async ({ openSignedInApp }) => {
  const { page, token, passIds } = await openSignedInApp(OWNER);
  const attendant = await createAccount({ attendant: true });
  const body = await callApi('POST', '/dev/pass-codes', { token, body: { passId: passIds[0] } });
  await callApi('POST', '/redemptions/lookup', { token: attendant.token, body });
  await clickButton(page, 'Send');
  await clickButton(page, /Blend pass/);
  await captureWhenVisible(page, /This pass is held for a fill/, 'send-in-use');
});

test('long names and large values', async ({ openApp }) => {
  const { transfer } = await createTransfer({
    displayName: 'Nokuthula-Tinotendaishe Mukwazhe-Sibanda',
  });
  const account = await createAccount({ passes: [{ grade: 'unleaded', litres: 1000 }] });
  const page = await openApp({ account, path: getClaimPath(transfer) });
  await captureWhenVisible(page, /sent you fuel/, 'claim-long-name');

  await clickButton(page, 'Close');
  await clickButton(page, 'Send');
  await captureWhenVisible(page, 'Litres to send', 'send-large-values');
});
