import { screen, waitFor } from '@testing-library/react-native';

import { buildPass } from '../../../dev/api/fixtures';
import { buildDriverDetail, DRIVER_STATEMENT_CSV } from '../../../dev/api/fleetsHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

function openDriver(detail = buildDriverDetail()) {
  return renderApp({
    data: { driverDetails: [detail] },
    route: ['Driver', { recipientId: detail.driver.id }],
  });
}

async function shareVoucher(detail) {
  const { user, device } = await openDriver(detail);
  apiServer.override('GET', '/passes/:passId', () => Response.json(detail.passes[0]));
  await user.press(await findButton(/Share voucher/));
  await user.press(await findButton('Make the voucher'));
  await waitFor(() => expect(device.sharing.sharedPdfs).toHaveLength(1));
  return device.sharing.sharedPdfs[0].html;
}

test('Passes counts the people who hold a code', async () => {
  const detail = buildDriverDetail();

  await renderApp({ data: { recipients: [detail.driver], driverDetails: [detail] } });

  expect(await screen.findByText('1 person has a fuel code')).toBeVisible();
});

test('the month is shared as a CSV file', async () => {
  const data = { driverDetails: [buildDriverDetail()] };
  const { user, device } = await renderApp({ data, route: ['Fleet'] });
  await user.press(await findButton(/Download fills/));

  await user.press(await findButton(/Download (?!fills)/));

  await waitFor(() => expect(device.sharing.sharedTextFiles).toHaveLength(1));
  expect(device.sharing.sharedTextFiles[0]).toMatchObject({
    fileName: 'zadza-drivers-2027-01.csv',
    text: `\uFEFF${DRIVER_STATEMENT_CSV}`,
  });
});

test('a voucher says that it is reusable and where it works', async () => {
  const html = await shareVoucher(buildDriverDetail());

  expect(html).toContain('It is reusable');
  expect(html).toContain('Works only at connected Zadza stations');
});

test('markup in a name stays text on a voucher', async () => {
  const html = await shareVoucher(buildDriverDetail({ name: '<img src=x>' }));

  expect(html).toContain('&lt;img src=x&gt;');
});

test('a pass that was taken back on another phone gives no voucher', async () => {
  const { user } = await openDriver();
  apiServer.override('GET', '/passes/:passId', () => Response.json(buildPass()));
  await user.press(await findButton(/Share voucher/));

  await user.press(await findButton('Make the voucher'));

  expect(await screen.findByText('This code is used up, expired or taken back.')).toBeOnTheScreen();
});

test('a code that cannot be sent again is reported', async () => {
  const { user } = await openDriver();
  apiServer.override('POST', '/driver-passes/:passId/resend-code', () =>
    respondWithError(429, 'driver_sms_limit'),
  );

  await user.press(await findButton(/Text the code again/));

  expect(await screen.findByText(/more codes than we can text/)).toBeOnTheScreen();
});

test('a pass that is taken back is no longer left with the driver', async () => {
  const { user } = await openDriver();
  await user.press(await findButton(/Take back/));

  await user.press(await findButton('Yes, take back'));

  expect(await screen.findByText(/The other 12 L was taken back/)).toBeVisible();
});

test.each([
  ['12.0', '12 L is back in your passes'],
  ['0.0', 'Nothing was left to take back'],
])('a take-back of %s L with a lost response says "%s"', async (returnedLitres, expected) => {
  const detail = buildDriverDetail();
  const { user } = await openDriver(detail);
  const path = `/driver-passes/${detail.passes[0].id}/revoke`;
  apiServer.override('POST', path, () => Response.json({ status: 'revoked', returnedLitres }));
  apiServer.dropNextResponse('POST', path);
  await user.press(await findButton(/Take back/));

  await user.press(await findButton('Yes, take back'));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('more fuel for a driver with no pass is of the grade that they last had', async () => {
  const detail = { ...buildDriverDetail(), passes: [] };
  const { user } = await renderApp({
    data: { driverDetails: [detail], recipients: [detail.driver], passes: [buildPass()] },
    route: ['Driver', { recipientId: detail.driver.id }],
  });

  await user.press(await findButton('Send more fuel'));
  await user.press(await findButton('Continue with 1'));

  expect(screen.getByRole('radio', { name: 'Diesel · 0 L' })).toBeChecked();
});
